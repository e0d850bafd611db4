import { FORMATS, type Format } from '@/locales/formats';
import { useLanguage } from './language';

export { FORMATS, type Format };

export function useFormat(): Format {
  return FORMATS[useLanguage()];
}
