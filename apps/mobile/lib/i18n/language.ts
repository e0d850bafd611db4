import type { Language } from '@intercity/core/contract/common/fields';
import { getLocales } from 'expo-localization';
import { Linking } from 'react-native';
import * as z from 'zod';
import { createStored } from '../stored';
import { LANGUAGES, loadLanguage, translator, type Translate } from '@/locales/translator';

export { translator, type Translate };

export const useLanguageChoice = createStored('language', z.object({ chosen: z.enum(LANGUAGES).nullable() }), {
  chosen: null,
});

const phoneLanguage = LANGUAGES.find((language) => language === getLocales()[0].languageCode) ?? 'fr';

/** Fails, and changes nothing, where the language has to be downloaded and cannot be. */
export async function setLanguage(chosen: Language): Promise<void> {
  await loadLanguage(chosen);
  useLanguageChoice.setState({ chosen });
}

export function currentLanguage(): Language {
  return useLanguageChoice.getState().chosen ?? phoneLanguage;
}

/** Someone who has chosen none yet gets that of the link that brought them. */
export async function restoreLanguage(): Promise<void> {
  await useLanguageChoice.persist.rehydrate();
  if (!useLanguageChoice.getState().chosen) {
    const [, linked] = /[?&]lang=(\w+)/.exec((await Linking.getInitialURL()) ?? '') ?? [];
    useLanguageChoice.setState({ chosen: LANGUAGES.find((language) => language === linked) ?? null });
  }
}

export function useLanguage(): Language {
  return useLanguageChoice(({ chosen }) => chosen ?? phoneLanguage);
}

export function useDirection(): 'ltr' | 'rtl' {
  return useLanguage() === 'ar' ? 'rtl' : 'ltr';
}

export function useT(): Translate {
  return translator(useLanguage());
}
