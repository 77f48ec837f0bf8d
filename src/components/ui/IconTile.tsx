import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/store/ThemeContext';
import { getTint, radius, type ColorToken } from '@/theme';

import { Icon } from './Icon';

interface Props {
  icon: LucideIcon;
  color?: ColorToken;
}

export function IconTile({ icon, color = 'accent' }: Props): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.tile, { backgroundColor: getTint(colors[color]) }]}>
      <Icon icon={icon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
});
