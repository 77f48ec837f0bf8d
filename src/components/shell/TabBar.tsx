import type { BottomTabBarProps } from 'expo-router/js-tabs';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import House from 'lucide-react-native/icons/house';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Touchable } from '@/components/ui';
import { useStyles } from '@/store/ThemeContext';
import { spacing, type ThemeColors } from '@/theme';

export const TAB_BAR_HEIGHT = 60;

/** In the order of the tab navigator's routes. */
export const TABS = [
  { routeName: 'index', label: 'Home', icon: House },
  { routeName: 'progress', label: 'Progress', icon: ChartLine },
  { routeName: 'workouts', label: 'Workouts', icon: Dumbbell },
  { routeName: 'profile', label: 'Profile', icon: User },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ routeName, label, icon }, tabIndex) => {
        const isSelected = tabIndex === state.index;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={routeName}
            role="tab"
            label={label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            {isSelected && <View style={styles.indicator} />}
            <Icon icon={icon} color={color} />
            <AppText
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={color}
              numberOfLines={1}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
    tab: {
      flex: 1,
      minHeight: TAB_BAR_HEIGHT - 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
    },
    indicator: {
      position: 'absolute',
      top: -1,
      width: 56,
      height: 2,
      backgroundColor: colors.accent,
    },
  });
