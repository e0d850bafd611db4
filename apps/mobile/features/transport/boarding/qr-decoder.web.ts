import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

const overrides = { locateFile: (): string => decoderUrl };

/** Loads our own copy of the decoder, which expo-camera would otherwise fetch from a CDN. */
export async function preloadQrDecoder(): Promise<unknown> {
  const { prepareZXingModule, purgeZXingModule } = await import('barcode-detector');
  return prepareZXingModule({ overrides, fireImmediately: true }).catch((error: unknown) => {
    // A failed load is cached too.
    purgeZXingModule();
    throw error;
  });
}
