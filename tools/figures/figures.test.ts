import { createHash } from 'node:crypto';
import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { mediaFilesOf } from '@multisport/shared/exercise-guides';
import { BUILT_IN_EXERCISES } from '@multisport/shared/exercises';
import { describe, expect, it } from 'vitest';
import { drawingOf } from './drawings';
import { stand } from './drawings/stances';
import { draw, figureAt, videoPlaces } from './figure/drawing';
import { faultsOf } from './figure/faults';
import { BONES_CM, at, flat, swing } from './figure/pose';
import { gap } from './figure/vector';
import { PICTURES_DIR, PICTURE_LIST_FILE, VIDEOS_DIR } from './media-folders';

const ids = BUILT_IN_EXERCISES.map(({ id }) => id);

describe('the figure', () => {
  it('keeps its limb lengths in every frame of every exercise', () => {
    const errorsCm = ids.map(drawingOf).flatMap((drawing) =>
      videoPlaces(drawing).map((place) => {
        const { arms, legs } = figureAt(drawing, place);
        const errors = [
          ...arms.flatMap(({ root, joint, end }) => [
            gap(root, joint) - BONES_CM.upperArm,
            gap(joint, end) - BONES_CM.forearm,
          ]),
          ...legs.flatMap(({ root, joint, end }) => [
            gap(root, joint) - BONES_CM.thigh,
            gap(joint, end) - BONES_CM.shin,
          ]),
        ];
        return Math.max(...errors.map(Math.abs));
      }),
    );
    expect(errorsCm.filter((error) => !(error < 0.01))).toEqual([]);
  });

  it('stays within its joint ranges, on its pins and above the floor', () => {
    expect(ids.flatMap((id) => faultsOf(drawingOf(id)).map((fault) => `${id} ${fault}`))).toEqual([]);
  });

  it.each([
    ['knee bent backwards', stand(swing(0), swing(20, 60))],
    ['elbow bent backwards', stand(swing(60, 10))],
    ['arm 40 cm short', stand(at(100, 142.9, 18))],
    ['under the floor', { ...stand(swing(0), flat(0, 12, -10)), y: 80 }],
  ])('is caught with a fault: %s', (fault, pose) => {
    expect(faultsOf(draw([], [pose])).join()).toContain(fault);
  });
});

describe('the rendered media', () => {
  const files = ids.map(mediaFilesOf);
  const contents = [PICTURES_DIR, VIDEOS_DIR].flatMap((dir) =>
    readdirSync(dir).map((name) => ({ name, bytes: readFileSync(join(dir, name)) })),
  );

  it('is two pictures and a video for each exercise, and nothing else', () => {
    expect(contents.map(({ name }) => name).sort()).toEqual(files.flatMap(Object.values).sort());
  });

  it('repeats no file', () => {
    const hashes = contents.map(({ bytes }) => createHash('sha1').update(bytes).digest('hex'));
    expect(
      contents.filter((_, index) => hashes.indexOf(hashes[index] ?? '') !== index).map(({ name }) => name),
    ).toEqual([]);
  });

  it('is at most 12 MB', () => {
    expect(contents.reduce((sum, { bytes }) => sum + bytes.length, 0)).toBeLessThanOrEqual(12_000_000);
  });

  it('is all named in the app’s picture list', () => {
    const list = readFileSync(PICTURE_LIST_FILE, 'utf8');
    expect(
      files.filter(({ start, end }) => !list.includes(`/${start}`) || !list.includes(`/${end}`)),
    ).toEqual([]);
  });
});
