import { z } from 'zod';
import { bankilyWallet } from './bankily';
import { tagPayWallet } from './tagpay';
import type { WalletGateway } from './wallet-gateway';

const SAFE_ADDRESS = /^(https:\/\/|http:\/\/(127\.0\.0\.1|localhost|\[::1\])([:/]|$))/i;

const address = z
  .url()
  .regex(SAFE_ADDRESS, 'must start with https://, unless it is on this machine')
  .transform((url) => url.replace(/\/+$/, ''));
const pathSecret = z.string().regex(/^[\w-]{32,}$/, 'must be 32 or more letters, digits, - or _');
const sources = z
  .string()
  .transform((list) => list.split(',').map((source) => source.trim()))
  .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or CIDR ranges')));

const fields = z
  .object({
    PUBLIC_URL: address,
    BANKILY_URL: address,
    BANKILY_USERNAME: z.string(),
    BANKILY_PASSWORD: z.string(),
    BANKILY_CLIENT_ID: z.string(),
    BANKILY_MERCHANT_CODE: z.string(),
    CLICK_URL: address,
    CLICK_MERCHANT_ID: z.string(),
    CLICK_NOTIFICATION_SECRET: pathSecret,
    CLICK_NOTIFICATION_SOURCES: sources,
    MASRVI_URL: address,
    MASRVI_MERCHANT_ID: z.string(),
    MASRVI_NOTIFICATION_SECRET: pathSecret,
    MASRVI_NOTIFICATION_SOURCES: sources,
  })
  .partial();
type Name = keyof z.output<typeof fields>;

const namesOf = (wallet: string): Name[] => fields.keyof().options.filter((name) => name.startsWith(`${wallet}_`));

/**
 * Join it to the other settings with `.and()`. A wallet is on once any of its settings is given, and then needs them
 * all. At least one must be on offer.
 */
export const walletSettings = fields
  .extend({
    /** Masrvi's notifications name no amount, so support must confirm each of its payments while the hold runs. */
    MASRVI_CONFIRMED_BY_SUPPORT: z.enum(['on', 'off']).default('off'),
    WALLET_TIMEOUT_SECONDS: z.coerce.number().min(1).max(120).default(30),
  })
  .superRefine(
    (settings, context) => {
      const report = (name: string, message: string): void =>
        context.addIssue({ code: 'custom', path: [name], message });
      const given = ['BANKILY', 'CLICK', 'MASRVI'].filter((wallet) => namesOf(wallet).some((name) => settings[name]));
      const needed = new Set(given.flatMap(namesOf));
      if (given.some((wallet) => wallet !== 'BANKILY')) needed.add('PUBLIC_URL');
      for (const name of needed) if (settings[name] === undefined) report(name, 'is not set');
      if (given.length === 0) {
        for (const name of namesOf('BANKILY')) report(name, 'is not set, and no other wallet is');
      } else if (given.join() === 'MASRVI' && settings.MASRVI_CONFIRMED_BY_SUPPORT !== 'on') {
        report('MASRVI_CONFIRMED_BY_SUPPORT', 'is off, which leaves no wallet on offer');
      }
    },
    // Also when a value is wrong, so that the operator learns of everything at once.
    { when: () => true },
  );

export function configuredWallets(settings: z.output<typeof walletSettings>): WalletGateway[] {
  const timeoutMs = settings.WALLET_TIMEOUT_SECONDS * 1000;
  // `walletSettings` has checked that a wallet with an address has all the rest.
  const given = settings as Required<typeof settings>;
  const tagPay = (name: 'CLICK' | 'MASRVI'): WalletGateway =>
    tagPayWallet(
      {
        id: name === 'CLICK' ? 'click' : 'masrvi',
        url: given[`${name}_URL`],
        merchantId: given[`${name}_MERCHANT_ID`],
        notificationSecret: given[`${name}_NOTIFICATION_SECRET`],
        notificationSources: given[`${name}_NOTIFICATION_SOURCES`],
        confirmsItself: name === 'CLICK',
        publicUrl: given.PUBLIC_URL,
      },
      timeoutMs,
    );
  const bankily = (): WalletGateway =>
    bankilyWallet(
      {
        url: given.BANKILY_URL,
        username: given.BANKILY_USERNAME,
        password: given.BANKILY_PASSWORD,
        clientId: given.BANKILY_CLIENT_ID,
        merchantCode: given.BANKILY_MERCHANT_CODE,
      },
      timeoutMs,
    );
  return [
    ...(settings.BANKILY_URL ? [bankily()] : []),
    ...(settings.MASRVI_URL && settings.MASRVI_CONFIRMED_BY_SUPPORT === 'on' ? [tagPay('MASRVI')] : []),
    ...(settings.CLICK_URL ? [tagPay('CLICK')] : []),
  ];
}
