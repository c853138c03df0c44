const SAME_WORD = new Map([
  ['bb', 'barbell'],
  ['db', 'dumbbell'],
  ['kb', 'kettlebell'],
  ['bw', 'bodyweight'],
  ['single', 'one'],
  ['flye', 'fly'],
  ['flie', 'fly'],
  ['carrie', 'carry'],
  ['calve', 'calf'],
]);

/** Written open, hyphenated or closed, these are one word. */
const COMPOUNDS = /\b(?:(pull|push|chin|sit|step|get|muscle|press) (ups?|downs?)|(skull) (crushers?))\b/g;

/** Singular, with shorthand written out. */
function baseForm(word: string): string {
  const singular = word.endsWith('s')
    ? word.replace(/(ss|ch|sh|x)es$/, '$1').replace(/([^s])s$/, word.length > 2 ? '$1' : '$&')
    : word;
  return SAME_WORD.get(singular) ?? singular;
}

/** Lower-case words without accents or punctuation. Letters of every script are kept. */
export function plainWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/&/g, ' and ')
    .split(/[\s!-/:-@[-`{-~\u2010-\u2027]+/)
    .filter(Boolean);
}

function closeCompounds(words: string[]): string[] {
  const open = words.join(' ');
  const closed = open.replace(COMPOUNDS, '$1$2$3$4');
  return closed === open ? words : closed.split(' ');
}

/** Plain words in the form that is compared. */
export const comparedWords = (plain: string[]): string[] => closeCompounds(plain).map(baseForm);

export const nameWords = (text: string): string[] => comparedWords(plainWords(text));
