import type { Call } from '@intercity/core/contract/call';
import { SERVER_TIME_HEADER } from '@intercity/core/contract/system';
import compression from 'compression';
import express, { type Express } from 'express';
import type { Context } from './context';
import { dispatch } from './middleware/dispatch';
import { errorEnvelope } from './middleware/error-envelope';
import { Refusal } from './middleware/refusal';
import { webApp } from './middleware/web-app';

export function createApp(context: Context): Express {
  const app = express().disable('x-powered-by').disable('etag');
  app.use(compression());
  app.use((_request, response, next) => {
    response.setHeader(SERVER_TIME_HEADER, context.now());
    next();
  });
  // `/trips/days` must be tried before `/trips/:id`.
  const routes = context.areas
    .flatMap((area) => area.routes)
    .sort((first, second) => parameterCount(first.call) - parameterCount(second.call));
  for (const route of routes) {
    app[route.call.method.toLowerCase() as Lowercase<Call['method']>](route.call.path, ...dispatch(context, route));
  }
  for (const area of context.areas) if (area.pages) app.use(area.pages(context));
  app.use(webApp());
  app.use(() => {
    throw new Refusal('not_found');
  });
  return app.use(errorEnvelope(context.log));
}

function parameterCount(call: Call): number {
  return call.path.split(':').length;
}
