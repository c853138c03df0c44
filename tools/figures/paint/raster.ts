import { cross, dot, minus, plus, scaled, unit, type Vec } from '../figure/vector';
import type { Camera } from './camera';
import type { Colour } from './palette';
import type { Shape } from './shapes';

export const NOTHING = -1e9;

/** For each pixel: the nearest surface's depth, colour and brightness, and whether the floor there is in shadow. */
export interface Raster {
  size: number;
  depth: Float32Array;
  colour: Uint32Array;
  light: Float32Array;
  shadow: Uint8Array;
}

export const createRaster = (size: number): Raster => ({
  size,
  depth: new Float32Array(size * size),
  colour: new Uint32Array(size * size),
  light: new Float32Array(size * size),
  shadow: new Uint8Array(size * size),
});

interface Corner {
  x: number;
  y: number;
  depth: number;
  light: number;
}

/** Fills a triangle with a colour, or with shadow when it has none. */
function fill(raster: Raster, a: Corner, b: Corner, c: Corner, colour?: number): void {
  const area = (b.x - a.x) * (c.y - a.y) - (c.x - a.x) * (b.y - a.y);
  if (Math.abs(area) < 1e-6) return;
  const left = Math.max(0, Math.ceil(Math.min(a.x, b.x, c.x)));
  const right = Math.min(raster.size - 1, Math.max(a.x, b.x, c.x));
  const bottom = Math.min(raster.size - 1, Math.max(a.y, b.y, c.y));
  for (let y = Math.max(0, Math.ceil(Math.min(a.y, b.y, c.y))); y <= bottom; y++) {
    for (let x = left; x <= right; x++) {
      const ofB = ((x - a.x) * (c.y - a.y) - (c.x - a.x) * (y - a.y)) / area;
      const ofC = ((b.x - a.x) * (y - a.y) - (x - a.x) * (b.y - a.y)) / area;
      if (ofB < -1e-6 || ofC < -1e-6 || ofB + ofC > 1 + 1e-6) continue;
      const pixel = y * raster.size + x;
      if (colour === undefined) {
        raster.shadow[pixel] = 1;
        continue;
      }
      const depth = a.depth + (b.depth - a.depth) * ofB + (c.depth - a.depth) * ofC;
      if (depth <= (raster.depth[pixel] ?? NOTHING)) continue;
      raster.depth[pixel] = depth;
      raster.colour[pixel] = colour;
      raster.light[pixel] = a.light + (b.light - a.light) * ofB + (c.light - a.light) * ofC;
    }
  }
}

function eachFacet(
  corners: Corner[][],
  paint: (quad: [Corner, Corner, Corner, Corner], ring: number, point: number) => void,
): void {
  corners.forEach((ring, ringIndex) => {
    const next = corners[ringIndex + 1];
    ring.forEach((a, point) => {
      const after = (point + 1) % ring.length;
      const [b, c, d] = [ring[after], next?.[after], next?.[point]];
      if (b && c && d) paint([a, b, c, d], ringIndex, point);
    });
  });
}

function litCorners({ rings }: Shape, camera: Camera): Corner[][] {
  const lamp = unit(plus(plus(camera.toward, camera.up, 0.8), camera.right, 0.35));
  return rings.map((ring, ringIndex) =>
    ring.map((point, index) => {
      const along = minus(rings[ringIndex + 1]?.[index] ?? point, rings[ringIndex - 1]?.[index] ?? point);
      // A ring that has shrunk to a point takes its direction from its neighbour.
      const wide =
        (ringIndex === 0 ? rings[1] : ringIndex === rings.length - 1 ? rings[ringIndex - 1] : ring) ?? ring;
      const around = minus(wide[(index + 1) % ring.length] ?? point, wide.at(index - 1) ?? point);
      const normal = unit(cross(along, around));
      const outward = dot(normal, camera.toward) < 0 ? scaled(normal, -1) : normal;
      const [x, y, depth] = camera.project(point);
      return { x, y, depth, light: 0.72 + 0.31 * dot(outward, lamp) };
    }),
  );
}

const packed = ([red, green, blue]: Colour): number => (red << 16) | (green << 8) | blue;

export function rasterize(raster: Raster, shapes: readonly Shape[], camera: Camera): void {
  raster.depth.fill(NOTHING);
  raster.shadow.fill(0);
  for (const shape of shapes) {
    eachFacet(litCorners(shape, camera), ([a, b, c, d], ring, point) => {
      const colour = packed(shape.colourAt(ring, point));
      fill(raster, a, b, c, colour);
      fill(raster, a, c, d, colour);
    });
    const flattened = shape.rings.map((ring) =>
      ring.map((point): Corner => {
        const [x, y]: Vec = camera.project([point[0], 0, point[2]]);
        return { x, y, depth: 0, light: 0 };
      }),
    );
    eachFacet(flattened, ([a, b, c, d]) => {
      fill(raster, a, b, c);
      fill(raster, a, c, d);
    });
  }
}
