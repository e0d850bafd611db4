/** A phone's decoder is part of the app. */
export function preloadQrDecoder(): Promise<unknown> {
  return Promise.resolve();
}
