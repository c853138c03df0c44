import type { ExpoConfig } from 'expo/config';
import { FIREBASE_FILES, hasFirebase } from './firebase-files';

const APP_ID = process.env.APP_ID ?? 'app.multisport.training';

/** Health Connect's plugin adds none itself. */
const HEALTH_PERMISSIONS = [
  'SLEEP',
  'HEART_RATE_VARIABILITY',
  'RESTING_HEART_RATE',
  'EXERCISE',
  'EXERCISE_ROUTES',
  'HEART_RATE',
  'DISTANCE',
].map((type) => `android.permission.health.READ_${type}`);

const FIREBASE_PLUGINS: ExpoConfig['plugins'] = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];
/** Firebase's pods need static frameworks. */
const FIREBASE_PODS = { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] };

const config: ExpoConfig = {
  name: 'Multisport',
  slug: 'multisport',
  // Google's sign-in returns to the scheme that is the app's id.
  scheme: ['multisport', APP_ID],
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/app.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    usesAppleSignIn: true,
    googleServicesFile: hasFirebase ? FIREBASE_FILES.ios : undefined,
  },
  android: {
    package: APP_ID,
    // Without it Android may hold the end of a rest back by minutes.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM', ...HEALTH_PERMISSIONS],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive.png',
      monochromeImage: './assets/icons/monochrome.png',
      backgroundColor: '#000000',
    },
    googleServicesFile: hasFirebase ? FIREBASE_FILES.android : undefined,
  },
  web: { output: 'single', favicon: './assets/icons/favicon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    '@maplibre/maplibre-react-native',
    'expo-sqlite',
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-font',
    'expo-apple-authentication',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    ['expo-notifications', { icon: './assets/icons/notification.png', color: '#5A7209' }],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash-light.png',
        imageWidth: 200,
        backgroundColor: '#F4F5F7',
        dark: { image: './assets/icons/adaptive.png', backgroundColor: '#000000' },
      },
    ],
    ...(hasFirebase ? FIREBASE_PLUGINS : []),
    'react-native-health-connect',
    ['expo-build-properties', { android: { minSdkVersion: 26 }, ios: hasFirebase ? FIREBASE_PODS : {} }],
    [
      '@kingstinct/react-native-healthkit',
      {
        NSHealthShareUsageDescription:
          'Multisport reads your workouts, sleep and heart data to fill your log and work out your readiness.',
        NSHealthUpdateUsageDescription: 'Multisport only reads from Health, and never writes to it.',
        background: false,
      },
    ],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Multisport uses your location only to record the route of a run or a ride.',
        locationAlwaysAndWhenInUsePermission:
          'Multisport records your route while the screen is locked, until you finish the workout.',
        locationAlwaysPermission: false,
        // The library links Core Motion, for which Apple wants a text.
        motionUsagePermission: 'Multisport does not read your motion activity.',
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'react-native-ble-plx',
      {
        modes: ['central'],
        neverForLocation: true,
        bluetoothAlwaysPermission: 'Multisport reads your heart-rate strap or power meter during a workout.',
      },
    ],
  ],
  extra: { reportsCrashes: hasFirebase },
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
