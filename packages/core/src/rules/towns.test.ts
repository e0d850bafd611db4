import { expect, it } from 'vitest';
import { findTowns, readTown, TOWNS } from './towns';

it.each([
  ['nema', 'nema'],
  ['NDB', 'nouadhibou'],
  ['nouadibou', 'nouadhibou'],
  ['انواذيبو', 'nouadhibou'],
  ['Kifaa', 'kiffa'],
  ['اطار', 'atar'],
  ['el aio', 'aioun'],
  ['ale', 'aleg'],
])('"%s" finds %s first', (typed, id) => {
  expect(findTowns(typed)[0]?.id).toBe(id);
});

it.each([
  ['el aioun', 'aioun'],
  ['El-Ayoun', 'aioun'],
  ['L’Aïoun', 'aioun'],
  ['عيون', 'aioun'],
  ['En Néma', 'nema'],
  ['az zouerat', 'zouerat'],
  ['الكيفة', 'kiffa'],
])('"%s" is %s, with or without its article', (typed, id) => {
  expect(readTown(typed)).toBe(id);
  expect(findTowns(typed)[0]?.id).toBe(id);
});

it('an article alone, or before an unknown name, is no town', () => {
  expect(['el', 'ال', 'el dorado'].map(readTown)).toEqual([null, null, null]);
  expect(findTowns('el dorado')).toEqual([]);
});

it('every town comes first by its name in each language, and is still found with a letter missing', () => {
  for (const { id, fr, ar, en } of TOWNS)
    for (const name of [fr.toUpperCase(), ar, en]) {
      expect(findTowns(name)[0]?.id).toBe(id);
      expect(findTowns(name.slice(0, 2) + name.slice(3)).map((town) => town.id)).toContain(id);
    }
});
