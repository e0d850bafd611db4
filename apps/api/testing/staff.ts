import type { StaffLevel } from '@intercity/core/contract/common/call';
import { readUser, setStaffRole } from '../src/modules/identity/accounts/users.service';
import type { TestApi, TestUser } from './test-api';

/** A new member of a manager's company. */
export async function hire(api: TestApi, manager: TestUser, level: StaffLevel): Promise<TestUser> {
  const member = await api.traveller();
  const { roles, orgId } = await readUser(api.context, manager.id);
  await setStaffRole(api.context, member.id, roles.find((role) => role !== 'traveller') ?? null, orgId, level);
  return member;
}
