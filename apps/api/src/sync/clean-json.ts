import { isStorableText } from '@multisport/shared/records';
import { type Fields, Refused } from './version';

const MAX_DEPTH = 32;

const isAbsent = (value: unknown): boolean => value === null || value === undefined;

function cleanChild(child: unknown, key: string | number, path: (string | number)[]): unknown {
  path.push(key);
  const cleaned = clean(child, path);
  path.pop();
  return cleaned;
}

function clean(value: unknown, path: (string | number)[]): unknown {
  if (typeof value === 'string') {
    if (isStorableText(value)) return value;
    throw new Refused(
      'invalid',
      `${path.join('.')}: Remove the unreadable character (NUL or half an emoji).`,
    );
  }
  if (typeof value === 'number' && !Number.isFinite(value)) {
    throw new Refused('invalid', `${path.join('.')}: The number is too large.`);
  }
  if (typeof value !== 'object' || value === null) return value;
  if (path.length >= MAX_DEPTH) {
    throw new Refused('invalid', `${path[0]}: Nested more than ${MAX_DEPTH} levels deep.`);
  }

  if (Array.isArray(value)) return value.map((child, index) => cleanChild(child, index, path));
  const fields: Fields = {};
  for (const [key, child] of Object.entries(value)) {
    if (!isStorableText(key))
      throw new Refused('invalid', 'The name of a field has an unreadable character.');
    if (!isAbsent(child)) fields[key] = cleanChild(child, key, path);
  }
  return fields;
}

/** A copy without null fields. Refuses what PostgreSQL cannot hold, also in fields that no schema knows. */
export const cleanFields = (fields: object): Fields => clean(fields, []) as Fields;
