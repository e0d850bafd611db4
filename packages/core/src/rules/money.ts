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

/** Amounts are shown in whole ouguiya, so any other unit price would not multiply to its total: show the total alone. */
export function isWhole(amount: Amount): boolean {
  return new Big(amount).mod(1).eq(0);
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

export function leastAmount(first: Amount, second: Amount): Amount {
  return compareAmounts(first, second) <= 0 ? first : second;
}

/** By how much an amount passes another, or 0. */
export function excessOf(amount: Amount, over: Amount): Amount {
  return subtractAmount(amount, leastAmount(amount, over));
}

export function percentOf(amount: Amount, percent: Amount | number): Amount {
  return wholeOuguiya(new Big(amount).times(percent).div(100));
}

/** Whole shares of a whole amount, in proportion, that add up to it. The largest remainders get what is left over. */
export function spreadAmount(amount: Amount, weights: readonly Amount[]): Amount[] {
  const whole = sumAmounts(weights);
  if (amount === '0') return weights.map(() => '0');
  const shares = weights.map((weight) => {
    const scaled = new Big(amount).times(weight);
    const remainder = scaled.mod(whole);
    return { floor: scaled.minus(remainder).div(whole), remainder };
  });
  const leftOver = shares.reduce((left, { floor }) => left.minus(floor), new Big(amount)).toNumber();
  const raised = [...shares].sort((one, other) => other.remainder.cmp(one.remainder)).slice(0, leftOver);
  return shares.map((share) => share.floor.plus(Number(raised.includes(share))).toFixed());
}
