import { useDeferredValue, type ReactNode } from 'react';

/** Drawn just after what comes before it, so that a tap's answer does not wait for what a phone shows further down. */
export function Later({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children, null);
}
