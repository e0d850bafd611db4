import { minutesBetween } from '@intercity/core/rules/time';
import express, { type Express } from 'express';
import { collectDefaultMetrics, Gauge } from 'prom-client';
import type { Context } from '../kernel/context';
import { Unavailable } from '../lib/unavailable';
import { readBacklogs } from './backlogs';

/** Serves `/metrics` for Prometheus, on a port of its own. It answers while the database is down, and says so. */
export function metricsApp(context: Context): Express {
  const { registry } = context.metrics;
  collectDefaultMetrics({ register: registry });
  const gauge = (name: string, help: string, ...labelNames: string[]): Gauge =>
    new Gauge({ name, help, labelNames, registers: [registry] });
  const up = gauge('intercity_database_up', '1 if the database answered during this scrape.');
  const connections = gauge('intercity_database_connections', 'The pool: busy, idle, and awaited.', 'state');
  const sizes = gauge('intercity_backlog_items', 'What is waiting, across all processes.', 'kind');
  const ages = gauge('intercity_backlog_oldest_seconds', 'How long the oldest has waited, or 0.', 'kind');

  return express().get('/metrics', async (_request, response) => {
    for (const [state, count] of Object.entries(context.db.connections())) connections.set({ state }, count);
    const backlogs = await readBacklogs(context).catch((error: unknown) => {
      if (!(error instanceof Unavailable)) throw error;
      return undefined;
    });
    up.set(backlogs ? 1 : 0);
    for (const { kind, items, oldestSince } of backlogs ?? []) {
      sizes.set({ kind }, items);
      ages.set({ kind }, oldestSince ? Math.round(minutesBetween(oldestSince, context.now()) * 60) : 0);
    }
    response.type(registry.contentType).send(await registry.metrics());
  });
}
