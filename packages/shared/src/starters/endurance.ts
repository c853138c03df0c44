import type { StarterText } from './starter-text';

const between = (warmUp: string, main: string, coolDown: string): string =>
  `Warm-up: ${warmUp}\n${main}\nCool-down: ${coolDown}`;

export const RUN: StarterText[] = [
  ['Easy run', 'You should be able to talk in whole sentences.', '40min z2'],
  [
    'Run and walk',
    'For a first month of running, or a return after a break.',
    between('5min z1 "walk"', '6x(3min z2, 1min walk)', '5min z1 "walk"'),
  ],
  ['Long run with a steady finish', 'Start slower than feels natural.', '70min z2, 20min z3'],
  ['Tempo run', 'Comfortably hard: a few words at a time.', between('15min z2', '25min z3', '10min z1')],
  [
    'Threshold kilometres',
    'Short rests at the pace that you could race for an hour.',
    between('15min z2', '5x(1km z4, 1min jog)', '10min z1'),
  ],
  [
    'Norwegian 4 × 4',
    'Reach the heart rate in the second minute, not the first.',
    between('10min z1', '4x4min z4 @85-95% hr, 3min z2 between', '5min z1'),
  ],
  [
    'Sets of 400s',
    'Fast and relaxed. The last set should match the first.',
    between('2km z1', '3x(4x(400m z5, 200m jog), 400m jog)', '2km z1'),
  ],
  [
    'Hill repeats',
    'Short steps, tall hips, and jog down.',
    between('15min z2', '8x(1min z5 uphill, 2min jog)', '10min z1'),
  ],
  [
    '5 km time trial',
    'Run the first kilometre no faster than the rest.',
    between('12min z1, 4x20s strides z5 rest 40s', 'Test: for time: 5km z5', '10min z1'),
    'run-5k',
  ],
  [
    'Threshold pace test',
    'As far as you can in 30 minutes. Your average pace is your threshold pace: enter it under Zones.',
    between('15min z1', 'Test: 30min z4 rpe 9', '10min z1'),
    'run-threshold',
  ],
];

const RAMP = Array.from({ length: 25 }, (_, minute) => `1min @${100 + 20 * minute}W`).join(', ');

export const BIKE: StarterText[] = [
  ['Recovery spin', 'Lighter than you think it should be.', '40min z1 @90-100rpm'],
  [
    'Endurance ride',
    'Keep pedalling, and eat from the first hour.',
    between('10min z1', '100min z2', '10min z1'),
  ],
  [
    'Tempo 3 × 15',
    'Steady pressure that leaves you able to train tomorrow.',
    between('15min z1', '3x15min @80-87% ftp, 5min easy between', '10min z1'),
  ],
  [
    'Sweet spot 2 × 20',
    'Just under threshold.',
    between('15min z1', '2x20min @88-94% ftp, 5min easy between', '10min z1'),
  ],
  [
    'Over-unders',
    'Learn to recover while still working.',
    between('15min z1', '3x(4x(2min @95% ftp, 1min @108% ftp), 5min easy)', '10min z1'),
  ],
  [
    'VO2max 5 × 4',
    'Breathing should be deep and hard by the second minute.',
    between('15min z1', '5x4min @110-115% ftp, 4min easy between', '10min z1'),
  ],
  [
    '30/15s',
    'Three sets of thirteen short efforts.',
    between('15min z1', '3x(13x(30s @120% ftp, 15s @60% ftp recovery), 3min easy)', '10min z1'),
  ],
  [
    '20-minute FTP test',
    'Your FTP is 95% of your average power for the 20 minutes: enter it under Zones.',
    between(
      '20min z1',
      'Spin-ups: 3x(1min z2 @100-120rpm, 1min z1)\nTest: 5min z1, 5min z5 rpe 10, 10min z1, 20min z4 rpe 10',
      '10min z1',
    ),
    'ftp-20',
  ],
  [
    'Ramp test',
    'Ride until you cannot hold the power. Your FTP is 75% of your best minute.',
    between('5min z1', `Ramp: until failure: ${RAMP}`, '10min z1'),
    'ftp-ramp',
  ],
];

export const SWIM: StarterText[] = [
  [
    'First 1,000',
    'Short repeats with plenty of rest.',
    between('4x50 z1 rest 20s', '6x100 free z2 rest 30s', '4x50 z1 rest 20s'),
  ],
  [
    'Technique',
    'Swim the drills slowly, then carry the feeling into the hundreds.',
    between(
      '300 z1',
      'Drills: 4x50 catch-up drill z1 rest 20s, 4x50 fingertip drag z1 rest 20s, 4x50 side kick z1 rest 20s\nMain: 4x100 free z2 rest 20s',
      '200 z1',
    ),
  ],
  [
    'CSS hundreds',
    'Every repeat at the same pace.',
    between('300 z1, 4x50 z3 rest 15s', '10x100 free @css rest 15s', '200 z1'),
  ],
  ['Steady 400s', 'Long and even.', between('300 z1', '4x400 free @css+6 rest 30s', '200 z1')],
  [
    'Pyramid',
    'Hold one pace on the way up and down.',
    between('200 z1', '50-100-150-200-150-100-50 free z3 rest 20s', '200 z1'),
  ],
  [
    'Sprint fifties',
    'Full speed, with enough rest to keep your stroke.',
    between('400 z1, 4x50 z3 rest 15s', '2x(6x(50 free z5, 40s rest), 100 easy)', '200 z1'),
  ],
  [
    'Kick and pull',
    'Legs, then arms, then both.',
    between('300 z1', '3 rounds: 100 kick z3 rest 20s, 200 pull z3 rest 20s, 100 free z4 rest 30s', '200 z1'),
  ],
  [
    'Four strokes',
    'In medley order. Swap butterfly for kick if you need to.',
    between(
      '300 z1',
      '4 rounds: 25 fly z4 rest 20s, 50 back z3 rest 15s, 50 breast z3 rest 15s, 100 free z3 rest 30s',
      '200 z1',
    ),
  ],
  [
    'CSS test',
    'Your CSS is half the difference between the two times: enter it under Zones.',
    between(
      '400 z1',
      'Build: 4x50 z3 rest 15s\n"400": for time: 400 z5 rest 5min\n"200": for time: 200 z5',
      '200 z1',
    ),
    'css',
  ],
];

export const TRIATHLON: StarterText[] = [
  [
    'First brick',
    'Expect heavy legs for the first minutes of the run.',
    'Brick: bike 40min z2, T2, run 10min z2',
  ],
  [
    'Classic brick',
    'Spin a lighter gear in the last minutes of the ride.',
    'Brick: bike 90min z2, T2, run 20min z3',
  ],
  [
    'Race-pace repeats',
    'Three short bricks at Olympic effort.',
    between(
      'bike 15min z1',
      'Bricks: 3 rounds: bike 12min @90% ftp, T2, run 1km z4, 3min rest',
      'run 5min z1',
    ),
  ],
  [
    'Swim to bike',
    'Practise T1 with a raised heart rate.',
    'Brick: swim 300m z1 warm-up, swim 4x200m z4 rest 20s, T1, bike 40min z3',
  ],
  [
    'Long-course brick',
    'Rehearse what you will eat and drink in the race.',
    'Brick: bike 30min z2, bike 2h @72-78% ftp, T2, run 30min z2',
  ],
  [
    'Super sprint',
    'All three sports in about an hour.',
    'Race: for time: swim 400m z4, T1, bike 10km z4, T2, run 2.5km z4',
    'tri-super-sprint',
  ],
  [
    'Sprint triathlon',
    'A rehearsal, or the race itself.',
    'Race: for time: swim 750m z4, T1, bike 20km z4, T2, run 5km z4',
    'tri-sprint',
  ],
  [
    'Olympic triathlon',
    'Ride so that you can run the second half faster.',
    'Race: for time: swim 1500m z3, T1, bike 40km z3, T2, run 10km z3',
    'tri-olympic',
  ],
  [
    'Half-distance triathlon',
    'For race day.',
    'Race: for time: swim 1900m z3, T1, bike 90km z3, T2, run 21.1km z3',
    'tri-half',
  ],
  [
    'Full-distance triathlon',
    'For race day.',
    'Race: for time: swim 3800m z2, T1, bike 180km z2, T2, run 42.195km z2',
    'tri-full',
  ],
];
