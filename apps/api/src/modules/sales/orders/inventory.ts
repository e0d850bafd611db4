import type { SeatsOfDay, Source } from '@intercity/core/contract/sales/money';
import type { OrderKind } from '@intercity/core/contract/sales/orders';
import type { Instant } from '@intercity/core/rules/time';
import type { Scope, Tx } from '../../../kernel/context';
import type { StoredOrder } from './stored-order';

/** What one kind of order does with what it sells: seats or dates. Each write is made under the inventory's lock. */
export interface Inventory {
  kind: OrderKind;
  /** The order has just ended, as its `status` and `endedBy` say: free what it held. */
  release(tx: Tx, order: StoredOrder): Promise<void>;
  /** Money came after the deadline: take it all back if it is free and still on sale. On false, the caller undoes any writes. */
  retake(tx: Tx, order: StoredOrder): Promise<boolean>;
  /** The order has just been paid. */
  confirm(tx: Tx, order: StoredOrder): Promise<void>;
  /** Whether a user may read an order that has no owner, such as a counter sale to their number. */
  showsTo?(scope: Scope, order: StoredOrder, userId: string): Promise<boolean>;
  /** Names a company's own trips or vehicles among these ids. */
  describe(scope: Scope, organizationId: string, ids: string[]): Promise<Source[]>;
  seatsByDay?(scope: Scope, organizationId: string, start: Instant, end: Instant): Promise<SeatsOfDay[]>;
}

export function inventoryOf({ inventories }: Scope, { kind }: StoredOrder): Inventory {
  const inventory = inventories[kind];
  if (!inventory) throw new Error(`No module sells a ${kind}`);
  return inventory;
}

declare module '../../../kernel/module' {
  interface Module {
    inventory?: Inventory;
  }
}

declare module '../../../kernel/context' {
  interface Context {
    inventories: Partial<Record<OrderKind, Inventory>>;
  }
}
