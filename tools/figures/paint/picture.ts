import type { BuiltInExercise } from '@multisport/shared/exercises';
import { figureAt, type Drawing } from '../figure/drawing';
import { bodyShapes } from './body';
import { frameCamera, type Camera } from './camera';
import { COLOURS, type Colour } from './palette';
import { NOTHING, createRaster, rasterize, type Raster } from './raster';
import type { Shape } from './shapes';

/** Each pixel averages this many samples each way. */
const SAMPLES = 2;
const OUTLINE = { samples: 2, depthStepCm: 7 };
const OPACITY = { floor: 0.16, shadow: 0.34, water: 0.24, underWater: 0.26 };

/** Red, green and blue, each weighted by opacity, and the opacity. */
type Sum = Float32Array;

function add(sum: Sum, colour: Colour, opacity: number): void {
  sum[0] = (sum[0] ?? 0) + colour[0] * opacity;
  sum[1] = (sum[1] ?? 0) + colour[1] * opacity;
  sum[2] = (sum[2] ?? 0) + colour[2] * opacity;
  sum[3] = (sum[3] ?? 0) + opacity;
}

/** Looks for a step in depth, not a slope, so that a flat face seen at a shallow angle is not taken for an edge. */
function isBehindEdge({ depth, size }: Raster, sample: number): boolean {
  const limit = 2 * (depth[sample] ?? NOTHING) + OUTLINE.depthStepCm;
  const [across, down] = [OUTLINE.samples, OUTLINE.samples * size];
  return (
    (depth[sample - across] ?? NOTHING) + (depth[sample + across] ?? NOTHING) > limit ||
    (depth[sample - down] ?? NOTHING) + (depth[sample + down] ?? NOTHING) > limit
  );
}

/** Adds one sample of the scene: an outline, a surface, or the floor or water behind them. */
function samplerOf(raster: Raster, camera: Camera, water: boolean): (sum: Sum, x: number, y: number) => void {
  const [groundX, groundY] = camera.project(camera.ground);
  const floorWidth = raster.size * 0.47;
  const floorHeight = Math.min(floorWidth * camera.toward[1], raster.size * 0.985 - groundY);
  const waterRow = groundY - (raster.size / camera.pixelsPerCm / 2) * camera.toward[1] * camera.pixelsPerCm;
  return (sum, x, y) => {
    const sample = y * raster.size + x;
    const depth = raster.depth[sample] ?? NOTHING;
    if (isBehindEdge(raster, sample)) return add(sum, COLOURS.outline, 1);
    if (depth > NOTHING) {
      const [colour, light] = [raster.colour[sample] ?? 0, raster.light[sample] ?? 0];
      const wet = water && camera.heightAt(y, depth) < 0 ? OPACITY.underWater : 0;
      add(sum, [(colour >> 16) * light, ((colour >> 8) & 255) * light, (colour & 255) * light], 1 - wet);
      return add(sum, COLOURS.water, wet);
    }
    if (water) return add(sum, COLOURS.water, y > waterRow ? OPACITY.water : 0);
    if (raster.shadow[sample]) return add(sum, COLOURS.floor, OPACITY.shadow);
    if (((x - groundX) / floorWidth) ** 2 + ((y - groundY) / floorHeight) ** 2 < 1)
      add(sum, COLOURS.floor, OPACITY.floor);
  };
}

function toPixels(size: number, addSample: ReturnType<typeof samplerOf>): Uint8ClampedArray {
  const pixels = new Uint8ClampedArray(size * size * 4);
  const sum = new Float32Array(4);
  for (let pixel = 0; pixel < size * size; pixel++) {
    const [x, y] = [(pixel % size) * SAMPLES, Math.floor(pixel / size) * SAMPLES];
    sum[0] = sum[1] = sum[2] = sum[3] = 0;
    for (let part = 0; part < SAMPLES ** 2; part++)
      addSample(sum, x + (part % SAMPLES), y + Math.floor(part / SAMPLES));
    const opacity = sum[3];
    if (opacity === 0) continue;
    for (let channel = 0; channel < 3; channel++) pixels[pixel * 4 + channel] = (sum[channel] ?? 0) / opacity;
    pixels[pixel * 4 + 3] = (255 * opacity) / SAMPLES ** 2;
  }
  return pixels;
}

/** Paints the exercise at each of `places` through one camera, as square RGBA pictures with no background. */
export function paintPictures(
  exercise: BuiltInExercise,
  drawing: Drawing,
  places: readonly number[],
  size: number,
): Uint8ClampedArray[] {
  const sceneAt = (place: number): Shape[] => {
    const figure = figureAt(drawing, place);
    return [...bodyShapes(figure, exercise), ...drawing.props.flatMap((prop) => prop(figure))];
  };
  const scenes = new Map([...new Set(places)].map((place) => [place, sceneAt(place)]));
  const raster = createRaster(size * SAMPLES);
  const camera = frameCamera(drawing, [...scenes.values()].flat(), raster.size);
  const painted = new Map<number, Uint8ClampedArray>();
  for (const [place, shapes] of scenes) {
    rasterize(raster, shapes, camera);
    painted.set(place, toPixels(size, samplerOf(raster, camera, drawing.water ?? false)));
  }
  return places.flatMap((place) => painted.get(place) ?? []);
}
