// Hermes may lack Intl.PluralRules, and i18next would then give Arabic two forms in place of six.
import 'intl-pluralrules';
import type { Language } from '@intercity/core/contract/fields';
import { createInstance } from 'i18next';
import { ar } from './ar/all';
import { en } from './en/all';
import { fr } from './fr/all';
import type { KeyOf } from './types';

export const LANGUAGES = ['ar', 'fr', 'en'] as const;
/** Each in its own script, so that its readers find it whatever the present language. */
export const LANGUAGE_NAMES: Record<Language, string> = { ar: 'العربية', fr: 'Français', en: 'English' };

export type TextKey = KeyOf<typeof en>;
export type Translate = (key: TextKey, values?: Record<string, unknown>) => string;

const i18n = createInstance();
void i18n.init({
  resources: { ar, fr, en },
  ns: Object.keys(en),
  // A key starts with its namespace: "search.title".
  nsSeparator: '.',
  fallbackLng: false,
  initAsync: false,
  interpolation: { escapeValue: false },
});

function fixedTo(lng: Language): Translate {
  return (key, values = {}) =>
    i18n.t(key, { lng, replace: values, count: values.count as number, defaultValue: values.defaultValue as string });
}

const TRANSLATORS = { ar: fixedTo('ar'), fr: fixedTo('fr'), en: fixedTo('en') };

export function translator(language: Language): Translate {
  return TRANSLATORS[language];
}
