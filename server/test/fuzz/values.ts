import fc from 'fast-check';

/** A longer or another run: `FUZZ_RUNS=500 FUZZ_SEED=7 npm test -w server -- fuzz`. */
export const runs = (usual: number) => ({
  numRuns: Number(process.env.FUZZ_RUNS ?? usual),
  seed: Number(process.env.FUZZ_SEED ?? 1),
});

// prettier-ignore
const ODD_TEXTS = [
  '', ' ', '\0', 'a\0b', '\ud800', 'a\udc00b', '\u202e', '\u0301', '\ufdfa', 'İß', '👩‍👩‍👧', "'", '"', '\\', '%_', '%', '\r\n',
  "a' & !b:*", '{a,b}', '{{1}}', '$&', '../..', '__proto__', 'constructor', 'null', 'NaN', '-1', '1e400', '0x10',
  '2147483648', '9007199254740993', 'a\0@example.com', '\ud800@example.com', '+0', '+4477009001234567',
];
// prettier-ignore
const ODD_TIMES = [
  '0000-01-01T00:00:00Z', '0000-01-01T00:00:00+23:59', '0001-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59',
  '2026-02-30T00:00:00Z', '2026-01-01T00:00:00.1234567890123Z', '2026-01-01T00:00:00+16:00', 'infinity',
];
const ODD_NUMBERS = [0, -1, 0.5, 2 ** 31 - 1, 2 ** 31, 2 ** 53 - 1, -(2 ** 53), 2 ** 63, 1e308];
const NOBODY = '00000000-0000-0000-0000-000000000000';

export const oddText = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...ODD_TEXTS) },
  fc.string({ unit: 'binary' }),
);
export const oddTime = fc.constantFrom(...ODD_TIMES);
const oddScalar = fc.oneof(oddText, oddTime, fc.constantFrom(...ODD_NUMBERS, NOBODY, null, true));

export const oddValue: fc.Arbitrary<unknown> = fc.oneof(
  { weight: 6, arbitrary: oddScalar },
  fc.constantFrom(undefined, [], {}, [[]], { length: 1e9 }, { toString: 1 }, Array(1500).fill(null)),
  fc.array(oddScalar, { maxLength: 3 }),
  oddText.map((text) => text.repeat(700)),
);

/** Written as the server writes its own, in the shapes that its lists use. */
export const oddCursor = fc
  .oneof(
    fc.array(oddScalar, { maxLength: 4 }),
    fc.tuple(oddTime, fc.constant(NOBODY)),
    fc.tuple(fc.constantFrom(...ODD_NUMBERS)),
    fc.tuple(fc.constantFrom(...ODD_NUMBERS), oddText, fc.constant(NOBODY)),
  )
  .map((key) => Buffer.from(JSON.stringify(key)).toString('base64url'));

/** Three bytes a character and beyond compressing, which is what overfills an index. */
export const denseText = (length: number) =>
  Array.from({ length }, (_, at) => String.fromCharCode(0x4e00 + (((at * at) % 104_729) % 20_000))).join('');
