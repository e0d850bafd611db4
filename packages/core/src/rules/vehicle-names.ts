import makes from '../data/vehicle-makes.json';
import { foldSpelling, tidyLine } from './text';

/** A make or a model. All its spellings share one `key`, which reads back as itself. */
export interface VehicleName {
  key: string;
  /** The usual spelling of a known name; otherwise as it was typed. */
  name: string;
}

function readerOf(known: readonly { name: string; spellings: string[] }[]): (typed: string) => VehicleName {
  const bySpelling = new Map(
    known.flatMap(({ name, spellings }) =>
      [name, ...spellings].map((spelling) => [foldSpelling(spelling), { key: foldSpelling(name), name }] as const),
    ),
  );
  return (typed) => {
    const key = foldSpelling(typed);
    return bySpelling.get(key) ?? { key, name: tidyLine(typed) };
  };
}

const models = makes.flatMap((make) => make.models);
export const readMake = readerOf(makes);
export const readModel = readerOf(models);

/** Whether what was typed so far is part of a make's or a model's name, in any of its spellings. */
export function isSpeltWith(name: string, typed: string): boolean {
  const spellings = [...makes, ...models].find((known) => known.name === name)?.spellings ?? [];
  return [name, ...spellings].some((spelling) => foldSpelling(spelling).includes(foldSpelling(typed)));
}

export const COMMON_MAKES: readonly string[] = makes.map(({ name }) => name);

export function commonModelsOf(typedMake: string): string[] {
  const { name } = readMake(typedMake);
  return makes.find((make) => make.name === name)?.models.map((model) => model.name) ?? [];
}

/** A name as one value of a filter, where commas part the values. It keeps its key. */
export function asFilterValue(name: string): string {
  return name.replace(/[,\u060c]/g, '.');
}
