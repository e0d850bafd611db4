import type { CashRefund, CounterSale } from '../../contract/transport/counter';
import { excessOf, sumAmounts, type Amount } from '../money';
import { compact } from '../text';
import { paidFor } from './fares';
import { compareSeats } from './seats';

/** How long a claimed seat waits for the counter after its hold was due to end. */
export const CLAIM_MINUTES = 10;

export const sumOfRefunds = (refunds: readonly CashRefund[]): Amount =>
  sumAmounts(refunds.map(({ amountMRU }) => amountMRU));

export const refundsDue = ({ refunds }: CounterSale): CashRefund[] => refunds.filter(({ paidAt }) => paidAt === null);

/** The cash that voiding these seats gives back. */
export function cashBackFor(sale: CounterSale, seats: readonly string[]): Amount {
  const leaving = sale.passengers.filter(({ seat }) => seats.includes(seat));
  return paidFor(leaving, excessOf(sale.totalMRU, sumOfRefunds(sale.refunds))).amountMRU;
}

/** Seats as a clerk types them, such as "3a, ٣B". `unread` is what is left over. */
export function readSeats(typed: string): { seats: string[]; unread: string } {
  const words = typed
    .split(/[\s,;،+/]+(?![a-z])/i)
    .map((word) => compact(word).toUpperCase())
    .flatMap((word) => (/^(\d+[A-Z])+$/.test(word) ? (word.match(/\d+[A-Z]/g) ?? []) : word));
  const isSeat = (word: string): boolean => /^[1-9]\d?[A-Z]$/.test(word);
  return {
    seats: [...new Set(words.filter(isSeat))].sort(compareSeats),
    unread: words.find((word) => word !== '' && !isSeat(word)) ?? '',
  };
}
