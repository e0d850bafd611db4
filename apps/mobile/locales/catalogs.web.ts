import type { Language } from '@intercity/core/contract/common/fields';
import type { ResourceLanguage } from 'i18next';
import { start as ar } from './ar/start';
import { start as en } from './en/start';
import { start as fr } from './fr/start';

/** Enough to offer the languages. A browser then downloads only the one that it shows. */
export const BUNDLED_CATALOGS = { ar, fr, en };

export async function fetchCatalog(language: Language): Promise<ResourceLanguage> {
  if (language === 'ar') return (await import('./ar/all')).ar;
  return language === 'fr' ? (await import('./fr/all')).fr : (await import('./en/all')).en;
}
