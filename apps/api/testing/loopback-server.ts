import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Express } from 'express';

export interface LoopbackServer {
  url: string;
  /** Also cuts the connections that are waiting for an answer. */
  stop(): Promise<void>;
}

export async function listenOnLoopback(app: Express): Promise<LoopbackServer> {
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async stop() {
      if (!server.listening) return;
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}

/** Money that a simulated wallet took. */
export interface Debit {
  /** Our payment's id, as the wallet was told it. */
  paymentId: string;
  reference: string;
  amountMRU: string;
}
