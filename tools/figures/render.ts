import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { mediaFilesOf } from '@multisport/shared/exercise-guides';
import { BUILT_IN_EXERCISES, type BuiltInExercise } from '@multisport/shared/exercises';
import { drawingOf } from './drawings';
import { encode } from './ffmpeg';
import { FRAMES_PER_SEC, stillPlaces, videoPlaces } from './figure/drawing';
import { PICTURES_DIR, PICTURE_LIST_FILE, VIDEOS_DIR } from './media-folders';
import { COLOURS } from './paint/palette';
import { paintPictures } from './paint/picture';

const SIZE_PX = { picture: 360, video: 480, sheet: 200 };
const SHEET = { columns: 8, rows: 6 };
const WEBP = ['-c:v', 'libwebp', '-quality', '72', '-compression_level', '5'];
// Tagged with its colour space, so that the video's background matches the app's panel behind it.
const H264 =
  '-c:v libx264 -preset slow -crf 30 -colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1 -movflags +faststart'.split(
    ' ',
  );

/** A filter that lays the frames over the dark background, since H.264 has no transparency. */
function onStage(size: number): string {
  const colour = Buffer.from(COLOURS.stage).toString('hex');
  return `color=0x${colour}:s=${size}x${size}:r=${FRAMES_PER_SEC},format=rgba[stage];[stage][0]overlay=shortest=1:format=rgb`;
}

function paintStills(exercise: BuiltInExercise, size: number): Uint8ClampedArray[] {
  const drawing = drawingOf(exercise.id);
  return paintPictures(exercise, drawing, stillPlaces(drawing), size);
}

function renderMedia(exercise: BuiltInExercise): void {
  const { start, end, video } = mediaFilesOf(exercise.id);
  paintStills(exercise, SIZE_PX.picture).forEach((still, index) => {
    encode([still], SIZE_PX.picture, [...WEBP, join(PICTURES_DIR, index === 0 ? start : end)]);
  });
  const drawing = drawingOf(exercise.id);
  const frames = paintPictures(exercise, drawing, videoPlaces(drawing), SIZE_PX.video);
  const filter = `${onStage(SIZE_PX.video)},scale=out_color_matrix=bt709,format=yuv420p`;
  encode(frames, SIZE_PX.video, ['-filter_complex', filter, ...H264, join(VIDEOS_DIR, video)]);
}

/** Pages of start and end pictures, in the catalog's order. */
function renderSheets(exercises: readonly BuiltInExercise[], folder: string): void {
  const stills = exercises.flatMap((exercise) => paintStills(exercise, SIZE_PX.sheet));
  const filter = `${onStage(SIZE_PX.sheet)},tile=${SHEET.columns}x${SHEET.rows}`;
  mkdirSync(folder, { recursive: true });
  encode(stills, SIZE_PX.sheet, ['-filter_complex', filter, join(folder, 'sheet-%02d.png')]);
}

/** Metro bundles only the assets that it sees named in a `require`. */
function writePictureList(): void {
  const asset = (file: string): string => `require('../../../assets/exercises/${file}')`;
  const rows = BUILT_IN_EXERCISES.map(({ id }) => {
    const { start, end } = mediaFilesOf(id);
    return `  ['${id}', { start: ${asset(start)}, end: ${asset(end)}, cover: '${drawingOf(id).cover ?? 'end'}' }],`;
  });
  const lines = [
    '// Written by tools/figures/render.ts.',
    '/* eslint-disable @typescript-eslint/no-require-imports */',
    "export const PICTURES = new Map<string, { start: number; end: number; cover: 'start' | 'end' }>([",
    ...rows,
    ']);\n',
  ];
  writeFileSync(PICTURE_LIST_FILE, lines.join('\n'));
}

const { values, positionals: ids } = parseArgs({
  options: { sheets: { type: 'string' } },
  allowPositionals: true,
});
const unknown = ids.find((id) => !BUILT_IN_EXERCISES.some((exercise) => exercise.id === id));
if (unknown) throw new Error(`The catalog has no exercise "${unknown}".`);
const chosen = BUILT_IN_EXERCISES.filter(({ id }) => ids.length === 0 || ids.includes(id));

if (values.sheets) {
  renderSheets(chosen, values.sheets);
} else {
  writePictureList();
  chosen.forEach((exercise, index) => {
    console.log(`${index + 1}/${chosen.length} ${exercise.id}`);
    renderMedia(exercise);
  });
}
