import type { z } from 'zod';

export type JsonSchema = z.core.JSONSchema.BaseSchema;
type Path = (string | number)[];
/** Values by field name or by format, for what a JSON schema does not say. `undefined` leaves a field out. */
export type Hints = Record<string, () => unknown>;

/** One place in a value, and what to put there. `undefined` removes it. */
export interface Damage {
  path: Path;
  to: unknown;
}

/** Stand-ins for JSON that `JSON.stringify` cannot write. */
const RAW_JSON = { '<endless>': '1e999', '<deep>': '['.repeat(20_000) + ']'.repeat(20_000) };
const WRONG_TYPES = [undefined, null, true, 7, 'text', [], {}, '<deep>'];
const BAD_TEXTS = ['', ' ', 'a\u0000b', '\ud83c', '__proto__', 'constructor', "'; --%_\\", 'x'.repeat(3000)];
const BAD_NUMBERS = [0, -1, 0.5, 1e-320, 2 ** 31, 2 ** 53 - 1, 1e308, -1e308, '<endless>'];
const BAD_BY_FORMAT: Record<string, string[]> = {
  date: ['1900-01-01', '9998-12-31', '9999-12-31', '0000-01-01', '2030-02-30', '2030-03-04\u0000'],
  'date-time': [
    '1900-01-01T00:00:00+23:59',
    '9998-12-31T23:59:59-23:59',
    '2030-03-04T25:00:00Z',
    '2030-03-04',
  ],
  uuid: ['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF', '\u0000'],
};

const asSchema = (schema: unknown): JsonSchema => Object(schema) as JsonSchema;
const firstChoice = (schema: JsonSchema): JsonSchema => {
  const [choice] = schema.anyOf ?? schema.oneOf ?? [];
  return choice ? firstChoice(choice) : schema;
};
const itemSchemas = ({ prefixItems, items }: JsonSchema): JsonSchema[] =>
  (prefixItems ?? [items]).map(asSchema);

/** A value that the schema allows, with every optional field filled. */
export function exampleOf(given: JsonSchema, hints: Hints, name = ''): unknown {
  const schema = firstChoice(given);
  const hint = hints[name] ?? hints[schema.format ?? ''];
  if (hint) return hint();
  if (schema.const ?? schema.enum) return schema.const ?? schema.enum?.[0];
  switch (schema.type) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {}).map(([key, field]) => [
          key,
          exampleOf(asSchema(field), hints, key),
        ]),
      );
    case 'array':
      if (schema.prefixItems) return itemSchemas(schema).map((item) => exampleOf(item, hints));
      return Array.from({ length: schema.minItems || 1 }, () => exampleOf(asSchema(schema.items), hints));
    case 'integer':
    case 'number':
      return Math.min(Math.max(2, schema.minimum ?? 0), schema.maximum ?? Infinity);
    case 'boolean':
      return false;
    case 'string':
      return 'x'.repeat(schema.minLength || 1);
    default:
      return undefined;
  }
}

/** The schema's own extremes come too, since those get past validation and into the code behind it. */
function badValuesFor(schema: JsonSchema, example: unknown): unknown[] {
  if (schema.enum) return [...schema.enum.slice(1), 'constructor'];
  if (Array.isArray(example)) return [[...example, ...example], [null]];
  if (typeof example === 'number')
    return [...BAD_NUMBERS, ...[schema.minimum ?? [], schema.maximum ?? []].flat()];
  if (typeof example === 'string') return BAD_BY_FORMAT[schema.format ?? ''] ?? BAD_TEXTS;
  if (typeof example !== 'object') return [];
  return ['constructor', 'a\u0000b'].map((key) => ({ ...example, [key]: 1 }));
}

/** Every way to get one place of the example wrong. */
export function damagesOf(
  given: JsonSchema,
  example: unknown,
  path: Path = [],
): Record<'sameType' | 'wrongType', Damage[]> {
  const schema = firstChoice(given);
  const children: [string | number, JsonSchema][] = Array.isArray(example)
    ? [...itemSchemas(schema).entries()]
    : Object.entries((example && schema.properties) ?? {}).map(([key, field]) => [key, asSchema(field)]);
  const below = children.map(([key, child]) => damagesOf(child, Object(example)[key], [...path, key]));
  const here = (values: unknown[]): Damage[] => values.map((to) => ({ path, to }));
  return {
    sameType: [
      ...here([undefined, ...badValuesFor(schema, example)]),
      ...below.flatMap(({ sameType }) => sameType),
    ],
    wrongType: [...here(WRONG_TYPES.slice(1)), ...below.flatMap(({ wrongType }) => wrongType)],
  };
}

export function damaged(value: unknown, { path: [key, ...path], to }: Damage): unknown {
  if (key === undefined) return to;
  const copy = Array.isArray(value) ? [...value] : { ...Object(value) };
  return Object.assign(copy, { [key]: damaged(copy[key], { path, to }) });
}

export function jsonOf(value: unknown): string | undefined {
  const json: string | undefined = JSON.stringify(value);
  return json?.replace(/"(<endless>|<deep>)"/g, (_, name: keyof typeof RAW_JSON) => RAW_JSON[name]);
}
