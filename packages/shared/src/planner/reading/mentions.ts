import { OTHER_SPORT, VOCABULARY, type Meaning } from './vocabulary';

export interface Mention extends Meaning {
  /** "No running", "without a bench", "the pool is closed". */
  refused: boolean;
  /** 1 after "more", -1 after "less". */
  lean: number;
  /** Where it stands in the text, with the words that refuse it. */
  range: [from: number, to: number];
}

/** One pattern for the whole vocabulary takes 200 ms to compile, and `matchAll` compiles its copy again after a garbage collection. */
const TERMS_PER_PATTERN = 24;
const TERM_LISTS = Array.from({ length: Math.ceil(VOCABULARY.length / TERMS_PER_PATTERN) }, (_, at) => {
  const terms = VOCABULARY.slice(at * TERMS_PER_PATTERN, (at + 1) * TERMS_PER_PATTERN);
  return { terms, pattern: new RegExp(`(?:${terms.map(([words]) => `(${words})`).join('|')})\\b`, 'y') };
});
const FILLER = String.raw`(?: +(?:a|an|the|any|my|to|do|doing|use|using|have|want|like|need|go|get|on|more|all|of|out|access|train|training|for|include|really|much|able|be|take|handle|stand|enjoy|fan|manage|make|workout|own|allowed))*`;
const REFUSING = String.raw`\b(?:no|not|non|zero|low|without|skip|skipping|avoid|avoiding|except|dont|cant|wont|unable|neither|havent got|hate|dislike|drop|remove|ditch|exclude|excluding|take out|leave out|cut out|instead of|rather than|other than|apart from|(?:anything|everything|any day) but|nothing (?:with|for)|(?:sick|tired|bored) of|break from|get rid of|stopped|quit|minus|swap|replace|switch|rest|off)${FILLER}`;
const REFUSAL = new RegExp(`${REFUSING} +$`);
/** A word that is not known may stand before an exercise: "no weighted lunges". */
const EXERCISE_REFUSAL = /\b(?:(?:no|without|avoid|skip) [a-z]+|lose the|fewer|less|easy on the) $/;
/** "Don't make me run" refuses; "don't mind running" and "no idea how to swim" do not. */
const DISTANT_REFUSAL =
  /\b(?:dont|never want|no (?:desire|wish|interest))(?: (?!(?:mind|know|care|forget|but|so|and|just|only|time)\b)[a-z]+){1,3} $/;
const BUSY_BEFORE = new RegExp(
  String.raw`\b(?:busy|away|unavailable|(?:i|im|to) work(?:ing)?(?: late| nights)?|(?:play )?(?:${OTHER_SPORT})(?: practice| training)?)(?: on| every)? $`,
);
const REFUSAL_AFTER =
  /^ (?:(?:is|are|s) )?(?:closed|broken|shut|off|free|out|unavailable|impossible|(?:im |i am )?busy|taken|sore|tired|fried|dead|wrecked|(?:a |as )?rest days?|(?:isnt|arent|not) (?:an option|happening|possible|available|allowed)|(?:doesnt|dont|wont) work|no good)\b/;
const TOO_HARD_AFTER = /^ (?:is|are) too (?:hard|difficult|much)\b/;
/** A refusal carries along a list: "no running or cycling". */
const JOINER = /^ *,? *(?:or|nor|and|\/) *(?:a |an |any )?$/;
const LIST_GOES_ON = /^(?:,[a-z ,]*)? n?or /;
const ONE_DAY = /\b(?:workout|session|something|instead)\b/;
const ITEM_ENDS = /^ *(?:$|[,.;!]|and\b|or\b)/;

const areAlike = (a: Meaning, b: Meaning): boolean =>
  Boolean((a.movement && b.movement) ?? (a.weekdays && b.weekdays));

function continuesList(previous: Meaning, meaning: Meaning, before: string, after: string): boolean {
  if (JOINER.test(before)) return true;
  if (/^, *$/.test(before))
    return LIST_GOES_ON.test(after) || (areAlike(previous, meaning) && ITEM_ENDS.test(after));
  if (before === ' ') return areAlike(previous, meaning) || Boolean(previous.aim && meaning.movement);
  return Boolean(meaning.movement) && /^[a-z ]* n?or (?:[a-z]+ )?$/.test(before);
}

function termAt(text: string, start: number): { meaning: Meaning; end: number } | undefined {
  for (const { terms, pattern } of TERM_LISTS) {
    pattern.lastIndex = start;
    const at = pattern.exec(text)?.findIndex((group, index) => index > 0 && group !== undefined);
    if (at) return { meaning: terms[at - 1]?.[1] ?? {}, end: pattern.lastIndex };
  }
  return undefined;
}

export function mentionsIn(text: string): Mention[] {
  const mentions: Mention[] = [];
  let readTo = 0;
  for (const { index: start } of text.matchAll(/\b\w/g)) {
    const term = start >= readTo && termAt(text, start);
    if (!term) continue;
    const { meaning } = term;
    const before = text.slice(readTo, start);
    readTo = term.end;
    const after = text.slice(readTo);
    const previous = mentions.at(-1);
    // "No long runs" refuses the length, not the sport.
    if (before === ' ' && previous?.style && previous.refused) {
      previous.range[1] = readTo;
      continue;
    }
    // A week has one workout a day, so "no running on Mondays" frees the day and keeps the sport.
    if (meaning.weekdays && before === ' on ' && previous?.refused && previous.sport && !ONE_DAY.test(text)) {
      mentions.splice(-1, 1, { ...meaning, refused: true, lean: 0, range: [previous.range[0], readTo] });
      continue;
    }
    const isListed = previous !== undefined && continuesList(previous, meaning, before, after);
    const wordsAfter =
      meaning.weekdays && after.includes('free')
        ? undefined
        : (REFUSAL_AFTER.exec(after) ?? (meaning.movement && TOO_HARD_AFTER.exec(after)))?.[0];
    const wordsBefore = (REFUSAL.exec(before) ??
      (meaning.movement && EXERCISE_REFUSAL.exec(before)) ??
      ((meaning.movement ?? meaning.sport) && DISTANT_REFUSAL.exec(before)) ??
      (meaning.weekdays && BUSY_BEFORE.exec(before)))?.[0];
    if (wordsAfter && isListed && areAlike(previous, meaning)) previous.refused = true;
    mentions.push({
      ...meaning,
      refused: Boolean(meaning.isRefusal ?? wordsBefore ?? wordsAfter ?? (isListed && previous.refused)),
      lean: /\b(?:less|fewer) $/.test(before) ? -1 : Number(/\b(?:more|extra|another) $/.test(before)),
      range: [start - (wordsBefore?.length ?? 0), readTo + (wordsAfter?.length ?? 0)],
    });
  }
  return mentions;
}
