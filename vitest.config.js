import { defineConfig } from 'vitest/config';

// The server has its own configuration, and the app's tests run on Jest.
export default defineConfig({
  test: {
    include: ['{contract,standin,testbed,bench,demo}/src/**/*.test.ts', 'scripts/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
