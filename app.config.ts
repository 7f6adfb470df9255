import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const BACKGROUND_COLOR = '#0F131C';

const PERMISSION_TEXTS = {
  ru: {
    CFBundleDisplayName: 'Карета',
    NSLocationWhenInUseUsageDescription:
      'Геопозиция нужна, чтобы подставить адрес подачи, а водителям — чтобы показывать машину пассажиру и диспетчеру.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'На смене и в поездке Карета передаёт положение машины, даже если экран заблокирован или открыт навигатор.',
    NSMotionUsageDescription:
      'Датчики движения нужны только модулю геопозиции. Карета не читает и не хранит их данные.',
  },
  en: {
    CFBundleDisplayName: 'Kareta',
    NSLocationWhenInUseUsageDescription:
      'Your location fills in the pickup address. For drivers, it shows the car to the passenger and the dispatcher.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'On shift and during a trip, Kareta shares the car’s position even when the screen is locked or a navigation app is open.',
    NSMotionUsageDescription:
      'Only the location module refers to motion sensors. Kareta does not read or store their data.',
  },
};

const config: ExpoConfig = {
  name: 'Kareta',
  slug: 'kareta',
  scheme: 'kareta',
  version,
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  locales: {
    ru: { ios: PERMISSION_TEXTS.ru, android: { app_name: 'Карета' } },
    en: { ios: PERMISSION_TEXTS.en, android: { app_name: 'Kareta' } },
  },
  ios: {
    bundleIdentifier: 'ru.kareta.app',
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: 'ru.kareta.app',
    // A restored backup would hold cached trips without the token that guards them.
    allowBackup: false,
    // expo-task-manager schedules persisted jobs, which Android refuses without this permission.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BACKGROUND_COLOR },
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: BACKGROUND_COLOR },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 200, backgroundColor: BACKGROUND_COLOR },
    ],
    ['expo-localization', { supportedLocales: ['ru', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission:
          PERMISSION_TEXTS.en.NSLocationAlwaysAndWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        // expo-location links Core Motion, and App Store Connect rejects such a build without this text.
        motionUsagePermission: PERMISSION_TEXTS.en.NSMotionUsageDescription,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY }],
  ],
};

export default config;
