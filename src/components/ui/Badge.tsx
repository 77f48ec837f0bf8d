import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '@/store/ThemeContext';
import { getTint, radius, spacing, type ColorToken } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

interface Props {
  label: string;
  color?: ColorToken;
  icon?: LucideIcon;
}

export function Badge({ label, color = 'textSecondary', icon }: Props): ReactNode {
  const colors = useColors();
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: getTint(colors[color]) }]}>
      {icon && <Icon icon={icon} color={color} size="sm" />}
      <AppText variant="captionStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  badge: {
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
});
