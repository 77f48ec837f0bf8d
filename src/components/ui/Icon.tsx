import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useColors } from '@/store/ThemeContext';
import { iconSize, type ColorToken } from '@/theme';

interface Props {
  icon: LucideIcon;
  color?: ColorToken;
  size?: keyof typeof iconSize;
}

export function Icon({ icon: Glyph, color = 'textPrimary', size = 'md' }: Props): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={iconSize[size]} />
    </View>
  );
}
