import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import express from 'express';
import { z } from 'zod';
import { listenOnLoopback, type Debit, type LoopbackServer } from './loopback-server';

const MERCHANT_ID = '2001';
const NOTIFICATION_SECRET = 'a-simulated-secret-of-32-letters';
const NOTIFICATION_TRIES = 3;

const postedForm = z.object({
  sessionid: z.string(),
  merchantid: z.literal(MERCHANT_ID),
  amount: z.string().regex(/^\d+$/),
  currency: z.string(),
  purchaseref: z.string(),
  description: z.string().min(1),
  phonenumber: z.string().optional(),
  accepturl: z.url(),
  declineurl: z.url(),
});

/** How the wallet treats one payer. By default it takes the money and notifies once, before the browser returns. */
export interface TagPayConduct {
  refuses?: boolean;
  /** 0 drops the notification, and 2 repeats it. */
  notifications?: number;
  delayMs?: number;
}

export interface TagPaySimulator extends LoopbackServer {
  /** The server's settings for this wallet, but for PUBLIC_URL. */
  settings: Record<string, string>;
  debits: Debit[];
  /** The server that it notifies. */
  merchantUrl(): string;
  conduct(): TagPayConduct;
  opensSessions: boolean;
  /** The address, with its query, of each notification that it sent or dropped. */
  notifications: URL[];
}

/** TagPay's hosted page. Click's notifications name the amount, and Masrvi's do not. */
export async function startTagPaySimulator(wallet: 'click' | 'masrvi'): Promise<TagPaySimulator> {
  const sessions = new Set<string>();
  const app = express().use(express.urlencoded());

  async function notify(
    fields: Record<string, string>,
    { notifications = 1, delayMs = 0 }: TagPayConduct,
  ): Promise<void> {
    const spelt = Object.entries(fields).map(([name, value]): [string, string] => [
      wallet === 'click' ? name.toLowerCase() : name,
      value,
    ]);
    const path = `/wallets/${wallet}/notifications/${NOTIFICATION_SECRET}?${new URLSearchParams(spelt).toString()}`;
    simulator.notifications.push(new URL(path, simulator.merchantUrl()));
    await delay(delayMs);
    const send = async (): Promise<void> => {
      for (let tries = 0; tries < NOTIFICATION_TRIES; tries++) {
        const answer = await fetch(new URL(path, simulator.merchantUrl()), {
          headers: { 'x-forwarded-proto': 'https' },
        })
          .then((response) => response.text())
          .catch(() => 'no answer');
        if (answer === 'OK') return;
      }
    };
    await Promise.all(Array.from({ length: notifications }, send));
  }

  app.get('/online.php', ({ query }, response) => {
    if (query.merchantid !== MERCHANT_ID || !simulator.opensSessions) return void response.send('NOK:UNKNOWN_MERCHANT');
    const session = randomUUID();
    sessions.add(session);
    response.send(`OK:${session}`);
  });

  app.post('/online.php', async ({ body }, response) => {
    const form = postedForm.safeParse(body).data;
    if (!form || !sessions.delete(form.sessionid)) return void response.status(400).send('Bad form or session');
    const conduct = simulator.conduct();
    const reference = `${wallet}-${randomUUID().slice(0, 13)}`;
    if (!conduct.refuses)
      simulator.debits.push({ paymentId: form.purchaseref, reference, amountMRU: String(Number(form.amount) / 100) });
    await notify(
      {
        Status: conduct.refuses ? 'NOK' : 'OK',
        purchaseRef: form.purchaseref,
        paymentRef: reference,
        payId: form.sessionid,
        mobile: form.phonenumber ?? '',
        timestamp: String(Date.now()),
        error: conduct.refuses ? 'PAYMENT_FAILED' : '',
        ...(wallet === 'click' && { amount: form.amount, currency: form.currency }),
      },
      conduct,
    );
    response.redirect(303, conduct.refuses ? form.declineurl : form.accepturl);
  });

  const server = await listenOnLoopback(app);
  const prefix = wallet.toUpperCase();
  const simulator: TagPaySimulator = {
    ...server,
    settings: {
      [`${prefix}_URL`]: `${server.url}/online.php`,
      [`${prefix}_MERCHANT_ID`]: MERCHANT_ID,
      [`${prefix}_NOTIFICATION_SECRET`]: NOTIFICATION_SECRET,
      [`${prefix}_NOTIFICATION_SOURCES`]: '127.0.0.1',
    },
    debits: [],
    merchantUrl() {
      throw new Error('Set merchantUrl before anyone pays');
    },
    conduct: () => ({}),
    opensSessions: true,
    notifications: [],
  };
  return simulator;
}

export interface OpenedPage {
  status: number;
  html: string;
  /** Posts the page's form, as a browser would, with any fields that the payer tampers with. */
  submit(changes?: Record<string, string>): Promise<void>;
}

export async function openPaymentPage(url: string | URL): Promise<OpenedPage> {
  const response = await fetch(url, { headers: { 'x-forwarded-proto': 'https' } });
  const html = await response.text();
  const fields = [...html.matchAll(/name="(\w+)" value="([^"]*)"/g)].map(
    ([, name = '', value = '']) => [name, value] as const,
  );
  return {
    status: response.status,
    html,
    async submit(changes) {
      const action = /action="([^"]+)"/.exec(html)?.[1];
      if (!action) throw new Error(`The page (${response.status}) has no form`);
      const body = new URLSearchParams({ ...Object.fromEntries(fields), ...changes });
      const posted = await fetch(action, { method: 'POST', body, redirect: 'manual' });
      const text = await posted.text();
      if (posted.status !== 303) throw new Error(`The wallet refused the form: ${text}`);
    },
  };
}
