const PLAIN = /^\d+[.,]?\d*$|^[.,]\d+$/;
const COMMA_GROUPS = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const DOT_GROUPS = /^[1-9]\d{0,2}((\.\d{3})+,\d*|(\.\d{3}){2,})$/;
const SPACE_GROUPS = /^[1-9]\d{0,2}([\s']\d{3})+([.,]\d*)?$/;

/** Phone keyboards curl quotes, and some type their own script's digits. */
const plainCharacters = (text: string): string =>
  text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, '.')
    .replace(/[‘’′]/g, "'")
    .replace(/[“”]/g, '"')
    .trim();

/**
 * Reads a number as people type it: `72.5`, `72,5`, `72,` (unfinished), `1,500`, `1 500`, `1.500,5`. A comma
 * before exactly three digits groups thousands, unless `commaIsDecimal` says that no value here is that large.
 */
export function parseDecimal(text: string, { commaIsDecimal = false } = {}): number | undefined {
  const [, minus, digits = ''] = /^(?:([-−])|\+)?\s*(.*)$/s.exec(plainCharacters(text)) ?? [];
  let plain: string;
  if (!commaIsDecimal && COMMA_GROUPS.test(digits)) plain = digits.replaceAll(',', '');
  else if (DOT_GROUPS.test(digits)) plain = digits.replaceAll('.', '');
  else if (SPACE_GROUPS.test(digits)) plain = digits.replace(/[\s']/g, '');
  else if (PLAIN.test(digits)) plain = digits;
  else return undefined;
  const value = Number(plain.replace(',', '.'));
  if (!Number.isFinite(value)) return undefined;
  return minus && value !== 0 ? -value : value;
}

const AMOUNT = String.raw`(\d+(?:[.,]\d+)?)`;
const WORDED = new RegExp(
  `^(?:${AMOUNT} ?(?:hours?|hrs?|h) ?)?(?:${AMOUNT} ?(?:minutes?|mins?|m|') ?)?(?:${AMOUNT} ?(?:seconds?|secs?|s|"|'') ?)?(\\d+)?$`,
);
const CLOCK = /^(?:(\d+):(?=[0-5]?\d:))?(\d+):([0-5]\d(?:[.,]\d+)?)$|^:([0-5]\d)$/;

/**
 * Reads `45`, `45:00`, `1:05:30`, `1h 5m`, `1h30` or `90 s` as whole seconds. A bare number is in `bareUnit`.
 */
export function parseDuration(text: string, bareUnit: 'min' | 's' = 'min'): number | undefined {
  const tidy = plainCharacters(text)
    .toLowerCase()
    .replace(/([a-z])[.,]|\band\b/g, '$1 ')
    .replace(/\s+/g, ' ')
    .replace(/ ?: ?/g, ':')
    .trim();
  const amount = (part: string | undefined): number => Number(part?.replace(',', '.') ?? 0);

  const bare = parseDecimal(tidy);
  if (bare !== undefined) return bare < 0 ? undefined : Math.round(bare * (bareUnit === 'min' ? 60 : 1));

  const clock = CLOCK.exec(tidy);
  if (clock)
    return Math.round(amount(clock[1]) * 3600 + amount(clock[2]) * 60 + amount(clock[3] ?? clock[4]));

  const [, hours, minutes, seconds, trailing] = WORDED.exec(tidy) ?? [];
  if (!(hours ?? minutes ?? seconds) || (trailing && seconds)) return undefined;
  // A last number without a unit takes the next smaller one: 1h30, 2min30.
  const trailingSec = amount(trailing) * (minutes ? 1 : 60);
  return Math.round(amount(hours) * 3600 + amount(minutes) * 60 + amount(seconds) + trailingSec);
}
