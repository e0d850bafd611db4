import { toast } from './Toast';
import { currentLanguage, translator } from '@/lib/i18n/language';

/** Most desktop browsers have no share sheet, so there the text is copied. */
export async function shareText(text: string): Promise<void> {
  const t = translator(currentLanguage());
  try {
    if (typeof navigator.share === 'function') return await navigator.share({ text });
    await navigator.clipboard.writeText(text);
    toast(t('ticket.share.copied'));
  } catch (error) {
    if (!(error instanceof DOMException && error.name === 'AbortError')) toast(t('ticket.share.failed'), 'warning');
  }
}
