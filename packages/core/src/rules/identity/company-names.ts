import type { Language } from '../../contract/common/fields';
import type { Office } from '../../contract/identity/organizations';

/** Stored facts from before Arabic names have none. */
export interface Named {
  name: string;
  nameAr?: string | null;
}
export interface WithOffices {
  offices: readonly Office[];
}

export function companyName({ name, nameAr }: Named, language: Language): string {
  return (language === 'ar' && nameAr) || name;
}

export function officeAddress({ address, addressAr }: Office, language: Language): string {
  return (language === 'ar' && addressAr) || address;
}

/** The address of the company's office in a town, if it has one there. */
export function addressIn({ offices }: WithOffices, city: string, language: Language): string | undefined {
  const office = offices.find((each) => each.city === city);
  return office && officeAddress(office, language);
}

/** A place that a trip names, which reads in Arabic if it is one of its carrier's offices. */
export function placeName({ offices }: WithOffices, place: string, language: Language): string {
  const office = offices.find(({ address }) => address === place);
  return office ? officeAddress(office, language) : place;
}

/** Two initials, or one in Arabic, whose letters would join into a word. Its article does not count. */
export function monogram(name: string): string {
  const words = name.match(/[\p{L}\p{N}]{2,}/gu) ?? [name];
  const initials = words.map((word) => [...word.replace(/^ال(?=..)/, '')][0] ?? '');
  return initials
    .slice(0, /[\u0600-\u06ff]/.test(name) ? 1 : 2)
    .join('')
    .toUpperCase();
}
