import { getHealth, getLiveness, getOpenApi, listCities } from '@intercity/core/contract/system';
import { findTowns } from '@intercity/core/rules/towns';
import { route } from '../../middleware/route';
import type { Area } from '../area';
import { describeApi } from './openapi';

export const systemArea: Area = {
  routes: [
    route(getHealth, async (context) => {
      await context.db.run('SELECT 1');
      return { now: context.now(), mode: context.mode };
    }),
    route(getLiveness, () => ({ ok: true as const })),
    route(getOpenApi, ({ areas }) => describeApi(areas)),
    route(listCities, (_context, { query }) => ({ items: findTowns(query.q ?? ''), nextCursor: null })),
  ],
};
