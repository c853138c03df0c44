import { useEffect, type RefObject } from 'react';
import type { View } from 'react-native';

/** Runs the action of a letter that is typed while the focus is inside `area`, and not in a field. */
export function useShortcuts(area: RefObject<View | null>, actions: Record<string, () => void>): void {
  useEffect(() => {
    const onKey = ({ key, target, repeat, altKey, ctrlKey, metaKey }: KeyboardEvent): void => {
      const isInside = target instanceof Element && (area.current as Element | null)?.contains(target);
      if (!isInside || repeat || altKey || ctrlKey || metaKey || target.matches('input, textarea')) return;
      actions[key.toLowerCase()]?.();
    };
    document.addEventListener('keydown', onKey);
    return () => document.removeEventListener('keydown', onKey);
  }, [area, actions]);
}
