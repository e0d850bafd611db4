// Hermes may lack Intl.PluralRules, and i18next would then give Arabic two forms in place of six.
import 'intl-pluralrules';
import type { Language } from '@intercity/core/contract/common/fields';
import type { ResourceLanguage } from 'i18next';
import { ar } from './ar/all';
import { en } from './en/all';
import { fr } from './fr/all';

export const BUNDLED_CATALOGS = { ar, fr, en };

export function fetchCatalog(language: Language): Promise<ResourceLanguage> {
  return Promise.resolve(BUNDLED_CATALOGS[language]);
}
