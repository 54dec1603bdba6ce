import { expect, test } from 'vitest';
import { tally } from './tally';

test.each([
  ['Vitest', ' Test Files  1 failed | 3 passed (4)\n      Tests  2 failed | 30 passed | 1 skipped (33)\n'],
  [
    'Jest',
    'Test Suites: 1 failed, 3 passed, 4 total\nTests:       2 failed, 1 skipped, 30 passed, 33 total\n',
  ],
  ['Playwright', '  2 failed\n    tests/a.test.ts:3:1 › 5 passed notes\n  1 skipped\n  30 passed (1.2m)\n'],
])('reads the closing lines of %s', (_runner, output) => {
  expect(tally({ ok: false, output })).toEqual({ passed: 30, failed: 2, skipped: 1 });
});

test('a runner that exits in error fails, though every test passed', () => {
  expect(tally({ ok: false, output: '      Tests  3 passed (3)\n     Errors  1 error' }).failed).toBe(1);
});
