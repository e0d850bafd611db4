import { Linking } from 'react-native';
import { currentLanguage, translator } from '@/lib/i18n/language';
import { toast } from './Toast';

/** The system refuses where no app takes the link, as a tablet does with a number to call. */
export function openOutside(url: string): void {
  Linking.openURL(url).catch(() => toast(translator(currentLanguage())('alerts.noApp'), 'warning'));
}
