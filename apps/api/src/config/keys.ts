import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createPrivateKey,
  createPublicKey,
  randomBytes,
  sign,
  webcrypto,
} from 'node:crypto';

export const KEY_BYTES = 32;

export interface KeyMaterial {
  token: Buffer;
  data: Buffer;
  ticket: Buffer;
}

export interface Keys {
  token: webcrypto.CryptoKey;
  /** A keyed hash, for short secrets that a plain hash would not protect. */
  digest(text: string): string;
  /** Encrypts a wallet or ID number for storage. */
  seal(text: string): string;
  unseal(sealed: string): string;
  signTicket(message: Uint8Array): Uint8Array;
  ticketPublicKey: string;
}

const PKCS8_ED25519_PREFIX = Buffer.from('302e020100300506032b657004220420', 'hex');
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export async function loadKeys(material: KeyMaterial): Promise<Keys> {
  const ticketKey = createPrivateKey({
    key: Buffer.concat([PKCS8_ED25519_PREFIX, material.ticket]),
    format: 'der',
    type: 'pkcs8',
  });
  return {
    token: await webcrypto.subtle.importKey('raw', material.token, { name: 'HMAC', hash: 'SHA-256' }, false, [
      'sign',
      'verify',
    ]),
    digest: (text) => createHmac('sha256', material.data).update(text).digest('base64url'),
    seal(text) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv('aes-256-gcm', material.data, nonce);
      return Buffer.concat([nonce, cipher.update(text), cipher.final(), cipher.getAuthTag()]).toString('base64');
    },
    unseal(sealed) {
      const bytes = Buffer.from(sealed, 'base64');
      const decipher = createDecipheriv('aes-256-gcm', material.data, bytes.subarray(0, NONCE_BYTES));
      decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
      return Buffer.concat([decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()]).toString();
    },
    signTicket: (message) => sign(null, message, ticketKey),
    ticketPublicKey: createPublicKey(ticketKey)
      .export({ format: 'der', type: 'spki' })
      .subarray(-KEY_BYTES)
      .toString('base64url'),
  };
}
