import { randomUUID } from 'node:crypto';
import { PHOTO_SIZES, type PhotoSize } from '@intercity/core/contract/identity/photos';
import type { Context, Scope, Tx } from '../../../context';
import { found, Refusal } from '../../../refusal';
import { encodeUpload } from './encoding';

/** An agency's photo is public; a user's is private. */
export type PhotoOwner = { agencyId: string; userId?: never } | { userId: string; agencyId?: never };

export function fileName(photoId: string, size: PhotoSize): string {
  return `${photoId}-${size}.webp`;
}

/** Re-encodes an upload and returns its id. It is slow work, so it takes no transaction. */
export async function storePhoto(context: Context, owner: PhotoOwner, file: Buffer): Promise<string> {
  const encoded = await encodeUpload(file);
  const photoId = randomUUID();
  // The row comes first: a file without one could never be found, and so never erased.
  await context.db.run(`INSERT INTO photos (id, agency_id, user_id, created_at) VALUES ($1, $2, $3, $4)`, [
    photoId,
    owner.agencyId ?? null,
    owner.userId ?? null,
    context.now(),
  ]);
  await Promise.all(PHOTO_SIZES.map((size) => context.photoFiles.write(fileName(photoId, size), encoded[size])));
  return photoId;
}

/** Any photo, even a private one: the caller decides who may see it. */
export async function readPhoto(scope: Scope, photoId: string, size: PhotoSize): Promise<Buffer> {
  return found(await scope.photoFiles.read(fileName(photoId, size)));
}

export async function readPublicPhoto(scope: Scope, photoId: string, size: PhotoSize): Promise<Buffer> {
  found(await scope.db.maybe(`SELECT id FROM photos WHERE id = $1 AND agency_id IS NOT NULL`, [photoId]));
  return readPhoto(scope, photoId, size);
}

/** Refuses unless each of these distinct photos is the owner's upload. */
export async function assertOwnPhotos({ db }: Scope, owner: PhotoOwner, photoIds: readonly string[]): Promise<void> {
  if (photoIds.length === 0) return;
  const own = await db.many(`SELECT id FROM photos WHERE id = ANY($1) AND (agency_id = $2 OR user_id = $3)`, [
    photoIds,
    owner.agencyId ?? null,
    owner.userId ?? null,
  ]);
  if (own.length < photoIds.length) throw new Refusal('unknown_photo');
}

/** The files go before the commit, so that a failure leaves the rows for the next attempt to find. */
export async function eraseUserPhotos(tx: Tx, userId: string): Promise<void> {
  const photos = await tx.db.many<{ id: string }>(`DELETE FROM photos WHERE user_id = $1 RETURNING id`, [userId]);
  await Promise.all(photos.flatMap(({ id }) => PHOTO_SIZES.map((size) => tx.photoFiles.remove(fileName(id, size)))));
}
