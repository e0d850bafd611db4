// tsconfig.json's `lib` names only what Hermes, the phones' engine, has in full: it lacks `toSorted` and `Object.groupBy`.
// These are the parts of ES2023 that it does have.
interface ReadonlyArray<T> {
  findLast<S extends T>(predicate: (value: T, index: number) => value is S): S | undefined;
  findLast(predicate: (value: T, index: number) => unknown): T | undefined;
  findLastIndex(predicate: (value: T, index: number) => unknown): number;
}

interface Array<T> {
  findLast: ReadonlyArray<T>['findLast'];
  findLastIndex: ReadonlyArray<T>['findLastIndex'];
}
