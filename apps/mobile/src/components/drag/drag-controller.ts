import type { ReactNode } from 'react';
import { Animated, type View } from 'react-native';
import { createStore } from 'zustand';
import { boundsInWindow } from '@/platform/elements';
import type { Bounds } from '@/platform/elements-contract';
import type { Scrolling } from '../ui';
import { EdgeScroll } from './edge-scroll';

export interface Held {
  id: string;
  view: View | null;
  /** What follows the finger. */
  ghost: ReactNode;
}

interface Finger {
  x: number;
  y: number;
  translationX: number;
  translationY: number;
}

/** The state of one drag area, kept out of React so that a moving finger redraws nothing. */
export class DragController {
  readonly shown = createStore<{ dragged?: Held & { box: Bounds }; overZoneId?: string }>(() => ({}));
  readonly offset = new Animated.ValueXY();
  private readonly zones = new Map<View, string>();
  private area: View | null = null;
  private onDrop: (itemId: string, zoneId: string) => void = () => undefined;
  private held: Held | undefined;
  private touched: Held | undefined;
  private finger: Finger | undefined;
  private edgeScroll: EdgeScroll | undefined;
  private zoneBoxes: [string, Bounds][] = [];
  private isActive = false;
  private hasDragged = false;

  setArea = (view: View | null): void => {
    this.area = view;
  };

  setDropHandler(onDrop: (itemId: string, zoneId: string) => void): void {
    this.onDrop = onDrop;
  }

  /** Several views may stand for one zone. Returns the way to take this one out. */
  addZone(id: string, view: View | null): () => void {
    if (view) this.zones.set(view, id);
    return () => void (view && this.zones.delete(view));
  }

  /** A finger or the mouse went down on an item. The area hears of it next. */
  touch(item: Held): void {
    this.touched = item;
  }

  /** A finger or the mouse went down anywhere in the area, so it holds that item or nothing. */
  press = (): void => {
    if (this.isActive) return;
    this.held = this.touched;
    this.touched = undefined;
    this.hasDragged = false;
  };

  isDragging = (): boolean => this.isActive;

  /** A browser sends a click at the end of a drag too, which must not open the item. */
  takeTap(): boolean {
    const isTap = !this.hasDragged;
    this.hasDragged = false;
    return isTap;
  }

  async start(scrolling: Scrolling | undefined): Promise<void> {
    const { held, area } = this;
    // A pull at a fixed item is no tap either.
    this.hasDragged = true;
    if (!held?.view || !area) return;
    this.isActive = true;
    this.offset.setValue({ x: 0, y: 0 });
    const zoneBoxes = Promise.all(
      [...this.zones].map(async ([view, id]): Promise<[string, Bounds]> => [id, await boundsInWindow(view)]),
    );
    const [origin, box] = await Promise.all([boundsInWindow(area), boundsInWindow(held.view)]);
    // The gesture reports positions within the area.
    const inArea = (inWindow: Bounds): Bounds => ({
      ...inWindow,
      x: inWindow.x - origin.x,
      y: inWindow.y - origin.y,
    });
    this.zoneBoxes = (await zoneBoxes).map(([id, zone]) => [id, inArea(zone)]);
    const page = scrolling?.view()?.getNativeScrollRef();
    const sight = page && inArea(await boundsInWindow(page));
    if (!this.isActive) return;
    this.shown.setState({ dragged: { ...held, box: inArea(box) } });
    if (!scrolling || !sight) return;
    this.edgeScroll?.stop();
    this.edgeScroll = new EdgeScroll(
      scrolling,
      { top: sight.y, bottom: sight.y + sight.height, areaHeight: origin.height },
      () => this.show(),
    );
    this.show();
  }

  move(finger: Finger): void {
    if (!this.isActive) return;
    // The area itself may scroll, so only the first place is taken from the gesture.
    const first = this.finger ?? finger;
    this.finger = { ...finger, y: first.y - first.translationY + finger.translationY };
    this.show();
  }

  private show(): void {
    if (!this.finger) return;
    const scrolled = this.edgeScroll?.scrolled ?? 0;
    const { x, translationX, translationY } = this.finger;
    const y = this.finger.y + scrolled;
    this.edgeScroll?.follow(this.finger.y);
    this.offset.setValue({ x: translationX, y: translationY + scrolled });
    const overZoneId = this.zoneBoxes.find(
      ([, box]) => x >= box.x && x < box.x + box.width && y >= box.y && y < box.y + box.height,
    )?.[0];
    if (overZoneId !== this.shown.getState().overZoneId) this.shown.setState({ overZoneId });
  }

  end(isDropped: boolean): void {
    const { dragged, overZoneId } = this.shown.getState();
    this.isActive = false;
    this.edgeScroll?.stop();
    this.held = this.finger = this.edgeScroll = undefined;
    this.shown.setState({}, true);
    if (isDropped && dragged && overZoneId) this.onDrop(dragged.id, overZoneId);
  }
}
