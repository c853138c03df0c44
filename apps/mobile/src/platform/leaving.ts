import { AppState } from 'react-native';

/** Runs `listener` whenever the app leaves the screen, after which it may never run again. Gives the way to stop. */
export function onLeave(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => state !== 'active' && listener());
  return () => subscription.remove();
}
