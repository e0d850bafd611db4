export type InTurn = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** A queue: each piece of work starts once the one before has ended, whether or not it failed. */
export function oneAtATime(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(() => work());
    last = result.catch(() => undefined);
    return result;
  };
}
