import { inviteStaff } from '@intercity/core/contract/identity/staff';
import { syncScans } from '@intercity/core/contract/transport/boarding';
import { cancelBooking, type Booking } from '@intercity/core/contract/transport/bookings';
import { sellAtCounter } from '@intercity/core/contract/transport/counter';
import type { Payment } from '@intercity/core/contract/sales/payments';
import { acceptRental, pickUpRental, type Rental } from '@intercity/core/contract/rental/rentals';
import { openThread, uploadThreadPhoto } from '@intercity/core/contract/support/threads';
import type { Trip } from '@intercity/core/contract/transport/trips';
import { uploadVehiclePhoto } from '@intercity/core/contract/identity/photos';
import type { Vehicle } from '@intercity/core/contract/rental/vehicles';
import { plusMinutes, type Instant } from '@intercity/core/rules/time';
import sharp from 'sharp';
import { bookSeats, publishTrip } from '../purchases';
import { bookingNow, paymentNow, payWith, type RealWalletApi } from '../real-wallets';
import { askForVehicle } from '../rentals';
import { hire } from '../staff';
import type { TestUser } from '../test-api';
import { publishVehicle } from '../vehicles';

export const PHOTO = new Uint8Array(
  await sharp({ create: { width: 640, height: 480, channels: 3, background: 'tan' } })
    .jpeg()
    .toBuffer(),
);
export const ZONE = [
  { lat: 18, lng: -16 },
  { lat: 18.2, lng: -16 },
  { lat: 18.1, lng: -15.8 },
];

type Regular = 'carrier' | 'agency' | 'agent' | 'otherTraveller' | 'otherCarrier' | 'otherAgency';
export type Persona = Regular | 'traveller';
export type Regulars = Record<Regular, TestUser>;

export async function signInRegulars({ api }: RealWalletApi): Promise<Regulars> {
  return {
    carrier: await api.staff('carrier'),
    agency: await api.staff('agency'),
    agent: await api.agent(),
    otherTraveller: await api.traveller(),
    otherCarrier: await api.staff('carrier'),
    otherAgency: await api.staff('agency'),
  };
}

type Made<Record = { id: string }> = () => Promise<Record>;

/** Real records of one new traveller, with `carrier` and `agency`. Each is made when first asked for. */
export interface Scene extends Record<Persona, TestUser> {
  inMinutes(minutes: number): Instant;
  driver: Made;
  invitation: Made;
  trip: Made<Trip>;
  unpaidBooking: Made<Booking>;
  ticket: Made<Booking>;
  usedTicket: Made<Booking>;
  payment: Made;
  hostedPayment: Made<Payment>;
  unsettledPayment: Made;
  owedRefund: Made;
  counterSale: Made;
  vehicle: Made<Vehicle>;
  vehiclePhoto: Made;
  request: Made<Rental>;
  paidRental: Made;
  activeRental: Made;
  thread: Made;
  threadPhoto: Made;
}

function once<Record>(make: Made<Record>): Made<Record> {
  let made: Promise<Record> | undefined;
  return () => (made ??= make());
}

export async function newScene(wallets: RealWalletApi, regulars: Regulars): Promise<Scene> {
  const traveller = await wallets.api.traveller();
  const { carrier, agency } = regulars;
  const scene: Scene = {
    ...regulars,
    traveller,
    inMinutes: (minutes) => plusMinutes(wallets.api.context.now(), minutes),
    driver: once(() => hire(wallets.api, carrier, 'driver')),
    invitation: once(() => carrier.call(inviteStaff, { body: { phone: traveller.phone, level: 'clerk' } })),
    trip: once(() => publishTrip(carrier, { pickupZone: ZONE })),
    unpaidBooking: once(async () => bookSeats(traveller, (await scene.trip()).id, ['3A'])),
    payment: once(async () =>
      payWith(traveller, await scene.unpaidBooking(), 'bankily', { walletPhone: traveller.phone }),
    ),
    ticket: once(() => scene.payment().then(async () => bookingNow(traveller, await scene.unpaidBooking()))),
    usedTicket: once(async () => {
      const ticket = await scene.ticket();
      const scan = { id: ticket.id, tripId: ticket.tripId, code: String(ticket.code), scannedAt: scene.inMinutes(0) };
      await carrier.call(syncScans, { body: { scans: [scan] } });
      return ticket;
    }),
    hostedPayment: once(async () => payWith(traveller, await scene.unpaidBooking(), 'masrvi')),
    unsettledPayment: once(async () => {
      await (await wallets.openPage(await scene.hostedPayment())).submit();
      return scene.hostedPayment();
    }),
    owedRefund: once(async () => {
      await traveller.call(cancelBooking, { params: await scene.ticket(), body: {} });
      return { id: String((await paymentNow(traveller, await scene.payment())).refunds[0]?.id) };
    }),
    counterSale: once(async () =>
      carrier.call(sellAtCounter, { params: await scene.trip(), body: { name: 'Cash buyer', seats: ['9A'] } }),
    ),
    vehicle: once(() => publishVehicle(agency)),
    vehiclePhoto: once(() => agency.call(uploadVehiclePhoto, { file: PHOTO })),
    request: once(async () => askForVehicle(traveller, (await scene.vehicle()).id, { inHours: 2.1, withDriver: true })),
    paidRental: once(async () => {
      await payWith(traveller, await agency.call(acceptRental, { params: await scene.request() }), 'bankily', {
        walletPhone: traveller.phone,
      });
      return scene.request();
    }),
    activeRental: once(async () => agency.call(pickUpRental, { params: await scene.paidRental() })),
    thread: once(() => traveller.call(openThread, { body: { text: 'Where is my refund?' } })),
    threadPhoto: once(async () => {
      const photo = await traveller.call(uploadThreadPhoto, { file: PHOTO });
      await traveller.call(openThread, { body: { photoId: photo.id } });
      return photo;
    }),
  };
  return scene;
}
