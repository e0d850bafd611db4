import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { FileStore } from './file-store';

/** A folder that several processes may share. */
export function photoFolder(dataDir: string): FileStore {
  const folder = join(dataDir, 'photos');
  return {
    async write(name, bytes) {
      await mkdir(folder, { recursive: true });
      // Renamed into place, so that no reader or backup sees half a file.
      const draft = join(folder, `${randomUUID()}.part`);
      await writeFile(draft, bytes, { flush: true });
      await rename(draft, join(folder, name));
    },
    read: (name) =>
      readFile(join(folder, name)).catch((error: unknown) => {
        if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
        return undefined;
      }),
    remove: (name) => rm(join(folder, name), { force: true }),
  };
}
