import { hash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import type { Call } from '@intercity/core/contract/common/call';
import type { Request, Response } from 'express';

const MIN_BYTES_TO_COMPRESS = 400;
// Most answers fit one chunk of this size, which comes from Node's pool of buffers.
const GZIP = { chunkSize: 2048 };

/** Answers are a few kilobytes, so one call packs them for a third of what a stream costs, and they leave in one write. */
function packed(json: Buffer, request: Request, response: Response): Buffer {
  if (json.length < MIN_BYTES_TO_COMPRESS || !request.acceptsEncodings('gzip')) return json;
  response.setHeader('Content-Encoding', 'gzip');
  return gzipSync(json, GZIP);
}

/** Sends a handler's result: a file as it is, anything else as JSON. */
export function answer(call: Call, result: unknown, request: Request, response: Response): void {
  const body = call.mediaType ? (result as Buffer) : Buffer.from(JSON.stringify(result));
  response.statusCode = call.status ?? 200;
  const isPublicFile = call.mediaType !== undefined && call.access === 'public';
  response.setHeader('Cache-Control', isPublicFile ? 'public, max-age=31536000, immutable' : 'no-store');
  if (call.method === 'GET') {
    // Express's own check gives up on `Cache-Control: no-cache`, which fetch adds to every conditional request.
    const tag = `W/"${hash('sha1', body, 'base64url')}"`;
    response.setHeader('ETag', tag);
    if (request.headers['if-none-match'] === tag) return void response.writeHead(304).end();
  }
  response.setHeader('Content-Type', call.mediaType ?? 'application/json; charset=utf-8');
  response.end(call.mediaType?.startsWith('image/') ? body : packed(body, request, response));
}
