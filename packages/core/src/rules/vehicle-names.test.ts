import fc from 'fast-check';
import { expect, it } from 'vitest';
import makes from '../data/vehicle-makes.json';
import { commonModelsOf, isSpeltWith, readMake, readModel } from './vehicle-names';

it.each(['toyota', 'TOYOTA ', 'تويوتا', 'تُويُوتَا', '\u200fتويوتـا'])('reads "%s" as Toyota', (typed) => {
  expect(readMake(typed)).toEqual({ key: 'toyota', name: 'Toyota' });
});

it.each(['Land Cruiser', 'landcruiser', 'LAND-CRUISER', 'لاندكروزر'])('reads "%s" as Land Cruiser', (typed) => {
  expect(readModel(typed)).toEqual({ key: 'landcruiser', name: 'Land Cruiser' });
});

it('gives no listed spelling to two names', () => {
  for (const [read, entries] of [
    [readMake, makes],
    [readModel, makes.flatMap(({ models }) => models)],
  ] as const) {
    for (const { name, spellings } of entries)
      for (const spelling of [name, ...spellings]) expect(read(spelling).name).toBe(name);
  }
});

it('gives any name one key whatever its case and spaces, and reads that key back as itself', () => {
  const names = fc.oneof(fc.stringMatching(/^[a-zA-Zéëا-غ0-9 -]{1,20}$/), fc.constantFrom('Mercedes', 'vw'));
  fc.assert(
    fc.property(names, (typed) => {
      const { key, name } = readMake(typed);
      for (const other of [` ${typed.toUpperCase()} `, name, key]) expect(readMake(other).key).toBe(key);
    }),
    { seed: 5 },
  );
});

it("suggests a known make's models, and none for another", () => {
  expect(commonModelsOf('نيسان')).toContain('Patrol');
  expect(commonModelsOf('Geely')).toEqual([]);
});

it.each([
  ['تويو', ['Toyota']],
  ['CRUIS ', ['Land Cruiser']],
  ['لاند', ['Land Cruiser']],
  ['gee', ['Geely']],
])('finds the names that "%s" is part of', (typed, names) => {
  expect(['Toyota', 'Land Cruiser', 'Geely'].filter((name) => isSpeltWith(name, typed))).toEqual(names);
});
