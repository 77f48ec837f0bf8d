import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { useContext, useState, type PropsWithChildren, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '@/store/ThemeContext';
import { spacing, type ThemeColors } from '@/theme';

import { CourtBackground } from './CourtBackground';

interface Props extends Pick<ScrollViewProps, 'refreshControl'> {
  header?: ReactNode;
  /** The main actions. They stay at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Set to false when `children` is a list, or fills the screen. */
  isScrollable?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
}

/** The layout of every screen: background, safe areas, header, content and footer. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  contentStyle,
  refreshControl,
  children,
}: PropsWithChildren<Props>): ReactNode {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
      <CourtBackground />
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + spacing.xxl + spacing.lg}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          refreshControl={refreshControl}
          style={styles.fill}
          contentContainerStyle={[styles.content, contentStyle]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.content, styles.fill, contentStyle]}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            style={styles.footer}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
    fill: { flex: 1 },
    content: {
      flexGrow: 1,
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingBottom: spacing.md,
    },
    footer: {
      gap: spacing.sm,
      padding: spacing.lg,
      paddingTop: spacing.sm,
      backgroundColor: colors.background,
    },
  });
