export const HAS_MOUSE: boolean = matchMedia('(pointer: fine)').matches;

/** A browser decides at the start of a touch whether it may be stopped, so the listener must already be there. */
export function holdScrollWhile(isDragging: () => boolean): () => void {
  const hold = (event: TouchEvent): void => {
    if (isDragging() && event.cancelable) event.preventDefault();
  };
  document.addEventListener('touchmove', hold, { passive: false });
  return () => document.removeEventListener('touchmove', hold);
}

/** Keeps the pressed look for a moment, so that redrawing the control does not stand between a tap and its result. */
export const LINGERING_PRESS: object = { delayPressOut: 90 };
