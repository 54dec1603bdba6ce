import { configDefaults, defineConfig } from 'vitest/config';

// These choose their own databases and stores, so they run once, as steps of their own.
const OPERATIONS = 'test/operations/*.test.ts';

export default defineConfig(({ mode }) => ({
  test: {
    // Only for what hangs. On a busy machine, one start of the server can take half a minute.
    testTimeout: 300_000,
    hookTimeout: 300_000,
    ...(mode === 'operations'
      ? { include: [OPERATIONS], maxWorkers: 1 }
      : { exclude: [...configDefaults.exclude, OPERATIONS], maxWorkers: 2 }),
  },
}));
