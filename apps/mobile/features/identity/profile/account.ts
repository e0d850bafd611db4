import { getMe, updateMe, type User } from '@intercity/core/contract/identity/accounts';
import type { RequestOf } from '@intercity/core/contract/call';
import type { UseMutationResult } from '@tanstack/react-query';
import { cacheAnswer } from '@/lib/api/cache';
import { useApiMutation } from '@/lib/api/hooks';
import { saveUser } from '@/lib/session/store';

export function useAccountUpdate(): UseMutationResult<User, Error, RequestOf<typeof updateMe>> {
  return useApiMutation(updateMe, {
    onSuccess: (changed) => {
      cacheAnswer(getMe, {}, changed);
      return saveUser(changed);
    },
  });
}
