import { getManifest, syncScans } from '@intercity/core/contract/boarding';
import { route } from '../../middleware/route';
import type { Area } from '../area';
import { readManifest } from './manifest.service';
import { recordScans } from './scans.service';

export const boardingArea: Area = {
  routes: [
    route(getManifest, (context, { caller, params }) => readManifest(context, caller.orgId, params.id)),
    route(syncScans, async (context, { caller, body }) => ({
      results: await recordScans(context, caller, body.scans),
    })),
  ],
};
