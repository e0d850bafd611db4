import { ed25519 } from '@noble/curves/ed25519.js';
import { base64urlnopad } from '@scure/base';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { seatCodes } from './seats';
import { readTicketToken, writeTicketToken } from './ticket-token';

const [secret, otherSecret] = [new Uint8Array(32).fill(1), new Uint8Array(32).fill(2)];
const publicKey = base64urlnopad.encode(ed25519.getPublicKey(secret));
const sign = (claims, key) => writeTicketToken(claims, (message) => ed25519.sign(message, key));
const anyClaims = fc.record({
  bookingId: fc.uuid(),
  tripId: fc.uuid(),
  seats: fc.subarray(seatCodes({ rows: 20, cols: 8, blocked: [] }), { minLength: 1, maxLength: 9 }),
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
