import { moveAccount } from '@intercity/core/contract/support/new-number';
import { transact } from '../../../kernel/context';
import type { Module } from '../../../kernel/module';
import { route } from '../../../kernel/route';
import { accountMoved, moveToNumber } from './new-number.service';

export const newNumberModule: Module = {
  notices: [accountMoved],
  routes: [
    route(moveAccount, (context, { caller, body }) =>
      transact(context, (tx) => moveToNumber(tx, caller.id, body.phone, body.newPhone)),
    ),
  ],
};
