import type { z } from 'zod';
import { createApp, type TrustedSources } from './app';
import type { commonSettings } from './config/settings';
import type { Context, Environment } from './context';
import { startJobQueue } from './db/job-queue';
import { DatabaseUnavailable } from './db/sql';
import { startDueWorkTimer } from './due-work';
import { listen } from './listener';
import type { Module } from './modules/module';
import { AREA_MODULES } from './modules/all';
import { systemModule } from './system/system.routes';

export const MODULES: readonly Module[] = [systemModule, ...AREA_MODULES];

export interface ServerOptions extends TrustedSources {
  host: string;
  port: number;
  extraModules?: readonly Module[];
  /** Runs before the first request is taken. */
  prepare?(context: Context): Promise<void>;
  /** Tests turn the timer off, to show that no answer depends on it. */
  timer?: boolean;
}

export interface RunningServer {
  url: string;
  context: Context;
  /** Finishes what is under way, then closes the database. */
  stop(): Promise<void>;
}

export function serverOptions(settings: z.output<typeof commonSettings>): ServerOptions {
  return {
    host: settings.HOST,
    port: settings.PORT,
    trustedProxies: settings.TRUST_PROXY,
    allowedOrigins: settings.ALLOWED_ORIGINS,
  };
}

export async function startServer(environment: Environment, options: ServerOptions): Promise<RunningServer> {
  const modules = [...MODULES, ...(options.extraModules ?? [])];
  const background = new Set<Promise<void>>();
  const context: Context = {
    ...environment,
    modules,
    inventories: Object.fromEntries(
      modules.flatMap(({ inventory }) => (inventory ? [[inventory.kind, inventory]] : [])),
    ),
    jobs: await startJobQueue(environment.db, environment.log),
    inBackground(work) {
      const tracked: Promise<void> = work
        .catch((error: unknown) => {
          if (error instanceof DatabaseUnavailable) environment.log.warn(error.message);
          else environment.log.error({ err: error }, 'background work failed');
        })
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
  const stopTimer = options.timer === false ? undefined : startDueWorkTimer(context);
  return {
    url: listener.url,
    context,
    async stop() {
      stopTimer?.();
      await listener.close();
      while (background.size > 0) await Promise.all(background);
      await context.jobs.stop();
      await environment.db.close();
    },
  };
}
