import fc from 'fast-check';
import { SMALL_PNG } from '../../server/src/testing/media';

/** The part of JSON Schema that the OpenAPI document uses. */
export interface JsonSchema {
  $ref?: string;
  anyOf?: JsonSchema[];
  const?: unknown;
  enum?: unknown[];
  default?: unknown;
  type?: string | string[];
  format?: string;
  pattern?: string;
  minLength?: number;
  maxLength?: number;
  minimum?: number;
  maximum?: number;
  items?: JsonSchema;
  minItems?: number;
  maxItems?: number;
  properties?: Record<string, JsonSchema>;
  required?: string[];
}

export interface GeneratorOptions {
  schemasByName: Record<string, JsonSchema>;
  /** Ids of stored rows, so that some requests get past the lookups. */
  knownIds: string[];
}

const AWKWARD_TEXTS = [
  '<script>',
  '=1+1',
  "'); --",
  '100%',
  'a\r\nb',
  '\u202e\u0301🍁',
  '\u0001',
  '漢字',
  '__proto__',
  '../..',
  'America/Toronto',
];

const invalidValue = fc.oneof(
  fc.constantFrom(
    undefined,
    null,
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    'x'.repeat(5000),
    -1,
    0.05,
    2 ** 31,
    2 ** 53,
    1e308,
    true,
    [],
    [[]],
    [null],
    {},
    { toString: 1 },
  ),
  fc.constantFrom(
    '0000-01-01',
    '2026-02-30',
    '9999-12-31',
    '0000-01-01T00:00:00Z',
    '2026-03-02T24:00:00Z',
    '9999-12-31T23:59:59-23:59',
    '24:00',
  ),
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
);

function generateString(
  { format, pattern, minLength = 0, maxLength = 100 }: JsonSchema,
  { knownIds }: GeneratorOptions,
): fc.Arbitrary<unknown> {
  switch (format) {
    case 'uuid':
      return fc.oneof(
        { weight: 3, arbitrary: fc.constantFrom(...knownIds) },
        fc.uuid(),
      );
    case 'date':
      return fc.constantFrom(
        '2026-03-02',
        '2026-02-28',
        '1900-01-01',
        '2999-12-31',
      );
    case 'date-time':
      return fc.constantFrom(
        '2026-03-02T14:00:01Z',
        '2026-03-01T02:30:00.123456-05:00',
        '1900-01-01T00:00:00+23:59',
        '2999-12-31T23:59:59-23:59',
      );
    case 'email':
      return fc.nat().map(number => `cook${number}@frimas.example`);
    case 'binary':
      return fc
        .oneof(fc.constant(SMALL_PNG.length), fc.nat(SMALL_PNG.length))
        .map(byteCount => new Blob([SMALL_PNG.subarray(0, byteCount)]));
    default:
      return pattern
        ? fc
            .stringMatching(new RegExp(pattern))
            .filter(text => text.length >= minLength)
            .map(text => text.slice(0, maxLength))
        : fc.oneof(
            fc.constantFrom(...AWKWARD_TEXTS, 'W'.repeat(maxLength)),
            fc.string({ minLength, maxLength, unit: 'grapheme' }),
          );
  }
}

function generateObject(
  { properties = {}, required = [] }: JsonSchema,
  options: GeneratorOptions,
) {
  const fields = Object.entries(properties).map(([name, schema]) => [
    name,
    // JSON Schema cannot express the list of time zones.
    name === 'timezone'
      ? fc.constantFrom('America/Toronto', 'Pacific/Kiritimati', 'Etc/GMT+12')
      : generateValue(schema, options),
  ]);
  return fc.record(Object.fromEntries(fields), {
    requiredKeys: required,
    noNullPrototype: true,
  });
}

/** Generates values that `schema` allows, mostly at its edges. Throws on a schema that it does not support. */
export function generateValue(
  schema: JsonSchema,
  options: GeneratorOptions,
): fc.Arbitrary<unknown> {
  if (schema.default !== undefined) {
    return fc.oneof(
      fc.constant(schema.default),
      generateValue({ ...schema, default: undefined }, options),
    );
  }
  if (schema.$ref) {
    return generateValue(
      options.schemasByName[schema.$ref.split('/').at(-1)!]!,
      options,
    );
  }
  if (schema.anyOf) {
    return fc.oneof(
      ...schema.anyOf.map(option => generateValue(option, options)),
    );
  }
  if (Array.isArray(schema.type)) {
    return generateValue(
      { anyOf: schema.type.map(type => ({ ...schema, type })) },
      options,
    );
  }
  if ('const' in schema) {
    return fc.constant(schema.const);
  }
  if (schema.enum) {
    return fc.constantFrom(...schema.enum);
  }
  switch (schema.type) {
    case 'null':
      return fc.constant(null);
    case 'boolean':
      return fc.boolean();
    case 'integer':
      return fc.constantFrom(schema.minimum ?? 0, schema.maximum ?? 1);
    case 'number':
      return fc.constantFrom(3.5, -40, 300);
    case 'string':
      return generateString(schema, options);
    case 'array':
      return fc.array(generateValue(schema.items!, options), {
        minLength: schema.minItems,
        maxLength: schema.maxItems,
      });
    case 'object':
      return generateObject(schema, options);
    default:
      throw new Error(`no generator for the schema ${JSON.stringify(schema)}`);
  }
}

/** Generates copies of `value` in which the whole, or one part at any depth, is replaced by an invalid value. */
export function corruptValue(value: unknown): fc.Arbitrary<unknown> {
  if (
    typeof value !== 'object' ||
    value === null ||
    Object.keys(value).length === 0
  ) {
    return invalidValue;
  }
  const corruptedPart = fc
    .constantFrom(...Object.entries(value))
    .chain(([key, part]) =>
      corruptValue(part).map(newPart =>
        Object.assign(Array.isArray(value) ? [] : {}, value, {
          [key]: newPart,
        }),
      ),
    );
  return fc.oneof({ weight: 9, arbitrary: corruptedPart }, invalidValue);
}
