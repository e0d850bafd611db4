import type { Call } from '@intercity/core/contract/common/call';
import { SERVER_TIME_HEADER } from '@intercity/core/contract/system';
import express, { Router, type Express, type RequestHandler } from 'express';
import type { Context } from '../kernel/context';
import { appLinks, type PhoneApp } from '../middleware/app-links';
import { allowOrigins, pageHeaders } from '../middleware/browser-policy';
import { dispatch } from '../middleware/dispatch';
import { errorEnvelope } from '../middleware/error-envelope';
import { httpsOnly } from '../middleware/https-only';
import { rateLimits } from '../middleware/rate-limits';
import { recordRequests } from '../middleware/request-record';
import { Refusal } from '../lib/refusal';
import { webApp } from '../middleware/web-app';

export interface TrustedSources {
  /** The proxies whose X-Forwarded headers are believed. */
  trustedProxies?: string[];
  /** Other sites whose pages may call the API. */
  allowedOrigins?: string[];
  /** The app that may open this server's links. */
  phoneApp?: PhoneApp;
}

export function createApp(
  context: Context,
  { trustedProxies = [], allowedOrigins = [], phoneApp }: TrustedSources,
): Express {
  const app = express().disable('x-powered-by').disable('etag').set('trust proxy', trustedProxies);
  app.use(recordRequests(context));
  app.use((_request, response, next) => {
    response.setHeader(SERVER_TIME_HEADER, context.now());
    response.setHeader('X-Content-Type-Options', 'nosniff');
    next();
  });
  if (context.mode === 'production') app.use(httpsOnly);
  if (allowedOrigins.length > 0) app.use(allowOrigins(allowedOrigins));

  app.use(callRouter(context));

  // Not on the API's answers or the app's scripts, where they do nothing and a weak network pays for every byte.
  app.use(/^(?!\/app\/assets\/)/, pageHeaders);
  for (const module of context.modules) if (module.pages) app.use(module.pages(context));
  if (phoneApp) app.use(appLinks(phoneApp));
  app.use(webApp());
  app.use(() => {
    throw new Refusal('not_found');
  });
  return app.use(errorEnvelope(context.log));
}

/** Express tries routes one by one, so each first segment of a path has a router of its own. */
function callRouter(context: Context): RequestHandler {
  const limits = context.rateLimits ? rateLimits(context) : undefined;
  // `/trips/days` must be tried before `/trips/:id`.
  const routes = context.modules
    .flatMap((module) => module.routes)
    .sort((first, second) => parameterCount(first.call) - parameterCount(second.call));
  const routers = new Map(routes.map(({ call }) => [firstSegment(call.path), Router()]));
  for (const route of routes) {
    const method = route.call.method.toLowerCase() as Lowercase<Call['method']>;
    routers.get(firstSegment(route.call.path))?.[method](route.call.path, ...dispatch(context, route, limits));
  }
  return (request, response, next) => {
    const router = routers.get(firstSegment(request.path));
    return router ? router(request, response, next) : next();
  };
}

const firstSegment = (path: string): string | undefined => path.split('/', 2)[1]?.toLowerCase();

function parameterCount(call: Call): number {
  return call.path.split(':').length;
}
