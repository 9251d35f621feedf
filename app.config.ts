import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

/** The development variant can reach Metro, and installs beside the release with its own data. */
const IS_DEVELOPMENT = process.env.APP_VARIANT === 'development';
const APPLICATION_ID = IS_DEVELOPMENT ? 'app.onionskin.journal.dev' : 'app.onionskin.journal';
const IMAGE_DIRECTORY = './src/assets/images';

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription:
      'Onionskin uses the camera to show a guide on your paper and to take snapshots of your drawings. Pictures stay on this device.',
    NSPhotoLibraryUsageDescription:
      'Onionskin adds the photo you choose to your page. It stays on this device.',
    NSFaceIDUsageDescription: 'Onionskin uses Face ID to unlock your journal.',
  },
  es: {
    NSCameraUsageDescription:
      'Onionskin usa la cámara para mostrar una guía sobre tu papel y hacer fotos de tus dibujos. Las imágenes se quedan en este dispositivo.',
    NSPhotoLibraryUsageDescription:
      'Onionskin añade a tu página la foto que elijas. Se queda en este dispositivo.',
    NSFaceIDUsageDescription: 'Onionskin usa Face ID para desbloquear tu diario.',
  },
};

const UNUSED_PERMISSIONS = [
  'android.permission.RECORD_AUDIO',
  'android.permission.READ_MEDIA_IMAGES',
  // From Firebase Messaging, which expo-notifications links. Reminders are local.
  'com.google.android.c2dm.permission.RECEIVE',
  // From ShortcutBadger, which expo-notifications links. The app shows no badge.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const DEVELOPMENT_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

const config: ExpoConfig = {
  name: IS_DEVELOPMENT ? 'Onionskin Dev' : 'Onionskin',
  slug: 'onionskin',
  version,
  platforms: ['ios', 'android'],
  icon: `${IMAGE_DIRECTORY}/icon.png`,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  locales: { en: { ios: PERMISSION_TEXTS.en }, es: { ios: PERMISSION_TEXTS.es } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    requireFullScreen: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...PERMISSION_TEXTS.en,
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: IS_DEVELOPMENT,
      },
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: `${IMAGE_DIRECTORY}/adaptive-icon.png`,
      monochromeImage: `${IMAGE_DIRECTORY}/monochrome-icon.png`,
      backgroundColor: '#000000',
    },
    // Direct transfer to a new phone stays enabled.
    allowBackup: false,
    blockedPermissions: IS_DEVELOPMENT
      ? UNUSED_PERMISSIONS
      : [...UNUSED_PERMISSIONS, ...DEVELOPMENT_PERMISSIONS],
  },
  plugins: [
    // Mods run in reverse order, so the first plugin sees the entitlements of all the others.
    './plugins/without-push-entitlement.ts',
    './plugins/with-backup-exclusion.ts',
    // Without the scene life cycle, an app built with Xcode 27 is terminated at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-camera',
      { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
    ],
    ['expo-image-picker', { microphonePermission: false }],
    // A right-to-left layout swaps `left` and `right`, which mirrors sliders and corner handles.
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS), supportsRTL: false }],
    ['expo-notifications', { icon: `${IMAGE_DIRECTORY}/notification-icon.png`, color: '#C09040' }],
    [
      'expo-splash-screen',
      {
        image: `${IMAGE_DIRECTORY}/splash-icon.png`,
        imageWidth: 180,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#000000' },
      },
    ],
  ],
};

export default config;
