import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    name: 'acceptance',
    globalSetup: '../browser/global-setup.ts',
    maxWorkers: 2,
    sequence: { groupOrder: 1 },
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { requireAssertions: true, poll: { timeout: 30_000, interval: 100 } },
  },
});
