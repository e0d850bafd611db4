import { randomInt } from 'node:crypto';
import * as accounts from '@intercity/core/contract/identity/accounts';
import { editCompany, uploadLogo } from '@intercity/core/contract/identity/company';
import {
  listNotifications,
  markNotificationsRead,
  sendPromotion,
} from '@intercity/core/contract/identity/notifications';
import { listSessions, revokeSession } from '@intercity/core/contract/identity/sessions';
import * as staff from '@intercity/core/contract/identity/staff';
import { DEMO_CODE } from '../../../src/demo/environment';
import { example, onRecord, type Example } from '../example';
import { PHOTO, type Scene } from '../scene';

const newPhone = (): string => String(randomInt(48_000_000, 49_000_000));
const offices = [{ city: 'nouakchott', address: 'Carrefour Madrid', addressAr: '' }];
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
      const about = (await scene.ticket()).id;
      return {
        body: { about, ids: (await scene.traveller.call(listNotifications, { query: {} })).items.map(({ id }) => id) },
      };
    },
    {
      hadNoEffect: async ({ traveller }) => (await traveller.call(listNotifications, { query: {} })).unreadCount === 1,
    },
  ),
  example(revokeSession, ['traveller'], async ({ traveller }) => {
    await traveller.call(accounts.verifyCode, { body: { phone: traveller.phone, code: DEMO_CODE } });
    const { items } = await traveller.call(listSessions, { query: {} });
    return { params: { id: String(items.find(({ current }) => !current)?.id) } };
  }),
  example(uploadLogo, 'anyone', () => ({ file: PHOTO })),
  example(
    editCompany,
    ['carrier'],
    async ({ carrier }) => ({
      body: { logo: (await carrier.call(uploadLogo, { file: PHOTO })).id, offices, expectedOffices: offices },
    }),
    { refusal: 'unknown_photo' },
  ),
  example(staff.inviteStaff, 'anyone', () => ({ body: { phone: '49000001', level: 'driver' } })),
  ...onRecord('invitation', ['carrier'], [staff.withdrawInvitation]),
  ...onRecord('invitation', ['traveller'], [staff.acceptInvitation, staff.declineInvitation]),
  ...onRecord('driver', ['carrier'], [staff.setStaffLevel], { level: 'clerk' }),
  ...onRecord('driver', ['carrier'], [staff.removeStaffMember]),
  example(sendPromotion, 'anyone', () => ({ body: { fr: promotion, ar: promotion, en: promotion } })),
];
