import type { Sport } from '../records';

/** A few lines for each sport that show what the notation can say. */
export const NOTATION_EXAMPLES: Record<Sport, readonly string[]> = {
  gym: [
    'Back squat 5x5 @100kg rest 3min',
    'Bench press 3x8-12 @70% rir 2',
    'Superset: curls 3x12, dips 3x10 rest 1min',
  ],
  run: ['6x(800m z4, 2min jog)', 'Warm-up: 12min z2', '5km @4:45/km', '3x(4x(400m z5, 200m jog), 400m jog)'],
  bike: ['2x20min @88-94% ftp, 5min easy between', 'Warm-up: 15min z1', '5x(3min 280W 95rpm, 3min easy)'],
  swim: [
    '10x100 free @css on 1:50',
    'Warm-up: 300 easy, 4x50 kick rest 15s',
    '50-100-200-100-50 z3 rest 20s',
  ],
  crossfit: [
    '21-15-9 for time, cap 10min: thrusters 95/65lb, pull-ups',
    'AMRAP 20: 5 pull-ups, 10 push-ups, 15 air squats',
    'EMOM 12: 12 cal row / 10 burpees',
  ],
  hyrox: ['4 rounds: run 1km z4, 50m sled push race weight', 'For time: 1000m ski, 100 wall balls 6/4kg'],
  functional: [
    'EMOM 20: 15 kettlebell swings 24kg / 10 burpees',
    '3 rounds: 10 goblet squats 20kg, 30s plank',
    'Tabata air squats',
  ],
  triathlon: ['bike 90min z2, T2, run 20min z3', 'For time: swim 750m, T1, bike 20km, T2, run 5km'],
};
