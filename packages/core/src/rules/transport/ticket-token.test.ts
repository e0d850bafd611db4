import { ed25519 } from '@noble/curves/ed25519.js';
import { base64urlnopad } from '@scure/base';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { TOWNS } from '../towns';
import { seatCodes } from './seats';
import { readTicketToken, writeTicketToken } from './ticket-token';

const [secret, otherSecret] = [new Uint8Array(32).fill(1), new Uint8Array(32).fill(2)];
const publicKey = base64urlnopad.encode(ed25519.getPublicKey(secret));
const sign = (claims, key) => writeTicketToken(claims, (message) => ed25519.sign(message, key));
const anyTown = fc.constantFrom(...TOWNS.map(({ id }) => id));
const anyClaims = fc.record({
  bookingId: fc.uuid(),
  tripId: fc.uuid(),
  version: fc.integer({ min: 1, max: 9999 }),
  origin: anyTown,
  dest: anyTown,
  party: fc
    .subarray(seatCodes({ rows: 20, cols: 8, blocked: [] }), { minLength: 1, maxLength: 9 })
    .map((seats) => seats.map((seat, index) => ({ number: 9 - index, seat }))),
});

it('a ticket reads back, unless another key signed it or one character changed', () => {
  fc.assert(
    fc.property(anyClaims, fc.nat(), fc.stringMatching(/^[\w.-]$/), (claims, place, letter) => {
      const token = sign(claims, secret);
      const at = place % token.length;
      fc.pre(token[at] !== letter);
      expect(readTicketToken(token, publicKey)).toEqual(claims);
      expect(readTicketToken(sign(claims, otherSecret), publicKey)).toBeNull();
      expect(readTicketToken(token.slice(0, at) + letter + token.slice(at + 1), publicKey)).toBeNull();
    }),
    { numRuns: 40 },
  );
});

it('any other QR is no ticket', () => {
  fc.assert(fc.property(fc.string({ unit: 'binary' }), (text) => readTicketToken(`IC1.${text}`, publicKey) === null));
});

it('a ticket of the first release reads as a first version, for the whole way', () => {
  const token =
    'IC1.OFxYYeXVQ42sOyGG8gnE7Q.fy3G3G-dRQWNcE6BQFaEaA.3A-3B.HbGIoqOhDL3bm8E2-3BbsPHKEAQCiUs-K0zF3UbTZMiBZz5HddwMrXM-i7bGAl1fcZt9ndLyLyXjOhdcoe3KAg';
  expect(readTicketToken(token, '7UkoxijRwsbq6QM4kFmVYSlZJzpcY_k2NsFGFKyHN9E')).toEqual({
    bookingId: '385c5861-e5d5-438d-ac3b-2186f209c4ed',
    tripId: '7f2dc6dc-6f9d-4505-8d70-4e8140568468',
    version: 1,
    party: [
      { number: 1, seat: '3A' },
      { number: 2, seat: '3B' },
    ],
  });
});
