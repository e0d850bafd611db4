import { spawnSync } from 'node:child_process';
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { cancelTrip } from '@intercity/core/contract/transport/timetable';
import { afterAll, describe, expect, it } from 'vitest';
import { listenOnLoopback } from '../../testing/loopback-server';
import { DOCS_DIR, manualBlock } from '../../testing/manual';
import { hasPrograms } from '../../testing/programs';
import { bookSeats, publishTrip } from '../../testing/purchases';
import { paymentNow, payWith, startRealWalletApi } from '../../testing/real-wallets';
import { metricsApp } from '../server/metrics-app';

const { api } = await startRealWalletApi();
const listener = await listenOnLoopback(metricsApp(api.context));
afterAll(listener.stop);

const scrape = async () => (await fetch(`${listener.url}/metrics`)).text();
const doc = (name: string) => readFileSync(join(DOCS_DIR, name), 'utf8');
const namesIn = (text: string, pattern: RegExp) => [...new Set(text.match(pattern))].sort();

it('the metrics count requests and wallets’ outcomes, and tell what waits and for how long', async () => {
  await api.context.jobs.stop();
  const [carrier, buyer] = [await api.staff('carrier'), await api.traveller()];
  const [cancelled, running] = [await publishTrip(carrier), await publishTrip(carrier)];
  const payment = await payWith(buyer, await bookSeats(buyer, cancelled.id, ['3A']), 'bankily');
  await expect.poll(() => paymentNow(buyer, payment), { timeout: 20_000 }).toMatchObject({ status: 'succeeded' });
  await carrier.call(cancelTrip, { params: { id: cancelled.id }, body: {} });
  await api.advance(60, { dueWork: false });
  await payWith(buyer, await bookSeats(buyer, running.id, ['3A']), 'click');
  await expect(bookSeats(await api.traveller(), running.id, ['3A'])).rejects.toThrow('seat_taken');
  await api.advance(60, { dueWork: false });

  const samples = [...(await scrape()).matchAll(/^intercity_(.*) (.*)$/gm)].map(([, name, value]) => [
    name,
    Number(value),
  ]);
  const minutes = (count: number) =>
    expect.toSatisfy((seconds: number) => seconds >= count * 60 && seconds < (count + 5) * 60);
  expect(Object.fromEntries(samples)).toMatchObject({
    'request_duration_seconds_count{method="POST",route="/holds"}': 3,
    'requests_total{method="POST",route="/holds",status="409"}': 1,
    database_up: 1,
    'database_connections{state="awaited"}': 0,
    'wallet_calls_total{wallet="bankily",call="charge",outcome="paid"}': 1,
    'backlog_items{kind="sms_queued"}': expect.toSatisfy((count: number) => count > 0),
    'backlog_oldest_seconds{kind="refunds_owed"}': minutes(120),
    'backlog_oldest_seconds{kind="payments_under_way"}': minutes(60),
    'backlog_oldest_seconds{kind="orders_overdue"}': minutes(50),
    'backlog_oldest_seconds{kind="payments_to_review"}': 0,
  });
});

it('the manual lists the metrics that are served, and the alerts use no other', async () => {
  const served = namesIn(await scrape(), /(?<=# TYPE )intercity_\w+/g);
  expect(namesIn(doc('monitoring.md'), /intercity_\w+/g)).toEqual(served);
  expect(served).toEqual(expect.arrayContaining(namesIn(doc('alerts.yml').replace('_bucket', ''), /intercity_\w+/g)));
});

describe.skipIf(!hasPrograms('promtool'))('promtool', () => {
  copyFileSync(join(DOCS_DIR, 'alerts.yml'), join(api.dataDir, 'alerts.yml'));
  function passes(command: string, input: string) {
    writeFileSync(join(api.dataDir, 'input'), input);
    const { status, stdout, stderr } = spawnSync('promtool', command.split(' '), {
      cwd: api.dataDir,
      input,
      encoding: 'utf8',
    });
    expect(status, stdout + stderr).toBe(0);
  }

  it('accepts the manual’s file, the alert rules and the metrics’ names', async () => {
    passes('check config input', manualBlock('monitoring.md', '# /etc/prometheus/'));
    passes('check metrics', (await scrape()).match(/^.*intercity_.*\n/gm)!.join(''));
  });

  it('sees each trouble raise its own alert and no other', () => {
    const oldest = (kind: string) => `intercity_backlog_oldest_seconds{kind="${kind}"}`;
    const reads = (le: string) => `intercity_request_duration_seconds_bucket{method="GET",route="/trips",le="${le}"}`;
    const [rising, zero] = ['0+60x30', '0+0x30'];
    const troubles = {
      IntercityDown: { 'up{job="intercity"}': zero },
      IntercityDatabaseDown: { intercity_database_up: zero },
      IntercityErrors: { 'intercity_requests_total{status="503"}': rising },
      IntercitySlow: { [reads('0.5')]: zero, [reads('1')]: rising, [reads('+Inf')]: rising },
      IntercityPoolFull: { 'intercity_database_connections{state="awaited"}': rising },
      IntercityWalletFailing: {
        'intercity_wallet_calls_total{wallet="bankily",call="charge",outcome="error"}': rising,
      },
      IntercityPaymentUnsettled: {
        [oldest('payments_under_way')]: '3600+60x30',
        [oldest('refunds_owed')]: '3600+60x30',
      },
      IntercityRefundUnpaid: { [oldest('refunds_owed')]: '172800+60x30' },
      IntercitySmsFailing: { 'intercity_sms_calls_total{outcome="error"}': rising },
      IntercitySmsQueueStuck: { [oldest('sms_queued')]: rising, 'intercity_requests_total{status="409"}': rising },
      IntercityDueWorkLate: { intercity_due_work_lateness_seconds: rising },
    };
    expect(Object.keys(troubles).sort()).toEqual(namesIn(doc('alerts.yml'), /(?<=alert: )\w+/g));
    const tests = Object.entries(troubles).map(([alert, series]) => ({
      interval: '1m',
      input_series: Object.entries(series).map(([name, values]) => ({ series: name, values })),
      promql_expr_test: [
        {
          expr: 'count by (alertname) (ALERTS{alertstate="firing"})',
          eval_time: '30m',
          exp_samples: [{ labels: `{alertname="${alert}"}`, value: 1 }],
        },
      ],
    }));
    passes('test rules input', JSON.stringify({ rule_files: ['alerts.yml'], tests }));
  });
});
