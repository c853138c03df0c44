import { execFileSync } from 'node:child_process';
import { FRAMES_PER_SEC } from './figure/drawing';

/** Encodes square RGBA frames with the given output options. */
export function encode(frames: readonly Uint8ClampedArray[], size: number, output: string[]): void {
  const input = [
    '-f',
    'rawvideo',
    '-pix_fmt',
    'rgba',
    '-s',
    `${size}x${size}`,
    '-r',
    `${FRAMES_PER_SEC}`,
    '-i',
    '-',
  ];
  execFileSync(
    'ffmpeg',
    ['-v', 'error', '-y', ...input, '-threads', '1', '-fflags', '+bitexact', ...output],
    {
      input: Buffer.concat(frames.map((frame) => new Uint8Array(frame.buffer))),
      stdio: ['pipe', 'inherit', 'inherit'],
    },
  );
}
