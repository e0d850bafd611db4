import { getMe, updateMe, type User } from '@intercity/core/contract/identity/accounts';
import { listSessions, revokeSession } from '@intercity/core/contract/identity/sessions';
import { leaveCompany } from '@intercity/core/contract/identity/staff';
import { cacheAnswer } from '@/lib/api/cache';
import { useApiMutation, useApiPages, type Paged, type Write } from '@/lib/api/hooks';
import { saveUser } from '@/lib/session/store';

/** The effects of a write that answers with the user. */
export const CHANGES_ME = {
  updates(user: User): void {
    cacheAnswer(getMe, {}, user);
    void saveUser(user);
  },
  invalidates: [getMe],
};

export function useAccountUpdate(): Write<typeof updateMe> {
  return useApiMutation(updateMe, CHANGES_ME);
}

export function useLeaveCompany(): Write<typeof leaveCompany> {
  return useApiMutation(leaveCompany, CHANGES_ME);
}

export function useSessions(): Paged<typeof listSessions> {
  return useApiPages(listSessions, { query: {} });
}

export function useRevokeSession(): Write<typeof revokeSession> {
  return useApiMutation(revokeSession, { invalidates: [listSessions] });
}
