import { getManifest, syncScans } from '@intercity/core/contract/transport/boarding';
import { route } from '../../../kernel/route';
import type { Module } from '../../../kernel/module';
import { readManifest } from './manifest.service';
import { recordScans } from './scans.service';

export const boardingModule: Module = {
  routes: [
    route(getManifest, (context, { caller, params }) => readManifest(context, caller.orgId, params.id)),
    route(syncScans, async (context, { caller, body }) => ({
      results: await recordScans(context, caller, body.scans),
    })),
  ],
};
