import type { Call } from '@intercity/core/contract/common/call';
import { listDeletionRequests } from '@intercity/core/contract/support/deletion';
import {
  getOrderFile,
  getQueueCounts,
  listOwedRefunds,
  listUnsettledPayments,
  lookUpOrders,
} from '@intercity/core/contract/support/desk';
import { router } from 'expo-router';
import { toast } from '@/components/Toast';
import { useApiMutation, type Write } from '@/lib/api/hooks';
import { useT } from '@/lib/i18n/language';

export const QUEUE_POLL_MS = 15_000;

/** A write about an order's money, with all the answers that one can change. */
export function useDecision<C extends Call>(call: C, onSaved?: () => void): Write<C> {
  const t = useT();
  return useApiMutation(call, {
    invalidates: [
      getOrderFile,
      lookUpOrders,
      getQueueCounts,
      listOwedRefunds,
      listUnsettledPayments,
      listDeletionRequests,
    ],
    onSuccess() {
      toast(t('common.saved'));
      onSaved?.();
    },
  });
}

export function openOrderFile(id: string): void {
  router.push({ pathname: '/support/orders/[id]', params: { id } });
}
