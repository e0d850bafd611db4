import { setTimeout as delay } from 'node:timers/promises';
import type { z } from 'zod';
import { createApp, type TrustedSources } from './app';
import { logFailure } from '../config/logger';
import type { commonSettings } from '../config/settings';
import type { Context, Environment } from '../kernel/context';
import { startJobQueue } from '../db/job-queue';
import { startDueWorkTimer } from '../kernel/due-work';
import { listen } from './listener';
import { countedSms, countedWallet } from '../metrics/counted-gateways';
import { createMetrics } from '../metrics/metrics';
import { metricsApp } from './metrics-app';
import { idempotencyModule } from '../middleware/idempotency-keys';
import type { Module } from '../kernel/module';
import { AREA_MODULES } from '../modules/all';
import { systemModule } from '../system/system.routes';

// A wallet call that is cut short is safe: its payment was recorded first, and the next process checks it.
const STOP_MS = 25_000;

export const MODULES: readonly Module[] = [systemModule, idempotencyModule, ...AREA_MODULES];

export interface ServerOptions extends TrustedSources {
  host: string;
  port: number;
  /** Where Prometheus reads the metrics. Without it, they are not served. */
  metricsAt?: { host: string; port: number };
  extraModules?: readonly Module[];
  /** Runs before the first request is taken. */
  prepare?(context: Context): Promise<void>;
  /** Tests turn the timer off, to show that no answer depends on it. */
  timer?: boolean;
}

export interface RunningServer {
  url: string;
  metricsUrl: string | undefined;
  context: Context;
  /** Finishes what is under way, then closes the database. It gives up after 25 s, and the process must then exit. */
  stop(): Promise<void>;
}

export function serverOptions(settings: z.output<typeof commonSettings>): ServerOptions {
  return {
    host: settings.HOST,
    port: settings.PORT,
    metricsAt:
      settings.METRICS_PORT === undefined ? undefined : { host: settings.METRICS_HOST, port: settings.METRICS_PORT },
    trustedProxies: settings.TRUST_PROXY,
    allowedOrigins: settings.ALLOWED_ORIGINS,
    phoneApp: {
      id: settings.APP_ID,
      androidCertificates: settings.ANDROID_CERT_SHA256,
      appleTeamId: settings.APPLE_TEAM_ID,
    },
  };
}

export async function startServer(environment: Environment, options: ServerOptions): Promise<RunningServer> {
  const modules = [...MODULES, ...(options.extraModules ?? [])];
  const background = new Set<Promise<void>>();
  const [metrics, stopping] = [createMetrics(), new AbortController()];
  const context: Context = {
    ...environment,
    wallets: environment.wallets.map((wallet) => countedWallet(wallet, metrics)),
    sms: countedSms(environment.sms, metrics),
    metrics,
    stopping: stopping.signal,
    modules,
    inventories: Object.fromEntries(
      modules.flatMap(({ inventory }) => (inventory ? [[inventory.kind, inventory]] : [])),
    ),
    jobs: await startJobQueue(environment.db, environment.log),
    commitNow: () => Promise.resolve(),
    inBackground(work) {
      const tracked: Promise<void> = work
        .catch((error: unknown) => logFailure(environment.log, error, 'background work failed'))
        .then(() => void background.delete(tracked));
      background.add(tracked);
      return tracked;
    },
  };
  for (const [name, handler] of modules.flatMap((module) => Object.entries(module.jobs ?? {}))) {
    await context.jobs.work(name, (recordId) => handler(context, recordId));
  }
  await options.prepare?.(context);

  const listener = await listen(createApp(context, options), options.host, options.port);
  const { metricsAt } = options;
  const metricsListener = metricsAt && (await listen(metricsApp(context), metricsAt.host, metricsAt.port, 'METRICS_'));
  if (options.timer !== false) startDueWorkTimer(context);

  async function finish(): Promise<void> {
    stopping.abort();
    await Promise.all([listener.close(), metricsListener?.close()]);
    while (background.size > 0) await Promise.all(background);
    await context.jobs.stop();
    await environment.db.close();
  }
  return {
    url: listener.url,
    metricsUrl: metricsListener && `${metricsListener.url}/metrics`,
    context,
    async stop() {
      const isLate = await Promise.race([finish(), delay(STOP_MS, true, { ref: false })]);
      if (isLate) environment.log.warn('Stopped with work still under way. The next process takes it up.');
    },
  };
}
