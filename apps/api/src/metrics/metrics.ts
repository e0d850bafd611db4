import { Counter, Gauge, Histogram, Registry } from 'prom-client';

/** What one process counts as it works. No label holds an id, a number or anything that a caller chose. */
export interface Metrics {
  registry: Registry;
  requestSeconds: Histogram<'method' | 'route'>;
  answers: Counter<'method' | 'route' | 'status'>;
  walletCalls: Counter<'wallet' | 'call' | 'outcome'>;
  smsCalls: Counter<'outcome'>;
  /** When each piece of due work last ran to its end, by `performance.now()`. */
  dueWorkDoneAt: Map<unknown, number>;
}

export function createMetrics(): Metrics {
  const registry = new Registry();
  const registers = [registry];
  const dueWorkDoneAt = new Map<unknown, number>();
  new Gauge({
    name: 'intercity_due_work_lateness_seconds',
    help: 'Time since the slowest piece of due work last ran to its end. Each is started every 2 seconds.',
    registers,
    collect() {
      const now = performance.now();
      this.set((now - Math.min(now, ...dueWorkDoneAt.values())) / 1000);
    },
  });
  return {
    registry,
    dueWorkDoneAt,
    requestSeconds: new Histogram({
      name: 'intercity_request_duration_seconds',
      help: 'Time taken to answer, by route.',
      labelNames: ['method', 'route'],
      buckets: [0.005, 0.02, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 10],
      registers,
    }),
    answers: new Counter({
      name: 'intercity_requests_total',
      help: 'Requests, by route and HTTP status. 499 is a caller who left before the answer.',
      labelNames: ['method', 'route', 'status'],
      registers,
    }),
    walletCalls: new Counter({
      name: 'intercity_wallet_calls_total',
      help: 'Exchanges with wallets (charge, check, page, notification), by outcome.',
      labelNames: ['wallet', 'call', 'outcome'],
      registers,
    }),
    smsCalls: new Counter({
      name: 'intercity_sms_calls_total',
      help: 'Messages handed to the SMS gateway, by outcome.',
      labelNames: ['outcome'],
      registers,
    }),
  };
}
