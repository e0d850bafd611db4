import { defineConfig } from 'vitest/config';
import { rowChecks } from './apps/api/testing/row-checks.ts';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Each file has a database and a server of its own, so they can share the loaded modules.
    isolate: false,
    projects: [
      {
        extends: true,
        test: { name: 'core', include: ['packages/*/src/**/*.test.ts'], setupFiles: 'packages/core/testing/seed.ts' },
      },
      {
        extends: true,
        plugins: [rowChecks()],
        test: { name: 'api', include: ['apps/api/**/*.test.ts'], globalSetup: 'apps/api/testing/global-setup.ts' },
      },
      { extends: true, test: { name: 'native', include: ['apps/mobile/native/*.test.ts'] } },
      { extends: true, test: { name: 'kept', include: ['apps/mobile/lib/kept/*.test.ts'] } },
    ],
  },
});
