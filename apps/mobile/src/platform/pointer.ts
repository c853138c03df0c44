/** A finger must hold before it drags, or it could never scroll. */
export const HAS_MOUSE: boolean = false;

/** A phone's gesture system stops the scroll by itself once a drag has begun. */
export function holdScrollWhile(_isDragging: () => boolean): () => void {
  return () => undefined;
}
