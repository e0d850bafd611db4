import { ed25519 } from '@noble/curves/ed25519.js';
import { base64urlnopad, hex } from '@scure/base';

/** What a ticket's QR says. It holds no personal data. */
export interface TicketClaims {
  bookingId: string;
  tripId: string;
  seats: string[];
}

const VERSION = 'IC1';
const TOKEN = /^(IC1\.([\w-]{22})\.([\w-]{22})\.([0-9A-H-]{2,40}))\.([\w-]{86})$/;

const asciiBytes = (text: string): Uint8Array => Uint8Array.from(text, (letter) => letter.charCodeAt(0));
const packId = (id: string): string => base64urlnopad.encode(hex.decode(id.replace(/-/g, '')));
const unpackId = (packed: string): string =>
  hex.encode(base64urlnopad.decode(packed)).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');

/** `IC1.<booking>.<trip>.<seats>.<Ed25519 signature of all that precedes it>` */
export function writeTicketToken(claims: TicketClaims, sign: (message: Uint8Array) => Uint8Array): string {
  const message = [VERSION, packId(claims.bookingId), packId(claims.tripId), claims.seats.join('-')].join('.');
  return `${message}.${base64urlnopad.encode(sign(asciiBytes(message)))}`;
}

/** Builds the table that the first check would otherwise build, which takes a phone about half a second. */
export function prepareTicketReader(): void {
  ed25519.Point.BASE.multiplyUnsafe(2n);
}

/** The claims of a genuine token, or null. The public key is in base64url, as a manifest carries it. */
export function readTicketToken(token: string, publicKey: string): TicketClaims | null {
  const [, message, bookingId, tripId, seats, signature] = TOKEN.exec(token.trim()) ?? [];
  if (!message || !bookingId || !tripId || !seats || !signature) return null;
  try {
    if (!ed25519.verify(base64urlnopad.decode(signature), asciiBytes(message), base64urlnopad.decode(publicKey)))
      return null;
  } catch {
    // The decoder throws on non-canonical base64, which no genuine ticket has.
    return null;
  }
  return { bookingId: unpackId(bookingId), tripId: unpackId(tripId), seats: seats.split('-') };
}
