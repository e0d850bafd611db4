import type { Request, Response } from 'express';
import multer from 'multer';
import { invalidField, Refusal } from '../refusal';

const MAX_UPLOAD_BYTES = 15 * 1024 * 1024;
const uploads = multer({ limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 10, fieldSize: 10_000 } });

export function readUpload(field: string, request: Request, response: Response): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    void uploads.single(field)(request, response, (error: unknown) => {
      if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE')
        reject(new Refusal('too_large', { maxBytes: MAX_UPLOAD_BYTES }));
      else if (error) reject(new Refusal('malformed_request'));
      else if (request.file) resolve(request.file.buffer);
      else reject(invalidField(field, 'required'));
    });
  });
}
