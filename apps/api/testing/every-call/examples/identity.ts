import { randomInt } from 'node:crypto';
import * as accounts from '@intercity/core/contract/identity/accounts';
import {
  listNotifications,
  markNotificationsRead,
  sendPromotion,
} from '@intercity/core/contract/identity/notifications';
import { DEMO_CODE } from '../../../src/demo/environment';
import { example, type Example } from '../example';
import type { Scene } from '../scene';

const newPhone = (): string => String(randomInt(48_000_000, 49_000_000));
const promotion = { title: 'Offer', body: 'Ten per cent off.' };

async function newSession({ traveller }: Scene): Promise<{ body: { refreshToken: string } }> {
  const { refreshToken } = await traveller.call(accounts.verifyCode, { body: { phone: newPhone(), code: DEMO_CODE } });
  return { body: { refreshToken } };
}

export const IDENTITY_EXAMPLES: Example[] = [
  example(accounts.requestCode, 'anyone', () => ({ body: { phone: newPhone() } })),
  example(accounts.verifyCode, 'anyone', () => ({ body: { phone: newPhone(), code: DEMO_CODE } })),
  example(accounts.refreshSession, 'anyone', newSession),
  example(accounts.signOut, 'anyone', newSession),
  example(
    markNotificationsRead,
    ['traveller'],
    async (scene) => {
      await scene.ticket();
      return {
        body: { ids: (await scene.traveller.call(listNotifications, { query: {} })).items.map(({ id }) => id) },
      };
    },
    {
      hadNoEffect: async ({ traveller }) => (await traveller.call(listNotifications, { query: {} })).unreadCount === 1,
    },
  ),
  example(sendPromotion, 'anyone', () => ({ body: { fr: promotion, ar: promotion, en: promotion } })),
];
