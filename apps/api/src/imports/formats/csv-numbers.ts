import { parseDecimal } from '@multisport/shared/units';

const COMMA_DECIMAL = /,(\d{1,2}|\d{4,})$/;
const POINT_DECIMAL = /\.(\d{1,2}|\d{4,})$/;
const POINT_GROUP = /^-?[1-9]\d{0,2}\.\d{3}$/;
const EXPONENT = /^\d+([.,]\d+)?e[+-]?\d+$/i;

/**
 * A reader for the numbers of one table. `1,500` and `1.500` could each be either number, so they follow the
 * table's other numbers, or else its delimiter: a spreadsheet uses semicolons where commas are decimal.
 */
export function numberReader(
  cells: readonly string[],
  delimiter: string,
): (text: string) => number | undefined {
  const showsComma = cells.some((cell) => COMMA_DECIMAL.test(cell));
  const showsPoint = cells.some((cell) => POINT_DECIMAL.test(cell));
  const commaIsDecimal = showsComma || (!showsPoint && delimiter === ';');
  const pointGroups = showsComma && !showsPoint;
  return (text) => {
    if (EXPONENT.test(text)) return Number(text.replace(',', '.'));
    return parseDecimal(pointGroups && POINT_GROUP.test(text) ? text.replace('.', '') : text, {
      commaIsDecimal,
    });
  };
}
