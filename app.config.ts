import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.daystone.game';
const BACKGROUND_COLOR = '#0D1413';
const ICON_BACKGROUND_COLOR = '#16211F';
const GOLD_COLOR = '#F2C75C';

/** The text of the App Tracking Transparency prompt, by language. */
const TRACKING_USAGE = {
  en: 'This lets the ads in Daystone match your interests. The game is the same either way.',
  de: 'So passt die Werbung in Daystone zu deinen Interessen. Das Spiel bleibt in jedem Fall gleich.',
  es: 'Así los anuncios de Daystone se ajustan a tus intereses. El juego es igual en ambos casos.',
  fr: 'Les publicités de Daystone seront adaptées à tes goûts. Le jeu reste le même dans tous les cas.',
  bg: 'Така рекламите в Daystone ще отговарят на интересите ти. Играта е еднаква и в двата случая.',
};

const config: ExpoConfig = {
  name: 'Daystone',
  slug: 'daystone',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    Object.entries(TRACKING_USAGE).map(([language, text]) => [
      language,
      { ios: { NSUserTrackingUsageDescription: text } },
    ]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    requireFullScreen: true,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    // By default AsyncStorage, and so the saved game, is omitted from iCloud and device backups.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: ICON_BACKGROUND_COLOR,
    },
    // Added by the template or by a dependency, and not used by the app.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    './plugins/withoutPushEntitlement',
    './plugins/withAndroidBackupRules',
    './plugins/withGameCategory',
    'expo-apple-authentication',
    '@react-native-community/datetimepicker',
    ['expo-localization', { supportedLocales: Object.keys(TRACKING_USAGE) }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: GOLD_COLOR }],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: BACKGROUND_COLOR },
    ],
    ['expo-tracking-transparency', { userTrackingPermission: TRACKING_USAGE.en }],
  ],
};

export default config;
