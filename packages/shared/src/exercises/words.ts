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

function baseForm(word: string): string {
  const singular = word
    .replace(/(ss|ch|sh|x)es$/, '$1')
    .replace(/([^s])s$/, (plural, last: string) => (word.length > 2 ? last : plural));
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

/** The words of a name in the form that is compared: singular, with shorthand written out. */
export function nameWords(text: string): string[] {
  return plainWords(text).join(' ').replace(COMPOUNDS, '$1$2$3$4').split(' ').filter(Boolean).map(baseForm);
}
