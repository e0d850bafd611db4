import * as z from 'zod';
import { defineCall } from '../common/call';
import { byId, done, id, instant, pageOf, pageQuery } from '../common/fields';
import { customer } from './threads';

/** An account has one request at most, which shares its id. */
const deletionRequest = z.object({ id, requestedAt: instant, dueAt: instant });
export type DeletionRequest = z.output<typeof deletionRequest>;

export const requestDeletion = defineCall({
  summary: 'Ask for the account to be deleted; a repeat keeps the first due date',
  method: 'POST',
  path: '/deletion-requests',
  access: 'signed_in',
  response: deletionRequest,
  status: 201,
});

export const withdrawDeletion = defineCall({
  summary: 'Keep the account after all',
  method: 'DELETE',
  path: '/deletion-requests',
  access: 'signed_in',
  response: done,
});

const queuedDeletion = deletionRequest.extend({
  customer,
  /** Orders that are not over, or that have an unsettled payment or an owed refund. */
  unsettledOrderIds: z.array(id),
});
export type QueuedDeletion = z.output<typeof queuedDeletion>;

export const listDeletionRequests = defineCall({
  summary: 'Deletion requests, soonest due first',
  method: 'GET',
  path: '/support/deletion-requests',
  access: ['support'],
  query: z.object(pageQuery),
  response: pageOf(queuedDeletion),
});

export const completeDeletion = defineCall({
  summary: 'Erase an account that asked for it and has nothing left to settle',
  method: 'POST',
  path: '/support/deletion-requests/:id/complete',
  access: ['support'],
  params: byId,
  response: done,
});
