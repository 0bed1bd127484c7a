import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'logic',
          include: ['{apps,dev,packages,test}/**/*.test.ts'],
          exclude: ['**/node_modules/**', 'test/acceptance/**'],
          testTimeout: 60_000,
          hookTimeout: 60_000,
          expect: { requireAssertions: true, poll: { timeout: 30_000, interval: 20 } },
        },
      },
      'test/acceptance/vitest.config.ts',
    ],
  },
});
