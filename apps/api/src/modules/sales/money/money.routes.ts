import { getMoney, getStatement, listTakings } from '@intercity/core/contract/sales/money';
import type { Module } from '../../../kernel/module';
import { route } from '../../../kernel/route';
import { readMoney, takingsBySource } from './money.service';
import { writeCompanyStatement } from './statement.service';

export const moneyModule: Module = {
  routes: [
    route(getMoney, (context, { caller, query }) => readMoney(context, caller.orgId, query)),
    route(listTakings, (context, { caller, query }) => takingsBySource(context, caller.orgId, query)),
    route(getStatement, (context, { caller, query }) => writeCompanyStatement(context, caller, query)),
  ],
};
