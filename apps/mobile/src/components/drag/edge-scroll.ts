import type { Scrolling } from '../ui';

const EDGE = 56;
const TICK_MS = 16;
const FULL_SPEED_PER_TICK = 14;

/** The top and bottom of what shows, in the drag area's own terms as the drag begins. */
interface Sight {
  top: number;
  bottom: number;
  areaHeight: number;
}

/** Scrolls the page while a drag is held near its top or bottom, as far as the drag area goes. */
export class EdgeScroll {
  /** How far the page has moved since the drag began. */
  scrolled = 0;
  private speed = 0;
  private readonly timer: ReturnType<typeof setInterval>;

  constructor(
    scrolling: Scrolling,
    private readonly sight: Sight,
    onScrolled: () => void,
  ) {
    const startY = scrolling.offsetY();
    const [least, most] = [Math.min(0, -sight.top), Math.max(0, sight.areaHeight - sight.bottom)];
    this.timer = setInterval(() => {
      const scrolled = Math.min(most, Math.max(least, this.scrolled + this.speed));
      if (scrolled === this.scrolled) return;
      this.scrolled = scrolled;
      scrolling.view()?.scrollTo({ y: startY + scrolled, animated: false });
      onScrolled();
    }, TICK_MS);
  }

  /** Takes the finger's place, without the scrolling so far. */
  follow(y: number): void {
    const depth = (distance: number): number => Math.min(1, Math.max(0, 1 - distance / EDGE));
    this.speed = FULL_SPEED_PER_TICK * (depth(this.sight.bottom - y) - depth(y - this.sight.top));
  }

  stop(): void {
    clearInterval(this.timer);
  }
}
