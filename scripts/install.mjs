// Installs the workspace with pnpm, which npx fetches, so that Node and npm are all that a machine needs.
import { makeIfStale, run } from './toolbox.mjs';

// The options of an outer `npm install` or `npm pack` reach this script as variables, and pnpm would obey them.
const OUTER_OPTION = /^npm_config_(global|location|force|dry_run|json|omit|include|only|production|package_lock|save)/i;

makeIfStale({
  doing: 'Installing the dependencies',
  inputs: ['pnpm-lock.yaml'],
  output: 'node_modules',
  make: () =>
    run(
      'npx',
      [
        ...['--yes', 'pnpm@10.34.11', 'install', '--frozen-lockfile', '--ignore-scripts', '--prod=false'],
        ...['--reporter=append-only', '--config.confirm-modules-purge=false', '--config.update-notifier=false'],
      ],
      Object.fromEntries(Object.entries(process.env).filter(([name]) => !OUTER_OPTION.test(name))),
    ),
});
