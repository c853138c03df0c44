import type { Equipment } from '../../exercises';
import type { Aim, Experience, Sport } from '../../records';
import type { Focus, Style } from '../brief';
import { WEEKDAY_WORDS } from './dates';
import { EXERCISE_NAMES } from './exercise-words';

/** What a word or phrase says. One can say several things: "brick" is a sport and a style. */
export interface Meaning {
  sport?: Sport;
  equipment?: Equipment[];
  /** The equipment is a guess at what a place has, which anything named replaces. */
  isPlace?: boolean;
  /** "Equipment" in general, which matters only when refused. */
  isAnyEquipment?: boolean;
  focus?: Focus;
  style?: Style;
  aim?: Aim;
  experience?: Experience;
  weekdays?: number[];
  /** Parts of the ids of the exercises meant. */
  movement?: string[];
  /** The exercise meant, when asked for by this word alone. */
  exerciseId?: string;
  /** The words themselves refuse what they name. */
  isRefusal?: boolean;
}

const movement = (words: string, stem: string, exerciseId: string): [string, Meaning] => [
  words,
  { movement: [stem], exerciseId },
];

const OVERHEAD = [
  'overhead',
  'shoulder-press',
  'kettlebell-press',
  'push-press',
  'thruster',
  'snatch',
  'pike',
];
const JUMPS = ['jump', 'burpee', 'under', 'high-knees'];

export const OTHER_SPORT =
  'tennis|golf|football|soccer|basketball|boxing|skiing|bouldering|pilates|hiking|dance|dancing|rugby|surfing|padel|volleyball|hockey|netball|squash|elliptical|stairmaster';

const EVERYDAY_WORDS: readonly [words: string, Meaning][] = [
  [
    '(?:full|commercial|proper|normal) gym|(?:at|in) (?:the|a|my) gym|all (?:the )?equipment',
    { equipment: [], isPlace: true },
  ],
  ['hotel gym', { equipment: ['dumbbell', 'bench'], isPlace: true }],
  ['(?:home|garage) gym', { equipment: ['barbell', 'dumbbell', 'bench', 'pull-up-bar'], isPlace: true }],
  [
    '(?:at )?home|hotel(?: room)?|travel+ing|travel|living room|in the park|on (?:holiday|vacation)',
    { equipment: ['bodyweight'], isPlace: true },
  ],
  ['body ?weight|calisthenics|bw', { equipment: ['bodyweight'] }],
  ['equipment|gear|kit', { isAnyEquipment: true }],
  ['free weights', { equipment: ['barbell', 'dumbbell', 'bench'] }],
  ['dumb ?bells?|dbs?', { equipment: ['dumbbell'] }],
  ['kettle ?bells?|kbs?', { equipment: ['kettlebell'] }],
  ['barbells?|(?:squat|power) rack', { equipment: ['barbell'] }],
  ['(?:resistance )?bands?', { equipment: ['band'] }],
  ['(?:pull|chin) ?up bar', { equipment: ['pull-up-bar'] }],
  [
    'rowing(?! machine)|(?<=;  ?|easy |steady )row',
    { sport: 'functional', style: 'row', equipment: ['erg'] },
  ],
  ['rowing machine|rower|ergs?|ski ?erg|(?:air|assault) bike', { equipment: ['erg'] }],
  ['cables?(?: machines?)?', { equipment: ['cable'] }],
  ['machines?', { equipment: ['machine'] }],
  ['(?:jump|skipping) rope', { equipment: ['jump-rope'] }],
  ['(?:med|medicine|slam) balls?', { equipment: ['ball'] }],
  ['sandbags?', { equipment: ['sandbag'] }],
  ['sleds?', { equipment: ['sled'] }],
  ['rings|trx', { equipment: ['rings'] }],
  ['(?:a|plyo) box(?! jump)', { equipment: ['box'] }],
  ['(?<=(?:a|no|and|with|without|the) )bench(?! ?press)', { equipment: ['bench'] }],

  movement('bench(?: ?press(?:ing)?)?|benching', 'bench-press', 'bench-press'),
  movement('front squats?', 'front-squat', 'front-squat'),
  movement('(?:back )?squat(?:s|ting)?', 'squat', 'back-squat'),
  movement('rdls?|romanian deadlifts?', 'romanian', 'romanian-deadlift'),
  movement('dead ?lift(?:s|ing)?', 'deadlift', 'deadlift'),
  [
    'overhead(?: press(?:es|ing)?| work)?|ohp|(?:shoulder|military) press',
    { movement: OVERHEAD, exerciseId: 'overhead-press' },
  ],
  movement('pull ?ups?', 'pull-up', 'pull-up'),
  movement('chin ?ups?', 'chin-up', 'chin-up'),
  movement('(?:push|press) ?ups?', 'push-up', 'push-up'),
  movement('hip thrusts?', 'hip-thrust', 'hip-thrust'),
  movement('leg press', 'leg-press', 'leg-press'),
  movement('wall ?balls?', 'wall-ball', 'wall-ball'),
  movement('box jumps?', 'box-jump', 'box-jump'),
  movement('lunges?', 'lunge', 'reverse-lunge'),
  movement('burpees?', 'burpee', 'burpee'),
  movement('planks?', 'plank', 'plank'),
  movement('dips', 'dip', 'dip'),
  movement('rows', '-row', 'barbell-row'),
  movement('curls?', 'curl', 'dumbbell-curl'),
  movement('swings', 'swing', 'kettlebell-swing'),
  movement('thrusters?', 'thruster', 'thruster'),
  movement('snatch(?:es)?', 'snatch', 'power-snatch'),
  movement('cleans?', 'clean', 'power-clean'),
  movement('jerks?', 'jerk', 'push-jerk'),
  movement('crunch(?:es)?', 'crunch', 'crunch'),
  movement('fl(?:ye?s|ies)', 'fly', 'dumbbell-fly'),
  movement('pull ?downs?', 'pulldown', 'lat-pulldown'),
  movement('push ?downs?', 'pushdown', 'triceps-pushdown'),
  movement('shrugs?', 'shrug', 'dumbbell-shrug'),
  movement('carries', 'carry', 'farmers-carry'),
  movement('dubs|dus', 'double-under', 'double-under'),
  movement('hspus?|handstands?(?! (?:push|walk|hold))', 'handstand', 'handstand-push-up'),
  movement('t2b|ttb', 'toes-to-bar', 'toes-to-bar'),
  movement('muscle ?ups?', 'muscle-up', 'bar-muscle-up'),
  movement('pistols', 'pistol', 'pistol-squat'),
  ['(?:olympic|oly) lift(?:s|ing)?', { movement: ['snatch', 'clean', 'jerk'], exerciseId: 'power-clean' }],
  [
    'knee friendly|easy on (?:the|my) knees',
    { movement: ['lunge', 'jump', 'burpee', 'split-squat', 'step-up', 'leg-extension'], isRefusal: true },
  ],
  [
    'shoulder friendly|easy on (?:the|my) shoulders?',
    { movement: [...OVERHEAD, 'dip', 'fly', 'crossover', 'upright', 'pull-up'], isRefusal: true },
  ],
  [
    '(?:lower )?back friendly|easy on (?:the|my) (?:lower )?back',
    { movement: ['deadlift', 'back-squat', 'barbell-row', 'bent-over', 'swing', 'sit-up'], isRefusal: true },
  ],
  ['jumping|jumps|impact|plyo(?:metric)?s?', { movement: JUMPS }],
  ['quiet|apartment', { movement: JUMPS, isRefusal: true }],

  ['push(?:,|/| )+pull(?:,|/| |and)+legs?|ppl|upper(?:/| )lower|split', { sport: 'gym' }],
  ['(?:full|whole|total) ?body', { focus: 'full' }],
  ['upper(?: ?body)?', { focus: 'upper' }],
  ['lower back', { focus: 'core' }],
  ['lower(?: ?body)?(?! (?:the|it|volume|intensity))|legs?|quads?|hamstrings?|calves', { focus: 'lower' }],
  ['push(?! (?:me|it|myself))', { focus: 'push' }],
  ['pull(?! buoy)', { focus: 'pull' }],
  ['chest|pecs?', { focus: 'chest' }],
  [
    '(?<!(?:get|getting|come|coming|go|going|ease|easing|cut|im|am|it|dial|scale) )back(?! (?:in|into|to|from|off|after|on)\\b)|lats',
    { focus: 'back' },
  ],
  ['shoulders?|delts?', { focus: 'shoulders' }],
  ['arms?|biceps?|triceps?|bis|tris', { focus: 'arms' }],
  ['glutes?|butt|booty', { focus: 'glutes' }],
  ['core|abs?|abdominals?|6 pack', { focus: 'core' }],
  [
    'mobility|stretch(?:es|ing)?|flexibility|yoga|loosen up|(?<!(?:more|extra|another|add a|a|as|2) )rest day|(?<=need a )rest day|warm ?up|cool ?down|doms',
    { focus: 'mobility' },
  ],

  ['walk(?:s|ing)?', { sport: 'functional', style: 'walk' }],
  ['bricks?', { sport: 'triathlon', style: 'brick' }],
  ['amraps?', { style: 'amrap' }],
  ['emoms?', { style: 'emom' }],
  ['for time|chipper', { style: 'forTime' }],
  ['tabata', { style: 'tabata' }],
  ['sim(?:ulation)?', { style: 'simulation' }],
  ['stations?', { style: 'stations' }],
  ['ftp test', { sport: 'bike', style: 'test' }],
  ['css test', { sport: 'swim', style: 'test' }],
  ['(?:threshold|fitness) test|time trial', { style: 'test' }],
  ['sweet ?spot', { sport: 'bike', style: 'tempo' }],
  ['tempo|steady|z3', { style: 'tempo' }],
  ['ftp', { sport: 'bike', style: 'threshold' }],
  ['css', { sport: 'swim', style: 'threshold' }],
  ['threshold|z4', { style: 'threshold' }],
  ['hills?|hilly|climbing', { style: 'hills' }],
  ['track|fartlek', { sport: 'run', style: 'intervals' }],
  ['intervals?|speed(?: ?work)?|vo2(?: ?max)?|sprints?|repeats|z5', { style: 'intervals' }],
  ['strides', { sport: 'run', style: 'technique' }],
  ['technique|drills?', { style: 'technique' }],
  ['recovery|shake ?out|z1', { style: 'recovery' }],
  [
    'easy(?! on the (?!bike|turbo|treadmill|rower|erg|track))|z2|aerobic|conversational|gentle|light|slow|relaxed|chill',
    { style: 'easy' },
  ],
  ['(?<!(?:too|how|as|so) )long', { style: 'long' }],

  ['triathlons?|triathlete|tri', { sport: 'triathlon' }],
  ['hyrox', { sport: 'hyrox' }],
  ['cross ?fit|wods?|metcons?', { sport: 'crossfit' }],
  ['functional|circuits?|hiit|boot ?camp|conditioning', { sport: 'functional' }],
  ['run(?:s|ning|ner)?|jog(?:s|ging)?|treadmill', { sport: 'run' }],
  [
    'bik(?:e|es|ing)|cycl(?:e|ing|ist)|rid(?:e|es|ing)|spin(?:ning)?|turbo|zwift|peloton|(?:indoor|on the) trainer',
    { sport: 'bike' },
  ],
  ['swim(?:s|ming|mer)?|pool|freestyle|open water|laps', { sport: 'swim' }],
  [
    'hypertrophy|body ?building|muscles?|bulk(?:ing)?|get big(?:ger)?|mass|pump|tone|toning',
    { aim: 'muscle' },
  ],
  ['power ?lifting|stronger|get strong|heavy|5 ?x ?5|5/?3/?1', { aim: 'strength' }],
  ['gym', { sport: 'gym', isAnyEquipment: true }],
  ['weights', { sport: 'gym', isAnyEquipment: true }],
  ['strength|lift(?:s|ing)?|weight ?(?:training|lifting)|resistance', { sport: 'gym' }],
  [
    '(?:lose|losing|burn|drop) (?:some |belly )?(?:weight|fat|\\d+ ?(?:kg|lbs?|pounds|kilos))|(?:weight|fat) loss|slim(?:ming)?',
    { aim: 'weightLoss' },
  ],
  ['cardio|endurance|stamina|get faster', { aim: 'endurance' }],
  [
    'get(?:ting)? (?:fit(?:ter)?|(?:back )?in(?:to)? shape)|healthy?|general fitness|stay (?:fit|active)',
    { aim: 'health' },
  ],
  [
    'beginners?|novice|newbie|(?<=im )new|new to|just starting|out of shape|unfit|havent (?:exercised|trained|worked out)',
    { experience: 'beginner' },
  ],
  ['intermediate', { experience: 'intermediate' }],
  ['advanced|experienced|elite', { experience: 'advanced' }],

  ['weekends?', { weekdays: [6, 0] }],
  ['weekdays|mon(?:day)? (?:to|through) fri(?:day)?', { weekdays: [1, 2, 3, 4, 5] }],
  ['mwf', { weekdays: [1, 3, 5] }],
  ...WEEKDAY_WORDS.map((words, day): [string, Meaning] => [words, { weekdays: [day] }]),
];

const IS_EVERYDAY = new RegExp(`^(?:${EVERYDAY_WORDS.map(([words]) => words).join('|')})s?$`);

/** Where two entries match at one place, the earlier wins. */
export const VOCABULARY: readonly [words: string, Meaning][] = [
  ...EXERCISE_NAMES.filter(({ name }) => !IS_EVERYDAY.test(name)).map(({ pattern, stem, exerciseId }) =>
    movement(pattern, stem, exerciseId),
  ),
  ...EVERYDAY_WORDS,
];
