import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';

// This file runs both from source and from the bundle, at different depths.
function packageRootAbove(folder: string): string {
  if (existsSync(join(folder, 'db', 'migrations'))) return folder;
  if (dirname(folder) === folder) throw new Error('The db/migrations folder is missing from this installation.');
  return packageRootAbove(dirname(folder));
}

const PACKAGE_ROOT = packageRootAbove(import.meta.dirname);
export const MIGRATIONS_DIR = join(PACKAGE_ROOT, 'db', 'migrations');
export const WEB_APP_DIR = join(PACKAGE_ROOT, 'dist', 'web');
