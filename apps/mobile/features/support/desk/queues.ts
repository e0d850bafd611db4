import { listDeletionRequests } from '@intercity/core/contract/support/deletion';
import {
  getOrderFile,
  getQueueCounts,
  listOwedRefunds,
  listUnsettledPayments,
} from '@intercity/core/contract/support/desk';
import { router } from 'expo-router';

export const QUEUE_POLL_MS = 15_000;

/** The answers that a decision about an order's money can change. */
export const AFTER_DECISION = {
  invalidates: [getOrderFile, getQueueCounts, listOwedRefunds, listUnsettledPayments, listDeletionRequests],
};

export function openOrderFile(id: string): void {
  router.push({ pathname: '/support/orders/[id]', params: { id } });
}
