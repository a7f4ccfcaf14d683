import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

/** A development build reaches Metro over the network. Its own id keeps it apart from a release and from its diary. */
const isDevelopmentBuild = process.env.APP_VARIANT === 'development';
const applicationId = isDevelopmentBuild ? 'app.catkin.diary.dev' : 'app.catkin.diary';

const BRAND_COLOR = '#4C7566';

/** Libraries and the Expo template declare these. DETECT_SCREEN_CAPTURE stays: expo-screen-capture needs it to start. */
const UNUSED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
];
const DEVELOPMENT_PERMISSIONS = ['android.permission.INTERNET', 'android.permission.SYSTEM_ALERT_WINDOW'];

const FACE_ID_USAGE = {
  en: 'Catkin uses Face ID to unlock your diary.',
  de: 'Catkin nutzt Face ID, um dein Tagebuch zu entsperren.',
  fr: 'Catkin utilise Face ID pour déverrouiller votre journal.',
  es: 'Catkin usa Face ID para desbloquear tu diario.',
};

const config: ExpoConfig = {
  name: isDevelopmentBuild ? 'Catkin Dev' : 'Catkin',
  slug: 'catkin',
  scheme: 'catkin',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    Object.entries(FACE_ID_USAGE).map(([language, text]) => [language, { ios: { NSFaceIDUsageDescription: text } }]),
  ),
  ios: {
    bundleIdentifier: applicationId,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: applicationId,
    allowBackup: false,
    blockedPermissions: isDevelopmentBuild ? UNUSED_PERMISSIONS : [...UNUSED_PERMISSIONS, ...DEVELOPMENT_PERMISSIONS],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_USAGE.en }],
    // Its data extraction rules also keep the database out of device-to-device transfers, which ignore allowBackup.
    ['expo-secure-store', { faceIDPermission: FACE_ID_USAGE.en }],
    ['expo-localization', { supportedLocales: Object.keys(FACE_ID_USAGE) }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 128,
        backgroundColor: '#FDFBF9',
        dark: { backgroundColor: '#0F1613' },
      },
    ],
  ],
};

export default config;
