import type { Order } from '@intercity/core/contract/sales/orders';
import type { Payment } from '@intercity/core/contract/sales/payments';
import type { Manifest, Passenger } from '@intercity/core/contract/transport/boarding';
import type { Booking } from '@intercity/core/contract/transport/bookings';
import { subtractAmount, sumAmounts } from '@intercity/core/rules/money';

function wasPaid({ status, refundedMRU }: Order): boolean {
  return ['confirmed', 'used', 'active', 'returned'].includes(status) || refundedMRU !== '0';
}

/** An old record does not say how a past attempt ended, and only the server may say that nothing was charged. */
function moneyStateOf(order: Order): Order['moneyState'] {
  if (wasPaid(order)) return 'paid';
  if (order.paymentUnderWay) return 'under_way';
  return order.paymentId === null ? 'unpaid' : 'unconfirmed';
}

const unitPriceOf = ({ lines }: Order, wanted: string): string =>
  lines.find(({ kind }) => kind === wanted)?.unitMRU ?? '0';

const refundsOf = ({ refunds }: Payment): string => sumAmounts(refunds.map(({ amountMRU }) => amountMRU));

/** A manifest's passengers were numbered in the order of their seats. A payment's number is not known. */
function numberOf(passenger: Passenger, manifest?: Partial<Manifest>): number | undefined {
  const party = manifest?.passengers?.filter(({ bookingId }) => bookingId === passenger.bookingId);
  return party && party.indexOf(passenger) + 1;
}

/**
 * What a record of an earlier release gets for each field added since, by the field's name. A field that is not listed
 * gets null. Each function is given the old object that lacks the field, then the object that holds that one. The values
 * show only until the phone is next online.
 */
export const ADDED_FIELDS: Record<string, (old: never, owner: never) => unknown> = {
  // Identity
  level: ({ orgId }: { orgId: string | null }) => (orgId === null ? null : 'manager'),
  invitations: () => [],

  // Sales
  checkoutId: ({ id }: Order) => id,
  moneyState: moneyStateOf,
  keptMRU: (order: Order) => (wasPaid(order) ? subtractAmount(order.totalMRU, order.refundedMRU) : '0'),
  creditMRU: () => '0',
  creditPoints: () => 0,
  dueMRU: ({ totalMRU }: Order) => totalMRU,
  points: (_cancellation, { pointsUsed }: Order) => pointsUsed,
  refundedMRU: refundsOf,
  carriedTo: () => [],
  stillChecked: () => false,
  subject: (_refund, { receipt }: Payment) => receipt.subject,
  parts: (payment: Payment): Payment['parts'] => {
    const { receipt, targetId: orderId, amountMRU } = payment;
    return [{ ...receipt, orderId, amountMRU, refundedMRU: refundsOf(payment), creditMRU: '0', carriedMRU: '0' }];
  },

  // Transport
  departurePointAr: () => '',
  stops: () => [],
  fares: () => [],
  childPercent: () => 100,
  delayMin: () => 0,
  delayReason: () => '',
  stopsPassed: ({ status }: Booking['trip']) => (status === 'en_route' || status === 'arrived' ? 1 : 0),
  kind: () => 'adult',
  fareMRU: (_passenger, booking: Order) => unitPriceOf(booking, 'seats'),
  discountMRU: () => '0',
  cancelledPassengers: () => [],
  version: () => 1,
  origin: (_passenger, { trip }: Manifest) => trip.originCity,
  dest: (_passenger, { trip }: Manifest) => trip.destCity,
  number: numberOf,

  // Rental
  description: () => '',
  dayRateMRU: (_vehicle, rental: Order) => unitPriceOf(rental, 'days'),
  driverDayRateMRU: (_vehicle, rental: Order) => unitPriceOf(rental, 'driver'),
  weekPercent: () => 0,
  monthPercent: () => 0,
  terms: () => ({}),
  note: () => '',
  extras: () => [],
  extensions: () => [],
  cashBackMRU: () => '0',
};
