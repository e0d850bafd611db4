import { Router } from 'express';
import staticFiles from 'express-static-gzip';
import { WEB_APP_DIR } from '../config/paths';

const NAMED_BY_CONTENT = /[/\\]assets[/\\][^/\\]+$/;

/** The app's web build, under /app, from the compressed copies that the build makes. */
export function webApp(folder = WEB_APP_DIR): Router {
  const files = staticFiles(folder, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      cacheControl: false,
      setHeaders: (response, path) =>
        response.setHeader(
          'Cache-Control',
          NAMED_BY_CONTENT.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        ),
    },
  });
  return Router({ strict: true })
    .get(['/', '/app'], (_request, response) => response.redirect('/app/'))
    .get(/^\/app\/[^.]*$/, (request, _response, next) => {
      // A path that is not a file is one of the app's screens.
      request.url = '/app/index.html';
      next();
    })
    .use('/app', files);
}
