import type { StarterText } from './starter-text';

export const GYM: StarterText[] = [
  [
    'Full body A',
    'Three lifts and a hold. Add a little weight when every set feels solid.',
    `Back squat 3x5 rir 2 rest 3min
    Bench press 3x5 rir 2 rest 3min
    Barbell row 3x8 rir 2 rest 2min
    Plank 3x45s rest 1min`,
  ],
  [
    'Full body B',
    'Alternate with Full body A, three days a week.',
    `Deadlift 3x5 rir 2 rest 3min
    Overhead press 3x5 rir 2 rest 3min
    Lat pulldown 3x8-12 rir 2 rest 90s
    Dumbbell lunge 2x10 rir 2 rest 90s`,
  ],
  [
    'Push',
    'Chest, shoulders and triceps. Raise the load once you reach the top of a range.',
    `Bench press 4x6-8 rir 2 rest 3min
    Incline dumbbell press 3x8-12 rir 2 rest 2min
    Seated dumbbell press 3x8-12 rir 2 rest 2min

    Finisher: superset: Lateral raise 3x12-15 rest 0s, Triceps pushdown 3x10-15 rest 1min`,
  ],
  [
    'Pull',
    'Back and biceps.',
    `Pull-up 4x5-10 rir 1 rest 150s
    Barbell row 3x8-10 rir 2 rest 2min
    Seated cable row 3x10-12 rir 2 rest 90s

    Finisher: superset: Face pull 3x12-15 rest 0s, Hammer curl 3x10-12 rest 1min`,
  ],
  [
    'Legs',
    'One heavy squat, then volume for the whole leg.',
    `Back squat 4x6-8 rir 2 rest 3min
    Romanian deadlift 3x8-10 rir 2 rest 150s
    Leg press 3x10-15 rir 2 rest 2min
    Lying leg curl 3x10-15 rir 1 rest 90s
    Standing calf raise 3x12-15 rest 1min`,
  ],
  [
    'Upper body supersets',
    'A push and a pull take turns, so it fits in half an hour.',
    `A: superset: Dumbbell bench press 4x8-12 rest 30s, Chest-supported row 4x8-12 rest 90s
    B: superset: Dumbbell shoulder press 3x8-12 rest 30s, Lat pulldown 3x8-12 rest 90s
    C: superset: Dumbbell curl 3x10-15 rest 0s, Dip 3x8-12 rest 1min`,
  ],
  [
    'Strength for runners',
    'Heavy enough to matter, short enough to run the next day.',
    `Trap-bar deadlift 3x5 rir 3 rest 150s
    Bulgarian split squat 3x6-8 rir 3 rest 2min
    Single-leg calf raise 3x12 rest 1min
    Side plank 2x30s rest 30s`,
  ],
  [
    'Squat, fives week',
    'Percentages of your training max. The last main set is as many clean reps as you can do.',
    `Warm-up: Back squat 5 @40% tm rest 1min, 5 @50% tm rest 1min, 3 @60% tm rest 1min
    Main: Back squat 5 @65% tm rest 3min, 5 @75% tm rest 3min, 5+ @85% tm rest 3min
    Volume: Back squat 5x10 @50% tm rest 90s`,
  ],
  [
    'Strength test',
    'Work up to one hard set of 3 to 5 on each lift. Your estimated maxes follow from it.',
    `Squat: Back squat 8 warm-up rest 90s, 5 warm-up rest 2min, 3 warm-up rest 3min, 3-5 rir 0 rest 5min
    Bench: Bench press 8 warm-up rest 90s, 5 warm-up rest 2min, 3 warm-up rest 3min, 3-5 rir 0 rest 5min
    Deadlift: Deadlift 5 warm-up rest 2min, 3 warm-up rest 3min, 3-5 rir 1`,
    'strength-test',
  ],
];

export const CROSSFIT: StarterText[] = [
  [
    'Fran',
    'A sprint. Choose a load that you can lift 21 times in a row when fresh.',
    'Fran: 21-15-9 for time, cap 10min: thrusters 95/65lb, pull-ups',
    'fran',
  ],
  [
    'Cindy',
    'Hold a pace that you could repeat in the last five minutes.',
    'Cindy: AMRAP 20: 5 pull-ups, 10 push-ups, 15 air squats',
    'cindy',
  ],
  [
    'Helen',
    'Run at a pace that lets you go straight to the kettlebell.',
    'Helen: 3 rounds for time: 400m run z4, 21 American kettlebell swings 53/35lb, 12 pull-ups',
    'helen',
  ],
  [
    'Grace',
    'Quick singles are often faster than big sets.',
    'Grace: for time, cap 10min: 30 clean and jerks 135/95lb',
    'grace',
  ],
  [
    'Diane',
    'Keep the back flat on the last deadlifts.',
    'Diane: 21-15-9 for time, cap 12min: deadlifts 225/155lb, handstand push-ups',
    'diane',
  ],
  [
    'Annie',
    'Relax the shoulders on the rope.',
    'Annie: 50-40-30-20-10 for time: double-unders, sit-ups',
    'annie',
  ],
  [
    'Jackie',
    'Leave something on the rower for the thrusters.',
    'Jackie: for time: 1000m row, 50 thrusters 45/35lb, 30 pull-ups',
    'jackie',
  ],
  [
    'DT',
    'Rest before the last rep of each lift, so that it leads into the next.',
    'DT: 5 rounds for time: 12 deadlifts 155/105lb, 9 hang power cleans 155/105lb, 6 push jerks 155/105lb',
    'dt',
  ],
  [
    'Chelsea',
    'Stop when a round no longer fits in its minute.',
    'Chelsea: EMOM 30 for reps: 5 pull-ups, 10 push-ups, 15 air squats',
    'chelsea',
  ],
  [
    'Murph',
    'Halve it if you have not done this much volume lately.',
    `Run: for time "9/6 kg (20/14 lb) vest": run 1mi z4
    Rounds: 20 rounds, same clock: 5 pull-ups, 10 push-ups, 15 air squats
    Run: same clock: run 1mi z4`,
    'murph',
  ],
];

export const FUNCTIONAL: StarterText[] = [
  [
    'Bodyweight circuit',
    'No equipment, and a good first workout.',
    'Circuit: 4 rounds: 15 air squats, 10 push-ups, 20 reverse lunges, 30s plank, 1min rest',
  ],
  ['Tabata squats', 'Your score is the lowest of the eight rounds.', 'Tabata air squats', 'tabata-squats'],
  [
    'Swings and get-ups',
    'Ten swings every 30 seconds, then a get-up a minute. Change hands each set.',
    `Swings: One-arm kettlebell swing 10x10 24/16kg every 30s, then 1min rest
    Get-ups: Turkish get-up 10x1 16/12kg every 1min`,
  ],
  [
    'Swing and burpee EMOM',
    'Whatever is left of each minute is your rest.',
    'EMOM 20: 15 kettlebell swings 24/16kg / 10 burpees',
  ],
  [
    'Death by burpees',
    'One more each minute, until you cannot finish in time.',
    'Ladder: death by burpees',
    'death-by-burpees',
  ],
  [
    'Double kettlebell complex',
    'Two cleans, a press and three squats without putting the bells down.',
    'Complex: 10 rounds every 90s: 2 double kettlebell cleans, 1 double kettlebell press, 3 double kettlebell front squats',
  ],
  [
    'Carries and trunk',
    'Walk tall and breathe behind the brace.',
    'Circuit: 4 rounds: 40m farmers carry 24/16kg, 20m suitcase carry 24/16kg, 10 dead bugs, 20s side plank, 1min rest',
  ],
  [
    'Dumbbell AMRAP',
    'One pair of dumbbells, steady for 15 minutes.',
    'AMRAP 15: 8 dumbbell thrusters, 8 renegade rows, 12 dumbbell lunges',
  ],
  [
    'Mobility',
    'For a rest day, or after a long run.',
    `Flow: 2 rounds: 10 {Cat-cow} rpe 2, 5 {World's greatest stretch} rpe 2, 45s hip flexor stretch rpe 2, 45s hamstring stretch rpe 2, 45s pigeon stretch rpe 2`,
  ],
];

const RACE_STATIONS = (run: string, half: boolean): string =>
  [
    `${half ? 500 : 1000}m SkiErg`,
    `${half ? 25 : 50}m sled push race weight`,
    `${half ? 25 : 50}m sled pull race weight`,
    `${half ? 40 : 80}m burpee broad jumps`,
    `${half ? 500 : 1000}m row`,
    `${half ? 100 : 200}m farmers carry race weight`,
    `${half ? 50 : 100}m sandbag lunges race weight`,
    `${half ? 50 : 100} wall balls race weight`,
  ]
    .map((station) => `run ${run} z4, ${station}`)
    .join(', ');

export const HYROX: StarterText[] = [
  [
    'Full simulation',
    'The whole race at your division’s loads. Leave at least three weeks before race day.',
    `Race: for time: ${RACE_STATIONS('1km', false)}`,
    'hyrox-full',
  ],
  [
    'Half simulation',
    'Every run and station halved, at race loads.',
    `Race: for time: ${RACE_STATIONS('500m', true)}`,
    'hyrox-half',
  ],
  [
    'Physical Fitness Test',
    'The usual way to choose a division.',
    'Test: for time: run 1km z4, 50 burpee broad jumps, 100 lunges, 1000m row, 30 hand-release push-ups, 100 wall balls 6/4kg',
    'hyrox-pft',
  ],
  [
    'Station EMOM 30',
    'Race movements at a pace that you can repeat.',
    'EMOM 30: 12 cal SkiErg / 10 burpee broad jumps / 12 cal row / 15 wall balls race weight / rest',
  ],
  [
    'Running after sleds',
    'Find your run pace in the first 200 m after each sled.',
    `Warm-up: run 10min z1
    Main: 3 rounds: 25m sled push race weight, run 600m z4, 25m sled pull race weight, run 600m z4, 2min rest
    Cool-down: run 5min z1`,
  ],
  [
    'The last three stations',
    'Practise the end of the race on tired legs.',
    `Warm-up: run 10min z1
    Main: for time: run 1km z4, 200m farmers carry race weight, run 1km z4, 100m sandbag lunges race weight, run 1km z4, 100 wall balls race weight`,
  ],
  [
    'Erg intervals',
    'Hold the split that you plan to race at.',
    `Warm-up: 5min row
    Main: 4 rounds: 750m SkiErg rpe 7, 1min rest, 750m row rpe 7, 1min rest`,
  ],
  [
    'Race-pace kilometres',
    'Half of the race is running. Keep all six even.',
    `Warm-up: run 10min z1
    Main: 6 rounds: run 1km z4, 15 wall balls race weight, 1min rest
    Cool-down: run 5min z1`,
  ],
];
