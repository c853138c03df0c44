const listeners = new Set<() => void>();

/** The latest first, so that what a screen saves at the last moment is there for the store, which listened before it. */
const tellAll = (): void => [...listeners].reverse().forEach((listener) => listener());

addEventListener('pagehide', tellAll);
// A phone's browser can end a hidden page without any event.
document.addEventListener('visibilitychange', () => document.hidden && tellAll());

export function onLeave(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
