import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '@/store/ThemeContext';
import { getTint, radius, spacing } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

const SEVERITIES = {
  info: { color: 'textSecondary', icon: Info },
  success: { color: 'success', icon: CircleCheck },
  warning: { color: 'accent', icon: TriangleAlert },
  error: { color: 'error', icon: CircleAlert },
} as const;

interface Props {
  message: string;
  severity?: keyof typeof SEVERITIES;
  icon?: LucideIcon;
}

export function Notice({
  message,
  severity = 'info',
  icon = SEVERITIES[severity].icon,
}: Props): ReactNode {
  const colors = useColors();
  const { color } = SEVERITIES[severity];
  return (
    <Row
      accessible
      role={severity === 'info' ? undefined : 'alert'}
      aria-live="polite"
      align="flex-start"
      style={[styles.notice, { backgroundColor: getTint(colors[color]) }]}
    >
      <Icon icon={icon} color={color} />
      <AppText variant="secondary" style={styles.message}>
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radius.md },
  message: { flex: 1 },
});
