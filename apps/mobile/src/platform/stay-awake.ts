import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

const TAG = 'workout';

/** A device may refuse, to save its battery. The workout then runs on behind a dark screen. */
const ignoreRefusal = (): void => undefined;

/** Keeps the screen on. Returns the way to stop. */
export function stayAwake(): () => void {
  const hold = (): void => void activateKeepAwakeAsync(TAG).catch(ignoreRefusal);
  hold();
  // A browser lets go whenever the page is hidden.
  const returns = AppState.addEventListener('change', (state) => state === 'active' && hold());
  return () => {
    returns.remove();
    deactivateKeepAwake(TAG).catch(ignoreRefusal);
  };
}
