import { use, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { ScrollingContext } from '@/components/ui';
import { space } from '@/theme';

/** The card that was tapped stays in view above what it opened. */
const KEPT_ABOVE = 120;

/** Scrolls as little as it takes to show its content, once, as it appears. */
export function Revealed({ children }: { children: ReactNode }): ReactNode {
  const scrolling = use(ScrollingContext);
  const view = useRef<View>(null);
  const isShown = useRef(false);
  const reveal = (): void => {
    const page = scrolling?.view();
    if (isShown.current || !scrolling || !page) return;
    isShown.current = true;
    page.getNativeScrollRef()?.measureInWindow((_x, pageTop, _width, pageHeight) =>
      view.current?.measureInWindow((_left, top, _across, height) => {
        const hidden = top + height + space.sm - (pageTop + pageHeight);
        const by = Math.min(Math.max(0, hidden), top - KEPT_ABOVE - pageTop);
        if (by > 0 || top - KEPT_ABOVE / 2 < pageTop)
          page.scrollTo({ y: Math.max(0, scrolling.offsetY() + by) });
      }),
    );
  };
  return (
    <View ref={view} onLayout={reveal}>
      {children}
    </View>
  );
}
