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

export const readMake = readerOf(makes);
export const readModel = readerOf(makes.flatMap(({ models }) => models));

export const COMMON_MAKES: readonly string[] = makes.map(({ name }) => name);

export function commonModelsOf(typedMake: string): string[] {
  const { name } = readMake(typedMake);
  return makes.find((make) => make.name === name)?.models.map((model) => model.name) ?? [];
}
