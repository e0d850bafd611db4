import { randomUUID } from 'node:crypto';
import { PHOTO_SIZES, type PhotoSize } from '@intercity/core/contract/identity/photos';
import { MINUTES_PER_DAY, minutesBetween, plusMinutes, type Instant } from '@intercity/core/rules/time';
import type { Context, Scope, Tx } from '../../../kernel/context';
import { found, Refusal } from '../../../lib/refusal';
import { encodeUpload } from './encoding';

// A photo stays for as long as a record holds it: a migration names each such column with `CALL keep_photos_of`.

export const PHOTOS_A_DAY = { user: 30, organization: 300 };
const REMOVALS_A_TURN = 100;

/** A carrier's or an agency's photo is public unless it says otherwise. A user's is private. */
export type PhotoOwner =
  { agencyId: string; isPrivate?: boolean; userId?: never } | { userId: string; agencyId?: never; isPrivate?: never };

export function fileName(photoId: string, size: PhotoSize): string {
  return `${photoId}-${size}.webp`;
}

async function refuseOverQuota({ db, now }: Scope, owner: PhotoOwner): Promise<void> {
  const since = plusMinutes(now(), -MINUTES_PER_DAY);
  const photosADay = PHOTOS_A_DAY[owner.userId ? 'user' : 'organization'];
  const oldest = await db.maybe<{ createdAt: Instant }>(
    `SELECT created_at FROM photos WHERE (agency_id = $1 OR user_id = $2) AND created_at > $3 AND uses IS NOT NULL
     ORDER BY created_at DESC OFFSET $4 LIMIT 1`,
    [owner.agencyId ?? null, owner.userId ?? null, since, photosADay - 1],
  );
  if (oldest)
    throw new Refusal('rate_limited', {
      photosADay,
      retryAfterSeconds: Math.ceil(minutesBetween(since, oldest.createdAt) * 60),
    });
}

/** Re-encodes an upload and returns its id. It is slow work, so it takes no transaction. */
export async function storePhoto(context: Context, owner: PhotoOwner, file: Buffer): Promise<string> {
  await refuseOverQuota(context, owner);
  const encoded = await encodeUpload(file);
  const photoId = randomUUID();
  // The row comes first: a file without one could never be found, and so never erased.
  await context.db.run(
    `INSERT INTO photos (id, agency_id, user_id, is_private, uses, created_at) VALUES ($1, $2, $3, $4, 0, $5)`,
    [photoId, owner.agencyId ?? null, owner.userId ?? null, owner.isPrivate ?? false, context.now()],
  );
  await Promise.all(PHOTO_SIZES.map((size) => context.photoFiles.write(fileName(photoId, size), encoded[size])));
  return photoId;
}

/** Any photo, even a private one: the caller decides who may see it. */
export async function readPhoto(scope: Scope, photoId: string, size: PhotoSize): Promise<Buffer> {
  return found(await scope.photoFiles.read(fileName(photoId, size)));
}

export async function readPublicPhoto(scope: Scope, photoId: string, size: PhotoSize): Promise<Buffer> {
  found(
    await scope.db.maybe<{ id: string }>(
      `SELECT id FROM photos WHERE id = $1 AND agency_id IS NOT NULL AND NOT is_private AND (was_used AND uses = 0) IS NOT TRUE`,
      [photoId],
    ),
  );
  return readPhoto(scope, photoId, size);
}

/** Refuses unless each of these distinct photos is the owner's upload. The lock keeps them until they are attached. */
export async function assertOwnPhotos({ db }: Scope, owner: PhotoOwner, photoIds: readonly string[]): Promise<void> {
  if (photoIds.length === 0) return;
  const own = await db.many(
    `SELECT id FROM photos WHERE id = ANY($1) AND (agency_id = $2 OR user_id = $3) AND NOT discarded FOR KEY SHARE`,
    [photoIds, owner.agencyId ?? null, owner.userId ?? null],
  );
  if (own.length < photoIds.length) throw new Refusal('unknown_photo');
}

export async function makePhotosPrivate({ db }: Tx, photoIds: readonly string[]): Promise<void> {
  if (photoIds.length > 0) await db.run(`UPDATE photos SET is_private = true WHERE id = ANY($1)`, [photoIds]);
}

/** The files go with the next due work, since the store may be across a network. */
export async function eraseUserPhotos({ db }: Tx, userId: string): Promise<void> {
  await db.run(`UPDATE photos SET discarded = true WHERE user_id = $1`, [userId]);
}

/** Removes erased photos, and those over a day old that no record holds. A failure leaves the row for the next turn. */
export async function removeUnusedPhotos({ db, now, photoFiles, stopping }: Context): Promise<void> {
  const unused = await db.many<{ id: string }>(
    `UPDATE photos SET discarded = true WHERE id = ANY(ARRAY(
       SELECT id FROM photos WHERE discarded OR (uses = 0 AND created_at <= $1) LIMIT ${REMOVALS_A_TURN} FOR UPDATE SKIP LOCKED
     )) RETURNING id`,
    [plusMinutes(now(), -MINUTES_PER_DAY)],
  );
  for (const { id } of unused) {
    if (stopping.aborted) return;
    await Promise.all(PHOTO_SIZES.map((size) => photoFiles.remove(fileName(id, size))));
    await db.run(`DELETE FROM photos WHERE id = $1`, [id]);
  }
}
