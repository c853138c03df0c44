import { addNetworkStateListener } from 'expo-network';

/** Calls back whenever the device gains or loses its network. Returns the way to stop. */
export function watchConnectivity(onChange: () => void): () => void {
  const subscription = addNetworkStateListener(onChange);
  return () => subscription.remove();
}
