import { AppState } from 'react-native';

/** Lets a tap's result reach the screen first. In the background there is none, and timers may not run. */
export function afterPaint(work: () => void): void {
  if (AppState.currentState === 'active') requestAnimationFrame(() => setTimeout(work));
  else work();
}
