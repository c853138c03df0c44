import { findExercise } from '../../exercises';
import { workSetsOf } from '../../progression';
import type { Focus } from '../brief';
import { inTurn } from '../numbers';
import type { Setting } from './recipe';

/** The exercises that can fill each place in a strength workout, best first and ending in what needs nothing. */
const MOVEMENTS = {
  squat: 'back-squat front-squat goblet-squat dumbbell-squat leg-press hack-squat air-squat wall-sit',
  secondSquat: 'leg-press front-squat dumbbell-squat goblet-squat hack-squat wall-sit air-squat',
  deadlift:
    'deadlift sumo-deadlift trap-bar-deadlift dumbbell-romanian-deadlift kettlebell-deadlift cable-pull-through back-extension single-leg-glute-bridge glute-bridge',
  hinge:
    'romanian-deadlift dumbbell-romanian-deadlift kettlebell-swing single-leg-romanian-deadlift cable-pull-through back-extension single-leg-glute-bridge glute-bridge',
  lunge:
    'bulgarian-split-squat dumbbell-split-squat dumbbell-lunge dumbbell-step-up barbell-lunge reverse-lunge lateral-lunge step-up',
  bridge:
    'hip-thrust cable-pull-through single-leg-romanian-deadlift kettlebell-swing glute-bridge donkey-kick',
  hamstrings:
    'lying-leg-curl seated-leg-curl single-leg-romanian-deadlift single-leg-glute-bridge glute-bridge',
  quads: 'leg-extension wall-sit',
  hips: 'hip-abduction cable-kickback lateral-band-walk lateral-lunge donkey-kick',
  calves: 'standing-calf-raise seated-calf-raise single-leg-calf-raise calf-raise',
  press:
    'bench-press dumbbell-bench-press machine-chest-press dumbbell-floor-press floor-press push-up knee-push-up',
  secondPress:
    'incline-dumbbell-press incline-bench-press machine-chest-press dip push-up hand-release-push-up incline-push-up knee-push-up',
  fly: 'cable-crossover dumbbell-fly pec-deck decline-push-up hand-release-push-up',
  overhead:
    'overhead-press dumbbell-shoulder-press machine-shoulder-press arnold-press kettlebell-press pike-push-up',
  sideDelts: 'lateral-raise cable-lateral-raise upright-row kettlebell-halo',
  rearDelts: 'face-pull rear-delt-fly reverse-pec-deck band-pull-apart superman',
  row: 'barbell-row dumbbell-row seated-cable-row bent-over-dumbbell-row machine-row kettlebell-row ring-row inverted-row band-pull-apart superman',
  secondRow:
    'seated-cable-row chest-supported-row machine-row renegade-row pendlay-row inverted-row bird-dog',
  pullDown:
    'pull-up lat-pulldown chin-up assisted-pull-up dumbbell-pullover bent-over-dumbbell-row kettlebell-row barbell-row renegade-row inverted-row superman',
  traps: 'dumbbell-shrug barbell-shrug farmers-carry',
  biceps: 'dumbbell-curl barbell-curl cable-curl chin-up',
  secondBiceps: 'hammer-curl incline-curl cable-curl preacher-curl',
  triceps: 'triceps-pushdown overhead-triceps-extension skull-crusher bench-dip diamond-push-up',
  secondTriceps: 'cable-overhead-extension skull-crusher triceps-kickback dip diamond-push-up knee-push-up',
  brace: 'plank dead-bug hollow-hold ab-wheel-rollout',
  sideBrace: 'pallof-press suitcase-carry side-plank bird-dog',
  curlUp: 'hanging-knee-raise cable-crunch reverse-crunch lying-leg-raise crunch',
  stability: 'dead-bug bird-dog',
  twist: 'cable-woodchop russian-twist bicycle-crunch',
};
type Movement = keyof typeof MOVEMENTS;

/** In order of importance, so that a short workout keeps the start. Workouts of one focus take its lists in turn. */
const ORDERS: Record<Exclude<Focus, 'mobility'>, Movement[][]> = {
  full: [
    ['squat', 'press', 'row', 'hinge', 'brace', 'sideDelts', 'biceps', 'calves'],
    ['deadlift', 'overhead', 'pullDown', 'lunge', 'sideBrace', 'secondPress', 'rearDelts', 'triceps'],
    [
      'secondSquat',
      'secondPress',
      'secondRow',
      'bridge',
      'curlUp',
      'hamstrings',
      'sideDelts',
      'secondBiceps',
    ],
  ],
  upper: [
    ['press', 'row', 'overhead', 'pullDown', 'biceps', 'triceps', 'sideDelts', 'rearDelts', 'brace'],
    [
      'overhead',
      'pullDown',
      'secondPress',
      'secondRow',
      'sideDelts',
      'secondTriceps',
      'secondBiceps',
      'rearDelts',
      'sideBrace',
    ],
  ],
  lower: [
    ['squat', 'hinge', 'lunge', 'hamstrings', 'calves', 'brace', 'quads', 'hips'],
    ['deadlift', 'secondSquat', 'bridge', 'lunge', 'calves', 'sideBrace', 'quads', 'hamstrings'],
  ],
  push: [
    ['press', 'overhead', 'secondPress', 'sideDelts', 'triceps', 'fly', 'secondTriceps', 'brace'],
    ['overhead', 'secondPress', 'fly', 'sideDelts', 'secondTriceps', 'triceps', 'brace'],
  ],
  pull: [
    ['pullDown', 'row', 'rearDelts', 'biceps', 'secondRow', 'secondBiceps', 'traps', 'curlUp'],
    ['row', 'pullDown', 'secondRow', 'rearDelts', 'secondBiceps', 'traps', 'sideBrace'],
  ],
  chest: [['press', 'secondPress', 'fly', 'triceps', 'secondTriceps', 'rearDelts']],
  back: [['pullDown', 'row', 'secondRow', 'rearDelts', 'traps', 'biceps', 'stability']],
  shoulders: [['overhead', 'sideDelts', 'rearDelts', 'traps', 'secondPress', 'sideBrace']],
  arms: [['biceps', 'triceps', 'secondBiceps', 'secondTriceps', 'sideDelts', 'rearDelts']],
  glutes: [['bridge', 'hinge', 'lunge', 'hips', 'secondSquat', 'hamstrings', 'sideBrace']],
  core: [['brace', 'curlUp', 'sideBrace', 'stability', 'twist', 'bridge']],
};

const LEGS: Movement[] = [
  'squat',
  'secondSquat',
  'deadlift',
  'hinge',
  'lunge',
  'bridge',
  'hamstrings',
  'quads',
  'hips',
  'calves',
];
const CHEST: Movement[] = ['press', 'secondPress', 'fly'];
const BACK: Movement[] = ['row', 'secondRow', 'pullDown', 'traps'];
const SHOULDERS: Movement[] = ['overhead', 'sideDelts', 'rearDelts'];
const ARMS: Movement[] = ['biceps', 'secondBiceps', 'triceps', 'secondTriceps'];

/** What "no legs" and the like leave out. */
const WORKED_BY: Partial<Record<Focus, Movement[]>> = {
  lower: LEGS,
  glutes: ['bridge', 'hinge', 'hips'],
  upper: [...CHEST, ...BACK, ...SHOULDERS, ...ARMS],
  push: [...CHEST, 'overhead', 'triceps', 'secondTriceps'],
  pull: [...BACK, 'biceps', 'secondBiceps'],
  chest: CHEST,
  back: BACK,
  shoulders: SHOULDERS,
  arms: ARMS,
  core: ['brace', 'sideBrace', 'curlUp', 'stability', 'twist'],
};

/** Left for later unless asked for or already in the log. */
const NOT_FOR_BEGINNERS =
  /^(?:back-squat|front-squat|deadlift|sumo-deadlift|barbell-row|pendlay-row|barbell-lunge|bench-press|overhead-press|pull-up|chin-up|dip|push-up|pike-push-up|diamond-push-up|decline-push-up|hand-release-push-up|bulgarian-split-squat|hanging-knee-raise|single-leg-.*|ab-wheel-rollout|hollow-hold)$/;
const BARBELL_BASICS = /^(?:back-squat|deadlift|bench-press|overhead-press|barbell-row)$/;

const isLoaded = (id: string): boolean => findExercise(id)?.measure?.startsWith('load') === true;

function choose(movement: Movement, taken: string[], setting: Setting): string | undefined {
  const usable = MOVEMENTS[movement].split(' ').filter((id) => setting.canUse(id) && !taken.includes(id));
  const lastDoneMs = (id: string): number =>
    setting.visits.get(id)?.find((visit) => workSetsOf(visit).length > 0)?.startMs ?? 0;
  const [familiar] = usable.filter(lastDoneMs).sort((a, b) => lastDoneMs(b) - lastDoneMs(a));
  if (familiar && setting.variant === 0) return familiar;

  const isTooEarly = (id: string): boolean =>
    setting.level === 'beginner' &&
    NOT_FOR_BEGINNERS.test(id) &&
    !(setting.aim === 'strength' && BARBELL_BASICS.test(id));
  // Someone with only a barbell is better served by it than by the floor.
  const hasGentleLoad = usable.some((id) => isLoaded(id) && !isTooEarly(id));
  const suitable = usable.filter((id) => !isTooEarly(id) || (isLoaded(id) && !hasGentleLoad));
  const options = suitable
    .slice(0, 3)
    .filter((id, index, best) => index === 0 || isLoaded(id) || !best.some(isLoaded));
  return options.length > 0 ? inTurn(options, setting.variant) : undefined;
}

/** An exercise that was asked for, or its nearest kin where the equipment rules it out. */
function orKin(id: string, setting: Setting): string | undefined {
  if (setting.canUse(id)) return id;
  const movement = (Object.keys(MOVEMENTS) as Movement[]).find((name) =>
    MOVEMENTS[name].split(' ').includes(id),
  );
  return movement && choose(movement, [], setting);
}

export function chooseExercises(
  focus: Exclude<Focus, 'mobility'>[],
  turn: number,
  setting: Setting,
): string[] {
  const lists = focus.map((name) => inTurn(ORDERS[name], turn));
  const leadCount = focus.length > 1 ? 3 : Infinity;
  const order = [...new Set([...lists.flatMap((list) => list.slice(0, leadCount)), ...lists.flat()])];
  const isRefused = (movement: Movement): boolean =>
    setting.brief.avoidFocus?.some((name) => WORKED_BY[name]?.includes(movement)) === true;
  const fills = (movement: Movement, id: string): boolean => MOVEMENTS[movement].split(' ').includes(id);

  const asked = (setting.brief.include ?? []).flatMap((id) => orKin(id, setting) ?? []);
  // Across a week, a lift that was asked for goes on the days that train its movement.
  const isSingle = setting.brief.scope === 'workout';
  const hasPlace = (id: string): boolean =>
    (Object.keys(MOVEMENTS) as Movement[]).some((movement) => fills(movement, id));
  const chosen = [
    ...new Set(
      asked.filter((id) => isSingle || !hasPlace(id) || order.some((movement) => fills(movement, id))),
    ),
  ];
  const answered = new Set(chosen.map((id) => order.find((movement) => fills(movement, id))));
  for (const movement of order) {
    const id = answered.has(movement) || isRefused(movement) ? undefined : choose(movement, chosen, setting);
    if (id) chosen.push(id);
  }
  // Wishes can rule each other out, as in "leg day, no legs".
  return chosen.length > 0 ? chosen : ['dead-bug', 'bird-dog'];
}
