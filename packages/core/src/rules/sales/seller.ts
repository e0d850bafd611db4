import type { OrderSubject } from '../../contract/sales/orders';
import type { Named } from '../identity';

type Seller = Pick<OrderSubject, 'provider' | 'providerAr'>;

/** A company's names, as an order keeps them. */
export function sellerOf({ name, nameAr }: Named): Seller {
  return { provider: name, ...(nameAr && { providerAr: nameAr }) };
}

export function sellerNames({ provider, providerAr }: Seller): Named {
  return { name: provider, nameAr: providerAr };
}
