import Big from 'big.js';

/** An amount of ouguiya as a decimal string. */
export type Amount = string;

export function wholeOuguiya(amount: Amount | Big): Amount {
  return new Big(amount).round(0, Big.roundHalfUp).toFixed();
}

/** A receipt line's amount. */
export function lineAmount(unitPrice: Amount, quantity: number): Amount {
  return wholeOuguiya(new Big(unitPrice).times(quantity));
}

export function sumAmounts(amounts: readonly Amount[]): Amount {
  return amounts.reduce((sum, amount) => sum.plus(amount), new Big(0)).toFixed();
}

export function subtractAmount(amount: Amount, less: Amount): Amount {
  return new Big(amount).minus(less).toFixed();
}

export function compareAmounts(first: Amount, second: Amount): number {
  return new Big(first).cmp(second);
}

/** One of so many equal shares, for display: the shares need not add up to the amount. */
export function shareOf(amount: Amount, shares: number): Amount {
  return wholeOuguiya(new Big(amount).div(shares));
}
