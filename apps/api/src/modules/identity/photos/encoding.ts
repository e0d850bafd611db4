import { LARGE_PHOTO_EDGE, type PhotoSize } from '@intercity/core/contract/identity/photos';
import { Refusal } from '../../../lib/refusal';
import { readHeader, toWebp, type PictureHeader } from './encoder';

const MAX_PIXELS = 64_000_000;
// A phone's 12 megapixels fit in every format.
const MAX_DECODED_BYTES = 50_000_000;
const MAX_EDGE = 16_384;
const SMALL_EDGE = 720;
const MAX_SMALL_BYTES = 25_000;

// Read before sharp sees the bytes, since it would also run its SVG, TIFF and other decoders on them.
const PHOTO_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;
const HEIC_SIGNATURE = /^.{4}ftyp(hei[cxms]|hev[cxms]|m[is]f1)/s;

/** Shrinks until it fits, so that the bound holds for any picture. */
async function encodeSmall(picture: Buffer, edge = SMALL_EDGE): Promise<Buffer> {
  const bytes = await toWebp(picture, edge, 70);
  return bytes.length < MAX_SMALL_BYTES ? bytes : encodeSmall(picture, Math.round(edge * 0.8));
}

/** Upright and without metadata. For a picture that is trusted; an upload goes through `encodeUpload`. */
export function encodePicture(picture: Buffer, size: PhotoSize): Promise<Buffer> {
  return size === 'small' ? encodeSmall(picture) : toWebp(picture, LARGE_PHOTO_EDGE, 82);
}

/** Only a baseline JPEG is shrunk as it is read. Any other picture takes memory for all of its pixels. */
function pixelLimit({ format, isProgressive, chromaSubsampling, channels, depth }: PictureHeader): number {
  if (format === 'jpeg' && !isProgressive) return MAX_PIXELS;
  const samples = format === 'webp' ? 4 : chromaSubsampling === '4:2:0' && channels === 3 ? 1.5 : channels;
  const sampleBytes = format === 'jpeg' || depth === 'ushort' ? 2 : 1;
  return Math.floor(MAX_DECODED_BYTES / (samples * sampleBytes));
}

export async function encodeUpload(file: Buffer): Promise<Record<PhotoSize, Buffer>> {
  const signature = file.toString('latin1', 0, 12);
  if (HEIC_SIGNATURE.test(signature)) throw new Refusal('heic_not_supported');
  if (!PHOTO_SIGNATURE.test(signature)) throw new Refusal('not_a_photo');
  const header = await readHeader(file);
  const [{ width, height }, maxPixels] = [header, pixelLimit(header)];
  if (width * height > maxPixels || Math.max(width, height) > MAX_EDGE)
    throw new Refusal('photo_too_many_pixels', { maxPixels, maxEdge: MAX_EDGE });
  const large = await encodePicture(file, 'large');
  return { large, small: await encodePicture(large, 'small') };
}
