import { moveAccount } from '@intercity/core/contract/support/new-number';
import { transact } from '../../../context';
import type { Module } from '../../module';
import { route } from '../../route';
import { accountMoved, moveToNumber } from './new-number.service';

export const newNumberModule: Module = {
  notices: [accountMoved],
  routes: [
    route(moveAccount, (context, { caller, body }) =>
      transact(context, (tx) => moveToNumber(tx, caller.id, body.phone, body.newPhone)),
    ),
  ],
};
