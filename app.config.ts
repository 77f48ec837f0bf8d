import type { ExpoConfig } from 'expo/config';

const DARK_BACKGROUND = '#0C0B0A';
const LIGHT_BACKGROUND = '#FAF6F0';
const APP_ID = 'app.leapmark';

/** Public build settings. src/services/settings.ts reads them, and .env.example lists them. */
const settings = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => name.startsWith('LEAPMARK_')),
);

/** `rootPath` is the repository root, relative to the Expo project that uses the config. */
export function createAppConfig(rootPath: string): ExpoConfig {
  return {
    name: 'Leapmark',
    slug: 'leapmark',
    version: '1.0.0',
    // Google's OAuth redirect uses the application id as its scheme.
    scheme: ['leapmark', APP_ID],
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${rootPath}/assets/icon.png`,
    ios: {
      bundleIdentifier: APP_ID,
      usesAppleSignIn: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APP_ID,
      adaptiveIcon: {
        foregroundImage: `${rootPath}/assets/adaptive-icon.png`,
        monochromeImage: `${rootPath}/assets/adaptive-icon.png`,
        backgroundColor: DARK_BACKGROUND,
      },
      // A cloud backup would copy video stills off the device.
      allowBackup: false,
      permissions: ['android.permission.CAMERA'],
      // The system photo picker needs no storage permission.
      blockedPermissions: [
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      ],
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      [
        'expo-splash-screen',
        {
          image: `${rootPath}/assets/splash-light.png`,
          imageWidth: 96,
          backgroundColor: LIGHT_BACKGROUND,
          dark: { image: `${rootPath}/assets/splash-dark.png`, backgroundColor: DARK_BACKGROUND },
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission:
            'Leapmark records your jump or sprint to measure it. The video stays on your phone.',
          photosPermission:
            'Leapmark opens the video you choose at its original frame rate. The video stays on your phone.',
          microphonePermission: false,
        },
      ],
      ['expo-media-library', { granularPermissions: [], savePhotosPermission: false }],
      `${rootPath}/plugins/withAsyncStorageSize.js`,
      `${rootPath}/plugins/withLeftToRightLayout.js`,
    ],
    experiments: { typedRoutes: true },
    extra: { settings },
  };
}

export default createAppConfig('.');
