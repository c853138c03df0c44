export const HAS_MOUSE: boolean = matchMedia('(pointer: fine)').matches;

/** A browser decides at the start of a touch whether it may be stopped, so the listener must already be there. */
export function holdScrollWhile(isDragging: () => boolean): () => void {
  const hold = (event: TouchEvent): void => {
    if (isDragging() && event.cancelable) event.preventDefault();
  };
  document.addEventListener('touchmove', hold, { passive: false });
  return () => document.removeEventListener('touchmove', hold);
}
