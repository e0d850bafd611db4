// Started by encoder.ts. It is JavaScript so that Node can run it from the source too.
import process from 'node:process';
import sharp from 'sharp';

// Each photo is encoded once, so libvips's cache would only hold memory.
sharp.cache(false);
// Each further thread holds strips of its own, and takes a core from the requests.
sharp.concurrency(1);

/**
 * @param {import('./encoder').Job} job
 * @returns {Promise<Buffer | import('./encoder').PictureHeader>}
 */
async function perform({ picture, into }) {
  if (!into) {
    const header = await sharp(picture, { limitInputPixels: false }).metadata();
    const { format, width, height, channels, depth, isProgressive, chromaSubsampling } = header;
    return { format, width, height, channels, depth, isProgressive, chromaSubsampling };
  }
  // sharp writes no metadata unless asked. It bears a camera's harmless warnings here, but not a cut file.
  return sharp(picture, { autoOrient: true, failOn: 'error' })
    .resize(into.edge, into.edge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .webp({ quality: into.quality })
    .toBuffer();
}

process.on('message', async (job) => process.send(await perform(job).catch(() => null)));
// The server has gone, so a photo under way has no one to go to.
process.on('disconnect', () => process.exit());
