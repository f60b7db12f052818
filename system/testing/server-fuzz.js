import fc from 'fast-check';

const ODD_TEXT = [
  ...[
    '',
    ' ',
    '\0',
    '\ud800',
    '📈',
    'こんにちは',
    '\u202eabc',
    '\x1b[2J',
    'a\r\nb',
    '...',
    '$&',
    '{name}',
  ],
  ...['__proto__', 'constructor', 'toString', "'; drop table shares; --", '<b>', '%', '../..'],
  ...['0', '-0', '1e999', 'NaN', '0.'.padEnd(40, '0') + '1', '9'.repeat(24), 'x'.repeat(5000)],
  ...['0001-01-01T00:00:00Z', '2999-12-31T23:59:59Z', '0000-01-01', '9999-12-31', '2025-02-30'],
];
const ODD_NUMBERS = [0, -1, 0.5, 1, 1e-20, 5e-324, 2 ** 31, 2 ** 53, 9.99e20, 1e308, -1e308];
const ODD_SHAPES = [null, undefined, true, [], {}, [[]], [null], { toString: 1 }, { length: 1e9 }];

const oddValue = fc.constantFrom(...ODD_TEXT, ...ODD_NUMBERS, ...ODD_SHAPES, Array(3000).fill({}));

const weighted = (...pairs) =>
  fc.oneof(...pairs.map(([weight, arbitrary]) => ({ weight, arbitrary })));

const someOf = (values, usual) =>
  values.length > 0 ? weighted([4, usual], [1, fc.constantFrom(...values)]) : usual;

const instant = fc
  .date({ min: new Date('1970-01-02'), max: new Date('2999-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());

const FORMATS = {
  'date-time': instant,
  date: instant.map((text) => text.slice(0, 10)),
  uri: fc.constant('https://news.example/story'),
  uuid: fc.uuid(),
};

function textFor({ format, pattern, minLength = 0, maxLength = 200 }) {
  if (FORMATS[format]) return FORMATS[format];
  const form = new RegExp(pattern ?? '');
  const fits = (text) => text.length >= minLength && text.length <= maxLength && form.test(text);
  const usual = pattern
    ? fc.stringMatching(form).filter(fits)
    : fc.string({ minLength, maxLength });
  return someOf(ODD_TEXT.filter(fits), usual);
}

function numberFor({ type, minimum = -1e21, maximum = 1e21 }) {
  const range = { min: Math.max(minimum, Math.min(1, maximum / 2)), max: Math.min(maximum, 2000) };
  const usual = fc.double({ ...range, noNaN: true });
  const odd = [minimum, maximum, ...ODD_NUMBERS].filter((n) => n >= minimum && n <= maximum);
  return someOf(odd, usual).map(type === 'integer' ? Math.round : Number);
}

function shapeFor(schema, known, name) {
  const { type, properties = {}, required = [], items = {}, maxItems = 4 } = schema;
  const inner = (part, itsName = name) => valuesFor(part, known, itsName);
  const choices =
    schema.anyOf ?? schema.oneOf ?? (Array.isArray(type) && type.map((type) => ({ type })));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (choices) return fc.oneof(...choices.map((choice) => inner(choice)));
  if (schema.prefixItems) return fc.tuple(...schema.prefixItems.map((item) => inner(item, '')));
  if (type === 'array')
    return fc.array(inner(items, ''), { minLength: 1, maxLength: Math.min(maxItems, 4) });
  if (type === 'string') return textFor(schema);
  if (type === 'number' || type === 'integer') return numberFor(schema);
  if (type === 'boolean') return fc.boolean();
  if (type === 'null') return fc.constant(null);
  const fields = Object.entries(properties).map(([key, part]) => [key, inner(part, key)]);
  return fc.record(Object.fromEntries(fields), { requiredKeys: required, noNullPrototype: true });
}

/**
 * Values that fit a JSON schema. A field that `known` lists by name mostly takes one of those, so
 * that requests get past the checks that no schema can express.
 */
export function valuesFor(schema, known, name) {
  const any = shapeFor(schema, known, name);
  return Object.hasOwn(known, name)
    ? weighted([60, fc.constantFrom(...known[name])], [1, any])
    : any;
}

function replaceAt(value, [step, ...rest], replacement) {
  const keys = value && typeof value === 'object' ? Object.keys(value) : [];
  if (step === undefined || keys.length === 0) return replacement;
  const key = keys[step % keys.length];
  return Object.assign(structuredClone(value), { [key]: replaceAt(value[key], rest, replacement) });
}

/** Half of `objects` as they are, and half with an odd value somewhere inside. */
export const sometimesDamaged = (objects) =>
  fc.oneof(
    objects,
    fc
      .tuple(objects, fc.array(fc.nat(1000), { minLength: 1, maxLength: 8 }), oddValue)
      .map((parts) => replaceAt(...parts)),
  );
