import * as fc from 'fast-check';

export const RUN_OPTIONS = { seed: Number(process.env.INPUT_SEED ?? 1), unbiased: true };
/** Multiplies the number of generated requests. */
export const RUN_FACTOR = Number(process.env.INPUT_RUN_FACTOR ?? 1);

const NIL_ID = '00000000-0000-0000-0000-000000000000';
const NESTING_DEPTH = 2000;

/** JSON that `JSON.stringify` does not produce, by the placeholder that stands for it. */
const RAW_JSON = {
  '<nested arrays>': '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH),
  '<nested objects>': `${'{"a":'.repeat(NESTING_DEPTH)}0${'}'.repeat(NESTING_DEPTH)}`,
  '<infinity>': '1e999',
  '<prototype>': '{"__proto__":{"isHost":true}}',
  '<unclosed>': '{"a":',
};

export function toJson(value) {
  return JSON.stringify(value)?.replace(/"(<[a-z ]+>)"/g, (json, name) => RAW_JSON[name] ?? json);
}

const NUMBERS = [
  0,
  0.5,
  1,
  90,
  91,
  180,
  181,
  2 ** 31 - 1,
  2 ** 31,
  2 ** 53 - 1,
  1e308,
  5e-324,
].flatMap((number) => [number, -number]);
const IDS = [NIL_ID, 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF', `${NIL_ID}0`, `/api/photos/${NIL_ID}`];
const INSTANTS = [
  '0000-00-00T00:00:00Z',
  '1970-01-01T00:00:00+14:00',
  '2199-12-31T23:59:59.999-12:00',
  '9999-12-31T23:59:59Z',
  '2030-02-30T10:00:00Z',
  '2030-06-30T23:59:60Z',
  '2030-01-01T10:00:00+23:59',
  '2030-01-01T10:00',
  `2030-01-01T10:00:00.${'9'.repeat(200)}Z`,
];
const DATES = ['0000-01-01', '1970-01-01', '2030-02-29', '2199-12-31'];
const COORDINATE_LISTS = [
  ...['-180,-90,180,90', '180,90,180,90', '0,0,0,0', '179,-1,-179,1', '0,0,5e-324,5e-324'],
  ...['0,1,1,0', '0,0,1e999,NaN', ',,,', '90,180', '-90,-180', '5e-324,5e-324', '91,0'],
];
const TEXTS = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    'ab\uD800',
    '\uDC00ab',
    '\u202E\u200B\u0301',
    '🏃🏽‍♀️',
    'İß',
    'ﷺ'.repeat(50),
  ],
  ...["' or 1=1; --", '%_\\', 'a & !(b:*', '{"a",}', '<script>', 'a\r\nBcc: b', '../..', '$1'],
  ...[
    '__proto__',
    'constructor',
    'NaN',
    'Etc/GMT-14',
    'Africa/Monrovia',
    'a '.repeat(99),
    'a'.repeat(5001),
  ],
];
const OTHER_VALUES = [undefined, null, true, false, [], {}, [null], [[]], ...Object.keys(RAW_JSON)];

const toArbitrary = (values) => fc.constantFrom(...values);
const [number, id, instant, text] = [NUMBERS, IDS, INSTANTS, TEXTS].map(toArbitrary);

export const anyBadValue = fc.oneof(
  ...[NUMBERS, IDS, INSTANTS, TEXTS, OTHER_VALUES].map(toArbitrary),
);

/** Mostly of the same type as `validValue`, since those values get past validation more often. */
export function createBadValueArbitrary(validValue) {
  const similarValue = toArbitrary(listSimilarValues(validValue));
  return fc.oneof({ weight: 2, arbitrary: similarValue }, { weight: 1, arbitrary: anyBadValue });
}

function listSimilarValues(validValue) {
  if (typeof validValue === 'number') return NUMBERS;
  if (Array.isArray(validValue))
    return [[], [...validValue, ...validValue], validValue.toReversed()];
  if (typeof validValue !== 'string') return [...TEXTS, ...NUMBERS, ...OTHER_VALUES];
  if (/[\da-f-]{36}$/.test(validValue)) return IDS;
  if (/^\d{4}-\d\d-\d\dT/.test(validValue)) {
    return INSTANTS.map((value) => validValue.replace(/[^,]+$/, value));
  }
  if (/^\d{4}-\d\d-\d\d$/.test(validValue)) return DATES;
  return /^[-\d.]+,/.test(validValue) ? COORDINATE_LISTS : TEXTS;
}

/** Well-formed cursors of each shape that the server issues, holding extreme values. */
export const badCursor = fc
  .tuple(fc.oneof(instant, text), number, number, id)
  .chain(([key, first, second, lastId]) =>
    toArbitrary([
      key,
      first,
      [first, second],
      [key, NIL_ID],
      [key, lastId],
      [true, key, NIL_ID],
      ['host', key, NIL_ID],
      { lat: first, lon: second, id: NIL_ID },
      { event: { score: first, startAt: key, id: NIL_ID }, post: [key, NIL_ID] },
    ]),
  )
  .map((position) => Buffer.from(JSON.stringify(position)).toString('base64url'));
