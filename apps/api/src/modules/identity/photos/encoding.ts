import { LARGE_PHOTO_EDGE, type PhotoSize } from '@intercity/core/contract/identity/photos';
import sharp, { type Metadata } from 'sharp';
import { Refusal } from '../../../refusal';

// Each photo is encoded once, so libvips's cache would only hold memory.
sharp.cache(false);
// Each further thread holds strips of its own, and takes a core from the requests.
sharp.concurrency(1);

const MAX_PIXELS = 64_000_000;
// Other pictures are decoded in strips, whose size follows their width.
const MAX_WHOLE_DECODE_BYTES = 80_000_000;
const MAX_EDGE = 16_384;
const ENCODE_SECONDS = 15;
const SMALL_EDGE = 720;
const MAX_SMALL_BYTES = 25_000;

// Read before sharp sees the bytes, since it would also run its SVG, TIFF and other decoders on them.
const PHOTO_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;
const HEIC_SIGNATURE = /^.{4}ftyp(hei[cxms]|hev[cxms]|m[is]f1)/s;

function encode(picture: Buffer, edge: number, quality: number): Promise<Buffer> {
  // sharp writes no metadata unless asked. It bears a camera's harmless warnings here, but not a cut file.
  return sharp(picture, { autoOrient: true, failOn: 'error' })
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .webp({ quality })
    .timeout({ seconds: ENCODE_SECONDS })
    .toBuffer();
}

/** Shrinks until it fits, so that the bound holds for any picture. */
async function encodeSmall(picture: Buffer, edge = SMALL_EDGE): Promise<Buffer> {
  const bytes = await encode(picture, edge, 70);
  return bytes.length < MAX_SMALL_BYTES ? bytes : encodeSmall(picture, Math.round(edge * 0.8));
}

/** Upright and without metadata. For a picture that is trusted; an upload goes through `encodeUpload`. */
export function encodePicture(picture: Buffer, size: PhotoSize): Promise<Buffer> {
  return size === 'small' ? encodeSmall(picture) : encode(picture, LARGE_PHOTO_EDGE, 82);
}

function refuseAsUnreadable(): never {
  throw new Refusal('not_a_photo');
}

/** An interlaced PNG, a progressive JPEG and a WebP are decoded whole, so fewer of their pixels fit. */
function pixelLimit({ format, isProgressive, channels, depth }: Metadata): number {
  const sampleBytes = format === 'jpeg' || depth === 'ushort' ? 2 : 1;
  if (format === 'webp') return MAX_WHOLE_DECODE_BYTES / 4;
  return isProgressive ? Math.floor(MAX_WHOLE_DECODE_BYTES / (channels * sampleBytes)) : MAX_PIXELS;
}

export async function encodeUpload(file: Buffer): Promise<Record<PhotoSize, Buffer>> {
  const signature = file.toString('latin1', 0, 12);
  if (HEIC_SIGNATURE.test(signature)) throw new Refusal('heic_not_supported');
  if (!PHOTO_SIGNATURE.test(signature)) refuseAsUnreadable();
  const header = await sharp(file, { limitInputPixels: false }).metadata().catch(refuseAsUnreadable);
  const [{ width, height }, maxPixels] = [header, Math.min(pixelLimit(header), MAX_PIXELS)];
  if (width * height > maxPixels || Math.max(width, height) > MAX_EDGE)
    throw new Refusal('photo_too_many_pixels', { maxPixels, maxEdge: MAX_EDGE });
  const large = await encodePicture(file, 'large').catch(refuseAsUnreadable);
  return { large, small: await encodePicture(large, 'small') };
}
