import { access, constants, mkdir } from 'node:fs/promises';
import { resolve } from 'node:path';
import { StartupError } from './settings';

/** Makes the folder if it is new, and returns its full path. */
export async function openDataFolder(path: string): Promise<string> {
  const folder = resolve(path);
  await mkdir(folder, { recursive: true, mode: 0o700 })
    .then(() => access(folder, constants.W_OK))
    .catch((error: NodeJS.ErrnoException) => {
      throw new StartupError(`DATA_DIR: cannot write to ${folder} (${String(error.code)}).`);
    });
  return folder;
}
