import type { ExpoConfig } from 'expo/config';

const APP_ID = process.env.APP_ID ?? 'app.multisport.training';

const config: ExpoConfig = {
  name: 'Multisport',
  slug: 'multisport',
  // Google's sign-in returns to the scheme that is the app's id.
  scheme: ['multisport', APP_ID],
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true, usesAppleSignIn: true },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/icon.png', backgroundColor: '#000000' },
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    'expo-router',
    '@maplibre/maplibre-react-native',
    'expo-sqlite',
    'expo-secure-store',
    'expo-font',
    'expo-apple-authentication',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
