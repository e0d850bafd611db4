import { transact } from '../src/kernel/context';
import type { OperatorTx } from '../src/production/database';
import type { TestApi } from './test-api';

/** Runs one of the operator's commands on a test server's database, and gives what it prints. */
export function operate<Given extends unknown[]>(
  api: TestApi,
  command: (tx: OperatorTx, ...given: Given) => Promise<string>,
  ...given: Given
): Promise<string> {
  return transact(api.context, (tx) => command(tx, ...given));
}
