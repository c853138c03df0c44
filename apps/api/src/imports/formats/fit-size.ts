import { LIMITS } from '@multisport/shared/records';
import { ImportProblem } from '../import-problem';
import { damagedFit } from './fit-messages';
import { checkPointCount } from './points';

const RECORD_MESSAGE = 20;
/** A watch writes beat intervals and GPS quality beside each point. */
const MAX_MESSAGES = 4 * LIMITS.routePoints;
const [IS_COMPRESSED, IS_DEFINITION, HAS_DEVELOPER_FIELDS] = [0x80, 0x40, 0x20];
const CRC_BYTES = 2;

/**
 * Counts messages by their lengths alone, and refuses too many. The parser makes an object of each before it
 * returns any, and a few megabytes can hold millions. Most faults are left to the parser.
 */
export function checkFitSize(bytes: Buffer): void {
  let [at, records, messages] = [0, 0, 0];
  const next = (): number => bytes[at++] ?? 0;
  const fieldBytes = (): number => {
    let total = 0;
    for (let left = next(); left > 0; left--, at += 3) total += bytes[at + 1] ?? 0;
    return total;
  };
  while (bytes.toString('latin1', at + 8, at + 12) === '.FIT') {
    const start = at + (bytes[at] ?? 0);
    const statedEnd = start + bytes.readUInt32LE(at + 4);
    const end = Math.min(bytes.length, statedEnd);
    const shapes: { isRecord: boolean; sizeBytes: number }[] = [];
    for (at = start; at < end && messages <= MAX_MESSAGES; messages++) {
      const header = next();
      if (header & IS_COMPRESSED || !(header & IS_DEFINITION)) {
        const shape = shapes[header & IS_COMPRESSED ? (header >> 5) & 3 : header & 15];
        // The parser would call it truncated, though it goes wrong long before its end.
        if (!shape && statedEnd > bytes.length) throw damagedFit('bytes are missing from the middle of it');
        if (!shape) return;
        at += shape.sizeBytes;
        records += Number(shape.isRecord);
      } else {
        const [, isBigEndian, first, second] = [next(), next(), next(), next()];
        const isRecord = (isBigEndian ? (first << 8) | second : (second << 8) | first) === RECORD_MESSAGE;
        shapes[header & 15] = {
          isRecord,
          sizeBytes: fieldBytes() + (header & HAS_DEVELOPER_FIELDS ? fieldBytes() : 0),
        };
      }
    }
    checkPointCount(records);
    if (messages > MAX_MESSAGES) {
      const limit = MAX_MESSAGES.toLocaleString('en');
      throw new ImportProblem('too_large', `This FIT file has too many messages: the limit is ${limit}.`);
    }
    at = end + CRC_BYTES;
  }
}
