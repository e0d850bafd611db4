import { getHealth, getLiveness } from '@intercity/core/contract/system';
import type { RequestHandler } from 'express';
import { Refusal } from '../lib/refusal';

// A supervisor asks the process itself, not through the proxy.
const HEALTH_CHECKS = new Set<string>([getHealth.path, getLiveness.path]);

/** It refuses and does not redirect, so that a client that sent its token in clear finds out. */
export const httpsOnly: RequestHandler = (request, response, next) => {
  if (request.secure) response.setHeader('Strict-Transport-Security', 'max-age=31536000; includeSubDomains');
  else if (!HEALTH_CHECKS.has(request.path)) throw new Refusal('https_required');
  next();
};
