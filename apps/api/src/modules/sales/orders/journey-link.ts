import type { JourneyLink } from '@intercity/core/contract/sales/journey-link';
import type { Tx } from '../../../kernel/context';
import type { StoredOrder } from './stored-order';

/** Journeys lie above the areas that make orders, so their module supplies this. */
export type JourneyLinker = (tx: Tx, order: StoredOrder, link: JourneyLink) => Promise<void>;

/** Joins a locked, unpaid order to the journey of the order that it is made from. */
export const linkOrder: JourneyLinker = async (tx, order, link) => {
  for (const { joinJourney } of tx.modules) await joinJourney?.(tx, order, link);
};

declare module '../../../kernel/module' {
  interface Module {
    joinJourney?: JourneyLinker;
  }
}
