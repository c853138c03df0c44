import type { Reply, Trainee } from '@multisport/shared/planner';
import { startersFor } from '@multisport/shared/starters';

const FILLER =
  /\b(?:give|me|i|want|to|do|lets|can|the|a|please|today|workout|wod|benchmark|crossfit)\b|[^\p{L}\p{N}]/gu;

const gistOf = (text: string): string => text.toLowerCase().replace(/['’]/g, '').replace(FILLER, '');

/** "Give me Murph". It lives on the server so that the app's planner need not load the starters. */
export function benchmarkReply(content: string, { athlete, today }: Trainee): Reply | undefined {
  const gist = gistOf(content);
  const workout = startersFor(athlete.units).find(
    ({ title, sport, benchmarkId }) => sport === 'crossfit' && benchmarkId && gistOf(title) === gist,
  );
  if (!workout) return undefined;
  return {
    text: `${workout.title}, as it is usually written. Warm up first, and scale whatever you cannot do with good form.`,
    cards: [{ ...workout, date: today, estDurationSec: undefined }],
    choices: [],
  };
}
