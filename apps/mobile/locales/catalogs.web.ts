import type { Language } from '@intercity/core/contract/fields';
import type { ResourceLanguage } from 'i18next';

/** A browser downloads only the language that it shows. */
export const BUNDLED_CATALOGS = {};

export async function fetchCatalog(language: Language): Promise<ResourceLanguage> {
  if (language === 'ar') return (await import('./ar/all')).ar;
  return language === 'fr' ? (await import('./fr/all')).fr : (await import('./en/all')).en;
}
