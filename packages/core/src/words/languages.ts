import type { Language } from '../contract/common/fields';

export const LANGUAGES = ['ar', 'fr', 'en'] as const;
/** Each in its own script, so that its readers find it whatever the present language. */
export const LANGUAGE_NAMES: Record<Language, string> = { ar: 'العربية', fr: 'Français', en: 'English' };
