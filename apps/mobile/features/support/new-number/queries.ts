import { moveAccount } from '@intercity/core/contract/support/new-number';
import { useApiMutation, type Write } from '@/lib/api/hooks';

export function useMoveAccount(): Write<typeof moveAccount> {
  return useApiMutation(moveAccount, { changes: ['orders'] });
}
