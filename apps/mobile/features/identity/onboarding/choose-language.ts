import type { Language } from '@intercity/core/contract/common/fields';
import { toast } from '@/components/Toast';
import { currentLanguage, setLanguage, translator } from '@/lib/i18n/language';

/** Says whether the language changed, and tells the user if it could not be downloaded. */
export async function chooseLanguage(language: Language): Promise<boolean> {
  try {
    await setLanguage(language);
    return true;
  } catch {
    toast(translator(currentLanguage())('errors.network'), 'warning');
    return false;
  }
}
