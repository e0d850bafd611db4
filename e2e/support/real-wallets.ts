import express from 'express';
import { startBankilySimulator, type BankilySimulator } from '../../apps/api/testing/bankily-simulator';
import { listenOnLoopback } from '../../apps/api/testing/loopback-server';
import { startTagPaySimulator, type TagPaySimulator } from '../../apps/api/testing/tagpay-simulator';
import { startServerProcess } from './demo-server';
import { demoAt, test as base } from './fixtures';

interface Wallets {
  bankily: BankilySimulator;
  click: TagPaySimulator;
  masrvi: TagPaySimulator;
}

async function freeAddress(): Promise<URL> {
  const probe = await listenOnLoopback(express());
  await probe.stop();
  return new URL(probe.url);
}

/** `demo` is here a server with the demo's accounts and no trips, whose wallets are the real adapters and their simulators. */
export const test = base.extend<object, { wallets: Wallets }>({
  wallets: [
    async ({ demoName: _ }, provide) => {
      const wallets = {
        bankily: await startBankilySimulator(),
        click: await startTagPaySimulator('click'),
        masrvi: await startTagPaySimulator('masrvi'),
      };
      await provide(wallets);
      await Promise.all(Object.values(wallets).map((wallet) => wallet.stop()));
    },
    { scope: 'worker' },
  ],
  demo: [
    async ({ wallets: { bankily, click, masrvi } }, provide) => {
      const { origin, port } = await freeAddress();
      click.merchantUrl = masrvi.merchantUrl = () => origin;
      const server = await startServerProcess(['apps/api/testing/wallet-server-process.ts'], {
        ...bankily.settings,
        ...click.settings,
        ...masrvi.settings,
        MASRVI_CONFIRMED_BY_SUPPORT: 'on',
        PUBLIC_URL: origin,
        PORT: port,
      });
      await provide(demoAt(origin, [click.url, masrvi.url]));
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
});
