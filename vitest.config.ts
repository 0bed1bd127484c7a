import { defineConfig } from 'vitest/config';

const SERVER_TESTS = 'test/{api,sync,teams}/**/*.test.ts';

const shared = {
  testTimeout: 60_000,
  hookTimeout: 60_000,
  expect: { requireAssertions: true, poll: { timeout: 30_000, interval: 20 } },
};

export default defineConfig({
  test: {
    // Tests mostly wait for servers. By default, two cores would get a single worker.
    maxWorkers: '100%',
    projects: [
      {
        test: {
          ...shared,
          name: 'logic',
          include: ['{apps,dev,packages,test}/**/*.test.ts'],
          exclude: ['**/node_modules/**', 'test/acceptance/**', SERVER_TESTS],
        },
      },
      // Loading the server costs more than most of these files' tests, so they share its modules.
      { test: { ...shared, name: 'server', include: [SERVER_TESTS], isolate: false } },
      'test/acceptance/vitest.config.ts',
    ],
  },
});
