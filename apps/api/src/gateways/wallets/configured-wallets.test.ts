import { expect, it } from 'vitest';
import { readSettings } from '../../config/settings';
import { configuredWallets, walletSettings } from './configured-wallets';

const tagPay = (name: string) => ({
  PUBLIC_URL: 'https://intercity.example/',
  [`${name}_URL`]: 'https://wallet.example/online.php',
  [`${name}_MERCHANT_ID`]: '2001',
  [`${name}_NOTIFICATION_SECRET`]: 's'.repeat(32),
  [`${name}_NOTIFICATION_SOURCES`]: '192.0.2.7, 198.51.100.0/24',
});
const walletsOf = (given: Record<string, string>) => configuredWallets(readSettings(walletSettings, given));

it('names every missing and wrong setting of a wallet at once', () => {
  expect(() => walletsOf({ CLICK_URL: 'http://wallet.example', CLICK_NOTIFICATION_SECRET: 'short' })).toThrow(
    /CLICK_URL: must start with https.*SECRET: must be 32.*MERCHANT_ID: is not set.*SOURCES: is not set.*PUBLIC_URL: is not set/s,
  );
  expect(() => walletsOf({ ...tagPay('CLICK'), CLICK_NOTIFICATION_SOURCES: 'wallet.example' })).toThrow(/IP addresses/);
});

it('refuses settings that leave no wallet on offer', () => {
  expect(() => walletsOf({})).toThrow(/BANKILY_URL: is not set/);
  expect(() => walletsOf(tagPay('MASRVI'))).toThrow(/MASRVI_CONFIRMED_BY_SUPPORT/);
});

it('offers Masrvi, which cannot confirm by itself, only once the operator turns it on', () => {
  const both = { ...tagPay('CLICK'), ...tagPay('MASRVI') };
  expect(walletsOf(both).map(({ offer }) => offer.id)).toEqual(['click']);
  expect(walletsOf({ ...both, MASRVI_CONFIRMED_BY_SUPPORT: 'on' }).map(({ offer }) => offer)).toMatchObject([
    { id: 'masrvi', confirmsItself: false },
    { id: 'click', confirmsItself: true },
  ]);
});

it('knows the listed addresses and ranges, also as a dual-stack socket reports them', () => {
  const page = walletsOf(tagPay('CLICK'))[0]?.page;
  const admitted = ['192.0.2.7', '192.0.2.8', '198.51.100.200', '::ffff:192.0.2.7', '::1', '', 'unknown'].filter(
    (address) => page?.isWalletCalling('s'.repeat(32), address),
  );
  expect(admitted).toEqual(['192.0.2.7', '198.51.100.200', '::ffff:192.0.2.7']);
});
