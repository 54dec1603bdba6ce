import { configDefaults, defineConfig } from 'vitest/config';

// These choose their own databases and stores, so they run once, as steps of their own.
const OPERATIONS = 'test/operations/*.test.ts';

export default defineConfig(({ mode }) => ({
  test: {
    hookTimeout: 120_000,
    ...(mode === 'operations'
      ? { include: [OPERATIONS], testTimeout: 240_000, maxWorkers: 1 }
      : { exclude: [...configDefaults.exclude, OPERATIONS], testTimeout: 90_000, maxWorkers: 2 }),
  },
}));
