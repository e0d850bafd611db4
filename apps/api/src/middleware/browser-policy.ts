import { SERVER_TIME_HEADER } from '@intercity/core/contract/system';
import cors from 'cors';
import type { RequestHandler } from 'express';
import helmet from 'helmet';
import { REQUEST_ID_HEADER } from './request-record';

/** For pages and files. The demo is opened over plain HTTP, so nothing here upgrades a request. */
export const pageHeaders = helmet({
  strictTransportSecurity: false,
  xFrameOptions: { action: 'deny' },
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'none'"],
      // The QR reader is WebAssembly.
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      // react-native-web writes its style sheet at run time.
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", 'data:', 'blob:'],
      // A picked photo is read back from its own blob or data address.
      connectSrc: ["'self'", 'data:', 'blob:'],
      mediaSrc: ['blob:'],
      workerSrc: ["'self'"],
      manifestSrc: ["'self'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
    },
  },
});

/** Lets a web app that is served from one of these origins call the API. */
export function allowOrigins(origins: string[]): RequestHandler {
  return cors({
    origin: origins,
    exposedHeaders: ['ETag', 'Retry-After', SERVER_TIME_HEADER, REQUEST_ID_HEADER],
    maxAge: 7200,
  });
}
