import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ThemeContext } from '@/store/ThemeContext';
import { darkColors, lightColors } from '@/theme';
import { fontAssets } from '@/theme/fontAssets';

void SplashScreen.preventAutoHideAsync();

// The navigators paint their own background, which shows during a transition.
const DARK_NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: darkColors.background },
};
const LIGHT_NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: lightColors.background },
};

/** What any screen needs in order to render: fonts, theme, gestures and keyboard handling. */
export function AppShell({ children }: PropsWithChildren): ReactNode {
  const isLight = useColorScheme() === 'light';
  const colors = isLight ? lightColors : darkColors;
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <KeyboardProvider>
        <ThemeContext value={colors}>
          <ThemeProvider value={isLight ? LIGHT_NAVIGATION_THEME : DARK_NAVIGATION_THEME}>
            <StatusBar style={isLight ? 'dark' : 'light'} />
            {children}
          </ThemeProvider>
        </ThemeContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
