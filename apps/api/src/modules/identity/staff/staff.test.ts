import { getMe, verifyCode } from '@intercity/core/contract/identity/accounts';
import { editCompany, getCompany, uploadLogo } from '@intercity/core/contract/identity/company';
import {
  acceptInvitation,
  inviteStaff,
  leaveCompany,
  listStaff,
  removeStaffMember,
  setStaffLevel,
  withdrawInvitation,
} from '@intercity/core/contract/identity/staff';
import { getManifest } from '@intercity/core/contract/transport/boarding';
import { sellAtCounter } from '@intercity/core/contract/transport/counter';
import { cancelTrip } from '@intercity/core/contract/transport/timetable';
import { MINUTES_PER_DAY } from '@intercity/core/rules/time';
import { expect, it, vi } from 'vitest';
import { clientOf } from '../../../../testing/client';
import { PHOTO } from '../../../../testing/every-call/scene';
import { operate } from '../../../../testing/operator';
import { publishTrip } from '../../../../testing/purchases';
import { hire } from '../../../../testing/staff';
import { hasPostgres, startTestApi, type TestUser } from '../../../../testing/test-api';
import { addStaff, removeStaff } from '../../../production/staff';

const api = await startTestApi();
const invite = (manager: TestUser, phone: string, level = 'clerk') =>
  manager.call(inviteStaff, { body: { phone, level } });

it('an invited number is told by SMS, works at its level, and loses that at once when removed', async () => {
  const manager = await api.staff('carrier');
  const params = await publishTrip(manager);
  const invitation = await invite(manager, '٣٦ ٥٥ ٠٠ ٠١', 'driver');
  await vi.waitUntil(() => api.sentSms.some(({ to }) => to === '+22236550001'), 20_000);
  const { user, accessToken } = await api.anonymous.call(verifyCode, { body: { phone: '36550001', code: '123456' } });
  const member = clientOf(api.url, accessToken);
  const tryWork = async () => [
    (await member.attempt(getManifest, { params })).code,
    (await member.attempt(sellAtCounter, { params, body: { name: 'Buyer', seats: ['3A'] } })).code,
    (await member.attempt(cancelTrip, { params })).code,
  ];

  expect(user.invitations).toMatchObject([{ id: invitation.id, level: 'driver' }]);
  expect(await tryWork()).toEqual(['forbidden', 'forbidden', 'forbidden']);
  await member.call(acceptInvitation, { params: invitation });
  expect(await tryWork()).toEqual([undefined, 'forbidden', 'forbidden']);
  await manager.call(setStaffLevel, { params: user, body: { level: 'clerk' } });
  expect(await tryWork()).toEqual([undefined, undefined, 'forbidden']);
  await manager.call(removeStaffMember, { params: user });
  await member.attempt(acceptInvitation, { params: invitation });
  expect(await tryWork()).toEqual(['forbidden', 'forbidden', 'forbidden']);
});

it('an invitation ends when it is withdrawn, when its sender stops managing, and after a week', async () => {
  const [manager, guest] = [await api.staff('agency'), await api.traveller()];
  const accept = async (params: { id: string }) => (await guest.attempt(acceptInvitation, { params })).code;
  const withdrawn = await invite(manager, guest.phone);
  await manager.call(withdrawInvitation, { params: withdrawn });
  expect(await accept(withdrawn)).toBe('not_found');

  const partner = await hire(api, manager, 'manager');
  const orphaned = await invite(partner, guest.phone, 'manager');
  await manager.call(removeStaffMember, { params: partner });
  expect(await accept(orphaned)).toBe('not_found');

  const lapsed = await invite(manager, guest.phone);
  await api.advance(7 * MINUTES_PER_DAY, { dueWork: false });
  expect(await accept(lapsed)).toBe('not_found');
  expect(await guest.call(getMe)).toMatchObject({ roles: ['traveller'], invitations: [] });
});

it('no one works for two companies', async () => {
  const clerk = await hire(api, await api.staff('carrier'), 'clerk');
  const params = await invite(await api.staff('agency'), clerk.phone);
  expect((await clerk.attempt(acceptInvitation, { params })).code).toBe('works_elsewhere');
  await clerk.call(leaveCompany);
  expect((await clerk.call(acceptInvitation, { params })).roles).toEqual(['traveller', 'agency_staff']);
});

it('the last manager cannot leave, be removed or be demoted, except by the operator, who is warned', async () => {
  const manager = await api.staff('carrier');
  const clerk = await hire(api, manager, 'clerk');
  const replies = [
    await manager.attempt(leaveCompany),
    await manager.attempt(removeStaffMember, { params: manager }),
    await manager.attempt(setStaffLevel, { params: manager, body: { level: 'clerk' } }),
  ];
  expect(replies.map(({ code }) => code)).toEqual(['last_manager', 'last_manager', 'last_manager']);
  expect(await operate(api, removeStaff, { phone: manager.phone })).toContain('It has no manager');
  await operate(api, addStaff, { phone: clerk.phone, org: manager.orgId, level: 'Manager' });
  expect((await clerk.call(listStaff, { query: {} })).items).toMatchObject([{ id: clerk.id, level: 'manager' }]);
});

it.skipIf(!hasPostgres)('two managers who remove each other at once leave one', async () => {
  const first = await api.staff('carrier');
  const second = await hire(api, first, 'manager');
  await Promise.all([
    first.attempt(removeStaffMember, { params: second }),
    second.attempt(removeStaffMember, { params: first }),
  ]);
  const users = await Promise.all([first.call(getMe), second.call(getMe)]);
  expect(users.filter(({ level }) => level === 'manager')).toHaveLength(1);
});

it('a manager edits the names, logo and offices, but takes no rival’s name and overwrites no newer offices', async () => {
  const [manager, rival] = [await api.staff('carrier'), await api.staff('carrier')];
  const { offices: expectedOffices } = await manager.call(getCompany);
  const { id: logo } = await manager.call(uploadLogo, { file: PHOTO });
  const details = {
    name: 'Étoile du Nord',
    nameAr: 'نجمة الشمال',
    logo,
    offices: [{ city: 'atar', address: 'Marché', addressAr: 'السوق' }],
  };
  await manager.call(editCompany, { body: { ...details, expectedOffices } });

  expect((await manager.attempt(editCompany, { body: { offices: [], expectedOffices } })).code).toBe('offices_changed');
  for (const body of [{ name: 'ETOILE du  nord' }, { nameAr: 'نجمه الشمال' }])
    expect((await rival.attempt(editCompany, { body })).code).toBe('name_taken');
  expect(await manager.call(getCompany)).toMatchObject(details);
});
