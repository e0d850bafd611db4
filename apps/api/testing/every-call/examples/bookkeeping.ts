import { listStaffActions } from '@intercity/core/contract/sales/history';
import { getMoney, getStatement, listTakings } from '@intercity/core/contract/sales/money';
import { dayOf, MINUTES_PER_DAY } from '@intercity/core/rules/time';
import { example, onRecord, type Example } from '../example';

export const BOOKKEEPING_EXAMPLES: Example[] = [
  ...onRecord('trip', ['carrier'], [listStaffActions]),
  ...onRecord('vehicle', ['agency'], [listStaffActions]),
  ...onRecord('request', ['agency'], [listStaffActions]),
  ...[getMoney, listTakings, getStatement].map((call) =>
    example(call, 'anyone', async (scene) => {
      await scene.ticket();
      return { query: { from: dayOf(scene.inMinutes(-MINUTES_PER_DAY)), to: dayOf(scene.inMinutes(0)) } };
    }),
  ),
];
