import '@expo/metro-runtime';
import { startLaunch } from './src/features/account/start-launch';

// eslint-disable-next-line @typescript-eslint/no-require-imports -- An import would run at once.
startLaunch(() => require('expo-router/entry'));
