import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{apps/server,packages,dev,scripts}/**/__tests__/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 45_000 } },
  },
});
