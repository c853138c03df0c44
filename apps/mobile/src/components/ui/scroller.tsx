import { createContext, useImperativeHandle, useMemo, useRef, type ReactNode, type Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

export interface Scrolling {
  view: () => ScrollView | null;
  offsetY: () => number;
}

const OFFSET_REPORT_MS = 100;

export const ScrollingContext = createContext<Scrolling | undefined>(undefined);

/** A page's scroll view, which what is inside it can move, as a drag does at its edges. */
export function Scroller({ ref, ...props }: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  const view = useRef<ScrollView>(null);
  const offsetY = useRef(0);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => view.current, []);
  const scrolling = useMemo(() => ({ view: () => view.current, offsetY: () => offsetY.current }), []);
  return (
    <ScrollingContext value={scrolling}>
      <ScrollView
        ref={view}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={OFFSET_REPORT_MS}
        onScroll={({ nativeEvent }) => (offsetY.current = nativeEvent.contentOffset.y)}
        {...props}
      />
    </ScrollingContext>
  );
}
