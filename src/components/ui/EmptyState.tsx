import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useColors } from '@/store/ThemeContext';
import { getTint, spacing, type ColorToken } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

interface Props {
  icon: LucideIcon;
  color?: ColorToken;
  title: string;
  message: string;
  action?: { label: string; icon?: LucideIcon; isLoading?: boolean; onPress(): void };
}

/** An empty or failed state: `icon` at the apex of a flight arc, one sentence and one action. */
export function EmptyState({ icon, color = 'accent', title, message, action }: Props): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <View aria-hidden>
        <Svg width={168} height={92} fill="none" strokeLinecap="round">
          <Path
            d="M22 78Q32 46 50 36M118 36Q136 46 146 78"
            stroke={colors[color]}
            strokeWidth={2.5}
            strokeDasharray="0.1 8"
          />
          <Path d="M8 88H34M134 88H160" stroke={colors.textSecondary} strokeWidth={3} />
          <Circle
            cx={84}
            cy={30}
            r={27}
            fill={getTint(colors[color])}
            stroke={colors[color]}
            strokeWidth={1.5}
          />
        </Svg>
        <View style={styles.icon}>
          <Icon icon={icon} color={color} size="lg" />
        </View>
      </View>
      <AppText role="heading" variant="heading" align="center" style={styles.spaced}>
        {title}
      </AppText>
      <AppText variant="secondary" color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} isCompact style={[styles.spaced, styles.action]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.lg,
  },
  icon: { position: 'absolute', top: 18, left: 72 },
  spaced: { marginTop: spacing.md },
  message: { maxWidth: 280 },
  action: { paddingHorizontal: spacing.xl },
});
