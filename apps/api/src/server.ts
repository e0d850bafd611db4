import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { createApp } from './app';
import type { Context, Environment } from './context';
import { startJobQueue } from './db/job-queue';
import { startDueWorkTimer } from './due-work';
import type { Area } from './modules/area';
import { AREAS } from './modules/areas';

export interface ServerOptions {
  host: string;
  port: number;
  extraAreas?: readonly Area[];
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

export async function startServer(environment: Environment, options: ServerOptions): Promise<RunningServer> {
  const areas = [...AREAS, ...(options.extraAreas ?? [])];
  const background = new Set<Promise<void>>();
  const context: Context = {
    ...environment,
    areas,
    inventories: Object.fromEntries(areas.flatMap(({ inventory }) => (inventory ? [[inventory.kind, inventory]] : []))),
    jobs: await startJobQueue(environment.db, environment.log),
    inBackground(work) {
      const tracked: Promise<void> = work
        .catch((error: unknown) => environment.log.error({ err: error }, 'background work failed'))
        .then(() => void background.delete(tracked));
      background.add(tracked);
      return tracked;
    },
  };
  for (const [name, handler] of areas.flatMap((area) => Object.entries(area.jobs ?? {}))) {
    await context.jobs.work(name, (recordId) => handler(context, recordId));
  }
  await options.prepare?.(context);

  const server = createApp(context).listen(options.port, options.host);
  await once(server, 'listening');
  const stopTimer = options.timer === false ? undefined : startDueWorkTimer(context);
  const { port } = server.address() as AddressInfo;
  return {
    url: `http://${options.host.includes(':') ? `[${options.host}]` : options.host}:${port}`,
    context,
    async stop() {
      stopTimer?.();
      await once(server.close(), 'close');
      while (background.size > 0) await Promise.all(background);
      await context.jobs.stop();
      await environment.db.close();
    },
  };
}
