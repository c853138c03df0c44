import { mentionsIn } from './mentions';

/** Words that ask for nothing by themselves, or that a pattern reads without using them up. */
const PLAIN_WORDS = new Set(
  `a about access actually add adjust after again ago ahead all already also alternative am an and another any anything
  are arent around as at available avoid away back badly based be been before begin beginning below best better between big bit
  bored both break brutal build building but by c25k can cant challenging change cheers coach come coming complete could couch create
  current currently cut day days decent deload design dial did didnt different difficult distance ditch do doing done dont down drop during each ease
  easier else energy enough entered ever event every except exclude exercise exercised exercises exhausted extend extra far fast faster fatigued feel feeling
  fewer find finish first 1st fit fitness focus focused focusing for free from full fun generate gentler get getting gimme give go goal going good got
  great had half hard harder has hate have havent having heavier hello help hey hi hit hitting how i id idea ideas if ill im improve in include including
  increase instead intense intensity into is isnt it its ive just keep killer kind last later least leave lengthen less let lets level lighter like
  little longer looking lot lots love low mainly make making max maximum may maybe me might min minus mix month more morning afternoon evening mostly move much my myself
  need needs never new next nice no non nor not nothing now of off ok okay on only option or other out over own pace pb per plan planning plans please pls plus plz
  possible pr prefer prep prepare preparing program programme programs block push put quick quicker race ran rather ready really recommend regenerate remove replace
  rest routine same schedule scratch season session sessions set short shorten shorter should show sick signed simple skip skipping sleep slept slightly so
  solid some something sore specific start starting still stopping suggest surprise swap sweat switch take taper target than thank thanks that thats the them then there
  these thing think this time times tired to today todays together tomorrow tomorrows tonight too total tough tougher toward towards train trained training trim try
  trying turn twice u under up us use using version very via volume wanna want wanted wants was way we week weekly weeks well what whats when where which while
  whole will with within without wont work working workout workouts worked would write year yes yet you your zero able unable
  everything indoors inside outdoors outside injury injuries pain runners cyclists years
  berlin boston chicago london nyc paris sydney tokyo valencia`.split(/\s+/),
);
const LOOSE_START = /^(?:(?:and|but|or|so|then|with|for|of|is|please|also) )+/;
const UNMET = /^5 ?x ?5$|^5\/?3\/?1$|. (?:warm ?up|cool ?down|long (?:run|ride)s?)$/;
const MOST_PARTS = 3;
const MOST_CHARACTERS = 60;

const isPlain = (word: string): boolean => PLAIN_WORDS.has(word) || !/[a-z\d]/.test(word);

/** The stretches of a message that changed nothing. `rest` is what is left once its amounts have been read. */
export function unusedIn(rest: string): string[] {
  const mentions = mentionsIn(rest);
  const blanked = mentions.reduce(
    (text, { range: [from, to] }) => text.slice(0, from) + ';'.repeat(to - from) + text.slice(to),
    rest,
  );
  // Known words that the writers cannot honour: every workout has a warm-up, and sets and reps come from the log.
  const unmet = mentions.map(({ range }) => rest.slice(...range)).filter((words) => UNMET.test(words));
  const parts = blanked.split(/[;,!?()]|[.:](?!\d)/).flatMap((part) => {
    const words = part.trim().split(/ +/);
    const last = words.findLastIndex((word) => !isPlain(word));
    if (last < 0) return [];
    const quote = words
      .slice(0, last + 1)
      .join(' ')
      .replace(LOOSE_START, '');
    return quote.length > MOST_CHARACTERS ? `…${quote.slice(-MOST_CHARACTERS)}` : quote;
  });
  return [...new Set([...unmet, ...parts])].slice(0, MOST_PARTS);
}
