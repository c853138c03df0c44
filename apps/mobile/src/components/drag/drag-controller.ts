import type { ReactNode } from 'react';
import { Animated, type View } from 'react-native';
import { createStore } from 'zustand';

interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface Held {
  id: string;
  view: View | null;
  /** What follows the finger. */
  ghost: ReactNode;
}

const boxOf = (view: View): Promise<Box> =>
  new Promise((resolve) => view.measureInWindow((x, y, width, height) => resolve({ x, y, width, height })));

/** The state of one drag area, kept out of React so that a moving finger redraws nothing. */
export class DragController {
  readonly shown = createStore<{ dragged?: Held & { box: Box }; overZoneId?: string }>(() => ({}));
  readonly offset = new Animated.ValueXY();
  private readonly zones = new Map<View, string>();
  private area: View | null = null;
  private onDrop: (itemId: string, zoneId: string) => void = () => undefined;
  private held: Held | undefined;
  private zoneBoxes: [string, Box][] = [];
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

  /** A finger or the mouse went down on an item, or with nothing, anywhere else. */
  hold(held?: Held): void {
    this.held = held;
    this.hasDragged = false;
  }

  isDragging = (): boolean => this.isActive;

  /** A browser sends a click at the end of a drag too, which must not open the item. */
  takeTap(): boolean {
    const isTap = !this.hasDragged;
    this.hasDragged = false;
    return isTap;
  }

  async start(): Promise<void> {
    const { held, area } = this;
    if (!held?.view || !area) return;
    this.isActive = this.hasDragged = true;
    this.offset.setValue({ x: 0, y: 0 });
    const zoneBoxes = Promise.all(
      [...this.zones].map(async ([view, id]): Promise<[string, Box]> => [id, await boxOf(view)]),
    );
    const [origin, box] = await Promise.all([boxOf(area), boxOf(held.view)]);
    // The gesture reports positions within the area.
    const inArea = (inWindow: Box): Box => ({
      ...inWindow,
      x: inWindow.x - origin.x,
      y: inWindow.y - origin.y,
    });
    this.zoneBoxes = (await zoneBoxes).map(([id, zone]) => [id, inArea(zone)]);
    if (this.isActive) this.shown.setState({ dragged: { ...held, box: inArea(box) } });
  }

  move({
    x,
    y,
    translationX,
    translationY,
  }: {
    x: number;
    y: number;
    translationX: number;
    translationY: number;
  }): void {
    if (!this.isActive) return;
    this.offset.setValue({ x: translationX, y: translationY });
    const overZoneId = this.zoneBoxes.find(
      ([, box]) => x >= box.x && x < box.x + box.width && y >= box.y && y < box.y + box.height,
    )?.[0];
    if (overZoneId !== this.shown.getState().overZoneId) this.shown.setState({ overZoneId });
  }

  end(isDropped: boolean): void {
    const { dragged, overZoneId } = this.shown.getState();
    this.isActive = false;
    this.held = undefined;
    this.shown.setState({}, true);
    if (isDropped && dragged && overZoneId) this.onDrop(dragged.id, overZoneId);
  }
}
