import { getMe } from '@intercity/core/contract/identity/accounts';
import { editCompany, getCompany } from '@intercity/core/contract/identity/company';
import {
  acceptInvitation,
  declineInvitation,
  inviteStaff,
  listInvitations,
  listStaff,
  removeStaffMember,
  setStaffLevel,
  withdrawInvitation,
} from '@intercity/core/contract/identity/staff';
import { cacheAnswer } from '@/lib/api/cache';
import { useApiMutation, useApiPages, useApiQuery, type Paged, type Read, type Write } from '@/lib/api/hooks';
import { CHANGES_ME } from '../profile/queries';

export function useCompany(): Read<typeof getCompany> {
  return useApiQuery(getCompany, {});
}

export function useEditCompany(): Write<typeof editCompany> {
  return useApiMutation(editCompany, {
    updates: (company) => cacheAnswer(getCompany, {}, company),
    invalidates: [getCompany, getMe],
  });
}

export function useStaff(): Paged<typeof listStaff> {
  return useApiPages(listStaff, { query: {} });
}

export function useSetLevel(): Write<typeof setStaffLevel> {
  return useApiMutation(setStaffLevel, { invalidates: [listStaff, listInvitations, getMe] });
}

export function useRemoveMember(): Write<typeof removeStaffMember> {
  return useApiMutation(removeStaffMember, { invalidates: [listStaff, listInvitations, getMe] });
}

export function useInvitations(): Paged<typeof listInvitations> {
  return useApiPages(listInvitations, { query: {} });
}

export function useInvite(): Write<typeof inviteStaff> {
  return useApiMutation(inviteStaff, { invalidates: [listInvitations] });
}

export function useWithdrawInvitation(): Write<typeof withdrawInvitation> {
  return useApiMutation(withdrawInvitation, { invalidates: [listInvitations, listStaff] });
}

export function useAcceptInvitation(): Write<typeof acceptInvitation> {
  return useApiMutation(acceptInvitation, CHANGES_ME);
}

export function useDeclineInvitation(): Write<typeof declineInvitation> {
  return useApiMutation(declineInvitation, CHANGES_ME);
}
