import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: { name: 'core', include: ['packages/*/src/**/*.test.ts'], setupFiles: 'packages/core/testing/seed.ts' },
      },
      {
        extends: true,
        test: { name: 'api', include: ['apps/api/**/*.test.ts'], globalSetup: 'apps/api/testing/global-setup.ts' },
      },
    ],
  },
});
