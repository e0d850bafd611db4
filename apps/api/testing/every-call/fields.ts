import type { Call } from '@intercity/core/contract/common/call';
import { z } from 'zod';

export type Schema = z.core.JSONSchema.JSONSchema;
type Path = (string | number)[];

export interface Field {
  /** From the request down, as in `body.passengers.0.name`. */
  path: Path;
  /** The forms that it may take. */
  choices: Schema[];
}

function* fieldsUnder(schema: Schema, path: Path): Generator<Field> {
  const choices = schema.anyOf ?? schema.oneOf ?? [schema];
  if (path.length > 1) yield { path, choices };
  for (const { properties = {}, items } of choices) {
    for (const [name, field] of Object.entries(properties)) yield* fieldsUnder(field as Schema, [...path, name]);
    if (items) yield* fieldsUnder(items as Schema, [...path, 0]);
  }
}

/** Every input of a call, at any depth. */
export function fieldsOf(call: Call): Field[] {
  return (['params', 'query', 'body'] as const).flatMap((part) =>
    call[part] ? [...fieldsUnder(z.toJSONSchema(call[part], { io: 'input', unrepresentable: 'any' }), [part])] : [],
  );
}

export const isId = ({ choices }: Field): boolean => choices.some(({ format }) => format === 'uuid');

export function valueAt(request: unknown, path: Path): unknown {
  return path.reduce((holder, key) => (holder as Record<string, unknown> | undefined)?.[key], request);
}

export function withValue(holder: unknown, [key, ...rest]: Path, value: unknown): unknown {
  if (key === undefined) return value;
  const copy = (typeof key === 'number' ? [...((holder ?? []) as unknown[])] : { ...(holder as object) }) as Record<
    string,
    unknown
  >;
  copy[key] = withValue(copy[key], rest, value);
  return copy;
}
