// Each takes the alias of an `organizations` row, and gives the contract's shape of the same name.

const badge = (o: string): string => `'id', ${o}.id, 'name', ${o}.name, 'nameAr', ${o}.name_ar, 'logo', ${o}.logo`;
const rating = (o: string): string => `${badge(o)}, 'ratingAvg', ${o}.rating_avg, 'ratingCount', ${o}.rating_count`;

export function organizationBadgeJson(alias: string): string {
  return `json_build_object(${badge(alias)})`;
}

export function organizationRatingJson(alias: string): string {
  return `json_build_object(${rating(alias)})`;
}

export function organizationJson(alias: string): string {
  return `json_build_object(${rating(alias)}, 'city', ${alias}.city, 'phone', ${alias}.phone, 'offices', ${alias}.offices)`;
}

/** A condition on a column that holds an organisation's id: it is not suspended. It costs one index read for a whole query. */
export function isSelling(idColumn: string): string {
  return `${idColumn} NOT IN (SELECT id FROM organizations WHERE suspended_at IS NOT NULL)`;
}

/** What colleagues call the user whose id is in this column: their name, or else their number. Null once deleted. */
export function staffName(idColumn: string): string {
  return `(SELECT coalesce(nullif(name, ''), phone) FROM users WHERE users.id = ${idColumn})`;
}
