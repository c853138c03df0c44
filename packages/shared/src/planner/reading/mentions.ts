import { VOCABULARY, type Meaning } from './vocabulary';

export interface Mention extends Meaning {
  /** "No running", "without a bench", "the pool is closed". */
  refused: boolean;
  /** 1 after "more", -1 after "less". */
  lean: number;
}

const TERM = new RegExp(`\\b(?:${VOCABULARY.map(([words]) => `(${words})`).join('|')})\\b`, 'g');
const FILLER = String.raw`(?: +(?:a|an|the|any|my|to|do|doing|use|using|have|want|like|need|go|get|on|more|all|of|out|access|train|training|for|include|really|much))*`;
const REFUSAL = new RegExp(
  String.raw`\b(?:no|not|non|zero|low|without|skip|skipping|avoid|except|dont|cant|wont|havent got|hate|drop|remove|ditch|exclude|take out|leave out|cut out|instead of|rather than|(?:sick|tired|bored) of|break from|minus|swap|replace|switch|rest|off)${FILLER} +$`,
);
const REFUSAL_AFTER =
  /^ (?:(?:is|are|s) )?(?:closed|broken|shut|off|free|out|unavailable|sore|tired|fried|dead|wrecked|(?:a |as )?rest days?)\b/;
/** A refusal carries along a list: "no running or cycling". */
const JOINER = /^ *,? *(?:or|nor|and|\/) *(?:a |an |any )?$/;
const LIST_GOES_ON = /^(?:, *[a-z ]+?)*,? (?:or|nor) /;

export function mentionsIn(text: string): Mention[] {
  const mentions: Mention[] = [];
  let readTo = 0;
  for (const match of text.matchAll(TERM)) {
    const meaning = VOCABULARY[match.findIndex((group, index) => index > 0 && group !== undefined) - 1]?.[1];
    const before = text.slice(readTo, match.index);
    readTo = match.index + match[0].length;
    const after = text.slice(readTo);
    const isListed = JOINER.test(before) || (/^, *$/.test(before) && LIST_GOES_ON.test(after));
    const isSameThing = before === ' ' && mentions.at(-1)?.style !== undefined;
    const carried = mentions.at(-1)?.refused === true && isListed;
    // "No long runs" refuses the length, not the sport.
    if (isSameThing && mentions.at(-1)?.refused) continue;
    const refusedAfter = REFUSAL_AFTER.test(after) && !(meaning?.weekdays && after.includes('free'));
    const previous = mentions.at(-1);
    if (refusedAfter && isListed && previous?.weekdays && meaning?.weekdays) previous.refused = true;
    const refused = meaning?.isRefusal === true || carried || refusedAfter || REFUSAL.test(before);
    const lean = /\b(?:less|fewer) $/.test(before) ? -1 : Number(/\b(?:more|extra|another) $/.test(before));
    mentions.push({ ...meaning, refused, lean });
  }
  return mentions;
}
