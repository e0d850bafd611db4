const isRecord = (value: unknown): value is Record<string, unknown> => typeof value === 'object' && value !== null;

const idOf = (item: unknown): string | undefined =>
  isRecord(item) && typeof item.id === 'string' ? item.id : undefined;

/** Records are paired by id, so that one more of them is one difference. Other items are paired by position. */
function byKey(items: unknown[]): Record<string, unknown> {
  return Object.fromEntries(items.map((item, index) => [idOf(item) ?? index, item]));
}

/** One line for each place where today's answer departs from an old one. A new field is no difference. */
export function differences(old: unknown, today: unknown, place: string): string[] {
  if (Array.isArray(old) && Array.isArray(today)) {
    const [before, after] = [byKey(old), byKey(today)];
    return Object.keys({ ...before, ...after }).flatMap((key) =>
      differences(before[key], after[key], `${place}[${key}]`),
    );
  }
  if (isRecord(old) && isRecord(today))
    return Object.keys(old).flatMap((field) => differences(old[field], today[field], `${place}.${field}`));
  return old === today ? [] : [`${place} was ${JSON.stringify(old)}, is ${JSON.stringify(today)}`];
}
