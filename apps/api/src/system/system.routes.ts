import { getHealth, getLiveness, getOpenApi, listCities } from '@intercity/core/contract/system';
import { findTowns } from '@intercity/core/rules/towns';
import { route } from '../kernel/route';
import type { Module } from '../kernel/module';
import { describeApi } from './openapi';

export const systemModule: Module = {
  routes: [
    route(getHealth, async (context) => {
      await context.db.run('SELECT 1');
      return { now: context.now(), mode: context.mode };
    }),
    route(getLiveness, () => ({ ok: true as const })),
    route(getOpenApi, ({ modules }) => describeApi(modules)),
    route(listCities, (_context, { query }) => ({ items: findTowns(query.q ?? ''), nextCursor: null })),
  ],
};
