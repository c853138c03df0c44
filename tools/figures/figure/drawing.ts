import type { Shape } from '../paint/shapes';
import type { Pose } from './pose';
import { solveSkeleton, type Skeleton } from './skeleton';
import { cosDeg } from './vector';

export const FRAMES_PER_SEC = 20;

/** Equipment, which may follow the figure. */
export type Prop = (figure: Skeleton) => Shape[];

export interface Staging {
  /** The camera's degrees around the figure: 0 sees its right side, 90 its front, -90 its back. */
  view?: number;
  /** The camera's degrees above level. */
  above?: number;
  /**
   * `return` plays the poses and then reverses them, `restart` plays them and cuts back,
   * and `cycle` plays them at an even speed and ends where it began.
   */
  loop?: 'return' | 'restart' | 'cycle';
  /** From the first pose to the last. */
  seconds?: number;
  /** The poses of the start and end pictures, if they are not the first and last. */
  stills?: readonly [number, number];
  /** The picture that stands for the exercise in lists, if it is not the end. */
  cover?: 'start';
  /** The scene is a pool with its surface at height 0. */
  water?: boolean;
}

export interface Drawing extends Staging {
  props: Prop[];
  poses: Pose[];
}

export type Drawings = Record<string, Drawing>;

export const draw = (props: Prop[], poses: Pose[], staging?: Staging): Drawing => ({
  props,
  poses,
  ...staging,
});

/** The figure at a place among the key poses: 1.5 is halfway from the second to the third. */
export function figureAt({ poses }: Drawing, place: number): Skeleton {
  const from = poses[Math.floor(place)];
  if (!from) throw new Error(`A drawing has no pose ${place}.`);
  return solveSkeleton(from, poses[Math.ceil(place)], place % 1);
}

export function stillPlaces({ poses, loop, stills }: Drawing): readonly [number, number] {
  return stills ?? [0, (poses.length - 1) / (loop === 'cycle' ? 2 : 1)];
}

/** The place of each frame of the video. */
export function videoPlaces({ poses, loop = 'return', seconds }: Drawing): number[] {
  const last = poses.length - 1;
  const count = Math.round((seconds ?? (loop === 'cycle' ? 1.2 : 0.6 + 0.4 * last)) * FRAMES_PER_SEC);
  if (loop === 'cycle') return Array.from({ length: count }, (_, frame) => (last * frame) / count);
  const eased = Array.from(
    { length: count + 1 },
    (_, frame) => (last * (1 - cosDeg((180 * frame) / count))) / 2,
  );
  const hold = (place: number): number[] => Array<number>(loop === 'restart' ? 8 : 3).fill(place);
  return [...eased, ...hold(last), ...(loop === 'return' ? [...eased].reverse() : []), ...hold(0)];
}
