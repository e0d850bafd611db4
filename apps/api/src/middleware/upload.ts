import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Request, Response } from 'express';
import multer from 'multer';
import { invalidField, Refusal } from '../lib/refusal';
import { turnsAt } from '../lib/turns';

const MAX_UPLOAD_BYTES = 15 * 1024 * 1024;
const LIMITS = { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 10, fieldSize: 10_000 };

// With three of anyone's uploads at most in the common line, the next person never waits behind a whole album.
const ownUploads = turnsAt('one user’s uploads', { atOnce: 3, longest: 24, waitMs: 80_000 });
const encoder = turnsAt('the photo encoder', { atOnce: 1, longest: 40, waitMs: 20_000 });

function receive(field: string, folder: string, request: Request, response: Response): Promise<string> {
  return new Promise((resolve, reject) => {
    // A caller who left while waiting sends no more events.
    if (request.destroyed) return reject(new Refusal('malformed_request'));
    void multer({ dest: folder, limits: LIMITS }).single(field)(request, response, (error: unknown) => {
      if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE')
        reject(new Refusal('too_large', { maxBytes: MAX_UPLOAD_BYTES }));
      else if (error) reject(new Refusal('malformed_request'));
      else if (request.file) resolve(request.file.path);
      else reject(invalidField(field, 'required'));
    });
  });
}

/** A file waits on disk, however slowly it arrives, and only one at a time is in memory. */
export function withUpload(
  { field, userId, request, response }: { field: string; userId: string; request: Request; response: Response },
  handle: (file: Buffer) => unknown,
): Promise<unknown> {
  return ownUploads.take(userId, async () => {
    const folder = await mkdtemp(join(tmpdir(), 'intercity-upload-'));
    try {
      const path = await receive(field, folder, request, response);
      return await encoder.take('all', async () => handle(await readFile(path)));
    } finally {
      await rm(folder, { recursive: true, force: true });
    }
  });
}
