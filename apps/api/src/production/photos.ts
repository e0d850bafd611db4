import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import { readSettings, StartupError } from '../config/settings';
import { requiredBucketSettings } from '../gateways/files/configured-bucket';
import { photoFolder } from '../gateways/files/folder';
import { s3Bucket } from '../gateways/files/s3';

const FILES_AT_ONCE = 8;

/** A file is deleted only once the bucket has given it back whole, so an interrupted move can be run again. */
export async function movePhotosToBucket(): Promise<string> {
  const settings = readSettings(requiredBucketSettings.extend({ DATA_DIR: z.string() }), process.env);
  const [folder, bucket] = [photoFolder(settings.DATA_DIR), s3Bucket(settings)];
  const path = join(settings.DATA_DIR, 'photos');
  const listed = await readdir(path).catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(`DATA_DIR: cannot read ${path} (${String(error.code)}).`);
  });
  const names = listed.filter((name) => name.endsWith('.webp'));

  const waiting = names.values();
  async function moveInTurn(): Promise<void> {
    for (const name of waiting) {
      const bytes = await folder.read(name);
      if (!bytes) continue;
      await bucket.write(name, bytes);
      if (!(await bucket.read(name))?.equals(bytes))
        throw new StartupError(`The bucket did not give ${name} back as it was sent, so it stays in the folder.`);
      await folder.remove(name);
    }
  }
  await Promise.all(Array.from({ length: FILES_AT_ONCE }, moveInTurn));
  return `Moved ${names.length} files to the bucket.`;
}
