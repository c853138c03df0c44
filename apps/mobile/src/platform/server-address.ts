import Constants from 'expo-constants';

const devHost = Constants.expoConfig?.hostUri;

export const DEFAULT_SERVER_URL: string =
  process.env.EXPO_PUBLIC_SERVER_URL ?? (devHost ? `http://${devHost}` : '');
export const CAN_CHOOSE_SERVER: boolean = true;
