import type { Router } from 'express';
import type { Context, Tx } from './context';
import type { Route } from './route';

export type DueWork = (context: Context) => Promise<void>;

export interface OrdersToErase {
  userId: string;
  settledIds: string[];
  openIds: string[];
}

/** All that one part of the product adds to the server. An area that needs more of others declares its own fields. */
export interface Module {
  routes: readonly Route[];
  /** HTTP that is not part of the JSON contract, such as a wallet's pages. */
  pages?: (context: Context) => Router;
  /** Each is called every few seconds, so it must cost one indexed query when nothing is due. */
  dueWork?: readonly DueWork[] | ((context: Context) => DueWork[]);
  jobs?: Record<string, (context: Context, recordId: string) => Promise<void>>;
  /** Erases what this module's tables and files hold about a user whose account is being deleted. `phone` is the one that it had. */
  eraseUser?: (tx: Tx, userId: string, phone: string) => Promise<void>;
  /** Erases what it would take to repay a deleted user's orders. It is called again as those that are open get settled. */
  eraseRepayment?: (tx: Tx, orders: OrdersToErase) => Promise<void>;
}
