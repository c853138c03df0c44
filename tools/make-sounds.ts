// Writes the player's cue sounds: npx tsx tools/make-sounds.ts
import { writeFileSync } from 'node:fs';
import wavefile from 'wavefile';

const SAMPLE_RATE = 16_000;
const PEAK = 0.8 * 0x7fff;
/** A note that starts or stops at once clicks. */
const FADE_SEC = 0.008;

type Note = readonly [hertz: number, lengthSec: number];

/** Rising means work, falling means rest. High notes carry over music and traffic. */
const SOUNDS: Record<string, readonly Note[]> = {
  count: [[880, 0.11]],
  go: [[1320, 0.45]],
  rest: [
    [990, 0.14],
    [660, 0.28],
  ],
  record: [
    [1047, 0.09],
    [1319, 0.09],
    [1568, 0.09],
    [2093, 0.26],
  ],
};

function samplesOf([hertz, lengthSec]: Note): number[] {
  return Array.from({ length: Math.round(lengthSec * SAMPLE_RATE) }, (_, index) => {
    const sec = index / SAMPLE_RATE;
    const loudness = Math.min(1, sec / FADE_SEC, (lengthSec - sec) / (4 * FADE_SEC));
    const angle = 2 * Math.PI * hertz * sec;
    return Math.round(PEAK * loudness * (0.8 * Math.sin(angle) + 0.2 * Math.sin(2 * angle)));
  });
}

for (const [name, notes] of Object.entries(SOUNDS)) {
  const file = new wavefile.WaveFile();
  file.fromScratch(1, SAMPLE_RATE, '16', notes.flatMap(samplesOf));
  writeFileSync(new URL(`../apps/mobile/assets/sounds/${name}.wav`, import.meta.url), file.toBuffer());
}
