import {
  completeDeletion,
  listDeletionRequests,
  requestDeletion,
  withdrawDeletion,
} from '@intercity/core/contract/support/deletion';
import { transact } from '../../../kernel/context';
import { route } from '../../../kernel/route';
import type { Module } from '../../../kernel/module';
import { eraseDueAccounts, eraseSettledAccount, finishErasures } from './erasure.service';
import { dropDeletionRequest, queuedDeletions, recordDeletionRequest } from './requests.service';

export const deletionModule: Module = {
  dueWork: [eraseDueAccounts, finishErasures],
  routes: [
    route(requestDeletion, (context, { caller }) => transact(context, (tx) => recordDeletionRequest(tx, caller.id))),
    route(withdrawDeletion, async (context, { caller }) => {
      await transact(context, (tx) => dropDeletionRequest(tx, caller.id));
      return { ok: true as const };
    }),
    route(listDeletionRequests, (context, { query }) => queuedDeletions(context, query)),
    route(completeDeletion, async (context, { caller, params }) => {
      await transact(context, (tx) => eraseSettledAccount(tx, caller.id, params.id));
      return { ok: true as const };
    }),
  ],
};
