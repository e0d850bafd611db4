// Installs, and builds whichever of the server and the web app is stale.
import './install.mjs';
import { makeIfStale, run } from './toolbox.mjs';

const shared = ['pnpm-lock.yaml', 'package.json', 'packages/core'];

makeIfStale({
  doing: 'Building the server',
  inputs: [...shared, 'apps/api', 'scripts/build-server.mjs'],
  output: 'dist/server',
  make: () => run(process.execPath, ['scripts/build-server.mjs']),
});

makeIfStale({
  doing: 'Building the web app',
  inputs: [...shared, 'apps/mobile', 'scripts/build-web.mjs'],
  output: 'dist/web',
  make: () => run(process.execPath, ['scripts/build-web.mjs', '--compress']),
});
