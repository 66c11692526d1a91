import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: { name: 'contract', include: ['contract/**/*.test.ts'] },
      },
      {
        extends: true,
        test: { name: 'server', include: ['server/**/*.test.ts'] },
      },
      {
        extends: true,
        test: {
          name: 'browser',
          include: ['e2e/browser/*.test.ts'],
          globals: true,
          testTimeout: 240_000,
        },
      },
      {
        extends: true,
        test: {
          name: 'package',
          include: ['e2e/package/*.test.ts'],
          testTimeout: 1_800_000,
        },
      },
    ],
  },
});
