import { SPORTS, type Sport, type Step, type StepRole } from '../records';
import { NEXT_STEP } from './amount-phrases';
import { hasAmount, isSwimming, state, type StepReading } from './draft';
import { END, phrase, QUOTE, quoteAt, type Phrase } from './lexicon';

const r = String.raw;
export const WARM_UP = r`warm[ -]?up|wu|w\.u\.?`;
export const COOL_DOWN = r`(?:cool|warm|swim)[ -]?down|cd|wd`;

/** What these mean in a pool, and nowhere else. */
const STROKES: Record<string, string> = {
  back: 'backstroke',
  bk: 'backstroke',
  fly: 'butterfly',
  fl: 'butterfly',
  fr: 'freestyle',
  fs: 'freestyle',
  br: 'breaststroke',
};

export const BETWEEN = new RegExp(
  r`(?:\bin[ -]?)?(?:between|btw|b/w|after each)(?: (?:each|all))?(?: (rounds?|blocks?)| (sets?)| (?:reps?|repeats?|intervals?|efforts?))?${END}`,
  'i',
);

type Read = Phrase<StepReading>[1];
const word = (words: string, read: Read): Phrase<StepReading> => phrase(`(${words})${END}`, read);
const role = (words: string, name: StepRole): Phrase<StepReading> =>
  word(words, ({ draft }) => state(draft, 'role', name));
const sport = (words: string, name: Sport): Phrase<StepReading> =>
  word(words, ({ draft }) => (draft.sportWord ??= name) === name);
const zone = (words: string, number: number): Phrase<StepReading> =>
  word(words, ({ draft }) => (draft.implied.zone = number));
/** A word that says more than its zone is kept as the step's note. */
const noted = (words: string, number?: number): Phrase<StepReading> =>
  word(words, ({ draft }, text) => {
    draft.notes.push(text);
    if (number) draft.implied.zone = number;
  });

/** Words with numbers in them, which are tried before any amount. */
export const NAMED_EFFORT_PHRASES: readonly Phrase<StepReading>[] = [
  phrase(`(${QUOTE})`, ({ draft, context }, mark) => draft.notes.push(quoteAt(mark, context))),
  noted(r`(?:[35] ?km?|mile|1500 ?m?|800 ?m?) (?:race )?(?:pace|effort)`, 5),
  noted(r`10 ?km? (?:race )?(?:pace|effort)`, 4),
  noted(r`70\.3 (?:pace|effort|power)`, 3),
  noted(r`desc(?:end(?:ing)?)?\.?(?: \d ?(?:-|to) ?\d+)?`, 3),
  noted(
    r`tempo [\dx]{4}|tempo \d(?:-[\dx]){2,3}|breath(?:e|ing) (?:every )?\d(?:[-/]\d)*|\d+ ?% (?:incline|grade|gradient)`,
  ),
  noted(r`(?:hr|heart rate) ?(?:under|below|<) ?\d{3}(?: ?bpm)?`),
  phrase(r`@ ?([1-5][0-3][01x][0-2])(?= ?$| rest)`, ({ draft }, tempo) => draft.notes.push(`tempo ${tempo}`)),
  phrase(r`(?:ramp )?from(?= \d+%? to \d)`, ({ draft }) => draft.notes.push('ramp')),
  zone('vo2 ?(?:max)?', 5),
  phrase(r`(t[12])(?![\da-z])`, ({ draft }, name) => {
    state(draft, 'role', 'transition');
    draft.notes.push(name.toUpperCase());
  }),
  phrase(r`(\d+) ?rm${END}`, ({ draft }, reps) => {
    state(draft, 'reps', Number(reps));
    draft.notes.push(`${reps}RM`);
  }),
];

export const WORD_PHRASES: readonly Phrase<StepReading>[] = [
  phrase(`as (exercise|interval|rest)${END}`, ({ draft }, kind) =>
    state(draft, 'kind', kind.toLowerCase() as Step['kind']),
  ),
  phrase(`counts as (${SPORTS.join('|')})${END}`, ({ draft }, name) =>
    state(draft, 'sport', name.toLowerCase() as Sport),
  ),
  role(WARM_UP, 'warmup'),
  role(COOL_DOWN, 'cooldown'),
  role('(?:active )?(?:recover(?:y|ies)?|rec|recov)', 'recovery'),
  role('transition|roxzone', 'transition'),
  role('drop(?:[ -]?sets?)?', 'drop'),
  word('work(?:ing)?(?: sets?)?', ({ draft }) => (draft.flags.work = true)),
  word('(?:jog|walk) (?:back(?: down)?|down)', ({ draft }, text) => {
    draft.implied = { zone: 1, role: 'recovery' };
    draft.flags.wayBack = true;
    draft.notes.push(text);
  }),
  word('jog(?:ging|s)?|jg|float|walk(?:ing)?', ({ draft }, text) => {
    draft.implied = { zone: /^f/i.test(text) ? 2 : 1, role: 'recovery' };
    if (!/^j/i.test(text)) draft.notes.push(text);
    if (draft.words.length > 0) draft.words.push(text);
  }),
  phrase(BETWEEN.source, ({ draft }, rounds, sets) => {
    draft.flags.between = true;
    if (rounds) draft.flags.betweenRounds = true;
    if (sets) draft.flags.betweenSets = true;
  }),
  word('rest(?: as needed)?|off(?! the bike)', ({ draft }) => (draft.flags.rest = true)),
  word(Object.keys(STROKES).join('|'), (reading, name) => {
    if (!isSwimming(reading)) return /^back/i.test(name) && reading.draft.implied.role !== undefined;
    return state(reading.draft, 'exerciseId', STROKES[name.toLowerCase()]);
  }),
  phrase(r`(?:and|&) (?=(\d)?)`, ({ draft }, digit) => {
    if (draft.exercise ?? draft.words[0] ?? (digit && hasAmount(draft))) throw NEXT_STEP;
  }),
  sport('runs?|running', 'run'),
  sport('bike|ride|riding|cycle|cycling', 'bike'),
  sport('swim|swimming', 'swim'),
  zone('very easy', 1),
  word(
    'easy(?: spin(?:ning)?)?|ez|slow|spin(?:ning)?|gentle|relaxed|conversational',
    ({ draft }) => (draft.flags.easy = true),
  ),
  zone('endurance|aerobic|base', 2),
  zone('tempo|steady|moderate|mod', 3),
  zone('threshold|lt|hard|strong', 4),
  zone('fast', 5),
  noted('(?:interval|repetition) pace', 5),
  noted('half[ -]?marathon (?:pace|effort)|hmp|hm (?:pace|effort)|race (?:pace|effort)', 4),
  noted('marathon (?:pace|effort)|mp|build(?:ing)?|progressive|neg(?:ative)? split', 3),
  noted('all[ -]?out|max effort|sprints?|time trial|tt|surges?', 5),
  word(
    'amrap|amap|max(?: reps)?|as many (?:reps )?as possible|(?:to |until )?failure|open(?! water)|lap button',
    ({ draft }) => state(draft, 'open', true),
  ),
  noted(
    'open water|(?<=jump )overs?|over[ /-]unders?|no breath(?:er)?s?|ramp|straight(?! [a-z])|continuous|(?:odd|even)s? (?:fast|easy|hard)|fartlek|off the bike|drills?|choice|im|medley|paddles|fins|snorkel|(?:up|down)hill|hills?|long|unbroken|touch and go|paused?|heavy|light|(?:in|out of) the saddle|high cadence|low cadence|big gear|technique|smooth|alternating|alt',
  ),
  phrase(r`(?:(?:each|per|a|/) ?(side|leg|arm|hand)|e/s|ea)${END}`, ({ draft }, limb) =>
    draft.notes.push(`each ${limb.toLowerCase() || 'side'}`),
  ),
];

/** Words that carry nothing once the rest is read. */
export const FILLER = new Set(
  'find at of x a an the on for in to and do each reps rep sets pace effort intensity rx bw bodyweight weighted about approx around using total'.split(
    ' ',
  ),
);
