import { ed25519 } from '@noble/curves/ed25519.js';
import { base64urlnopad, hex } from '@scure/base';

/** A passenger keeps their number within the booking, whatever becomes of their seat. */
export interface Seated {
  number: number;
  seat: string;
}

/** What a ticket's QR says. It holds no personal data. */
export interface TicketClaims {
  bookingId: string;
  tripId: string;
  /** Rises with each change of the booking's seats. */
  version: number;
  /** The passengers' stops. An `IC1` ticket names none, and is for the whole way. */
  origin?: string;
  dest?: string;
  party: Seated[];
}

const TOKEN =
  /^IC[12]\.([\w-]{22})\.([\w-]{22})\.(?:(\d{1,9})\.([\w-]{1,40})\.([\w-]{1,40})\.)?([0-9A-H_-]{2,70})\.[\w-]{86}$/;

const asciiBytes = (text: string): Uint8Array => Uint8Array.from(text, (letter) => letter.charCodeAt(0));
const packId = (id: string): string => base64urlnopad.encode(hex.decode(id.replace(/-/g, '')));
const unpackId = (packed: string): string =>
  hex.encode(base64urlnopad.decode(packed)).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');

/** `IC2.<booking>.<trip>.<version>.<origin>.<dest>.<number>_<seat>-….<Ed25519 signature of all that precedes it>` */
export function writeTicketToken(claims: Required<TicketClaims>, sign: (message: Uint8Array) => Uint8Array): string {
  const { bookingId, tripId, version, origin, dest } = claims;
  const party = claims.party.map(({ number, seat }) => `${number}_${seat}`).join('-');
  const message = ['IC2', packId(bookingId), packId(tripId), version, origin, dest, party].join('.');
  return `${message}.${base64urlnopad.encode(sign(asciiBytes(message)))}`;
}

/** Builds the table that the first check would otherwise build, which takes a phone about half a second. */
export function prepareTicketReader(): void {
  ed25519.Point.BASE.multiplyUnsafe(2n);
}

/** For a token whose signature has been checked. `IC1.<booking>.<trip>.<seats>` is a first version, numbered in order. */
export function unverifiedClaims(token: string): TicketClaims | null {
  const [, bookingId, tripId, version = 1, origin, dest, seats] = TOKEN.exec(token.trim()) ?? [];
  if (!bookingId || !tripId || !seats) return null;
  const party = seats.split('-').map((entry, index) => {
    const [seat = '', number = index + 1] = entry.split('_').reverse();
    return { number: Number(number), seat };
  });
  return { bookingId: unpackId(bookingId), tripId: unpackId(tripId), version: Number(version), origin, dest, party };
}

/** The claims of a genuine token, or null. The public key is in base64url, as a manifest carries it. */
export function readTicketToken(scanned: string, publicKey: string): TicketClaims | null {
  const token = scanned.trim();
  if (!TOKEN.test(token)) return null;
  const end = token.lastIndexOf('.');
  try {
    const [message, signature] = [asciiBytes(token.slice(0, end)), base64urlnopad.decode(token.slice(end + 1))];
    return ed25519.verify(signature, message, base64urlnopad.decode(publicKey)) ? unverifiedClaims(token) : null;
  } catch {
    // The decoder throws on non-canonical base64, which no genuine ticket has.
    return null;
  }
}
