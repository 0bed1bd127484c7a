import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    name: 'acceptance',
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { requireAssertions: true, poll: { timeout: 30_000 } },
  },
});
