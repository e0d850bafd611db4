import { requestCode } from '@intercity/core/contract/identity/accounts';
import { plusMinutes, type Instant } from '@intercity/core/rules/time';
import { create } from 'zustand';
import { api } from '@/lib/api/client';
import { serverNow } from '@/lib/clock';
import { currentLanguage } from '@/lib/i18n/language';
import { useSession } from '@/lib/session/store';

/** The code that was last sent. The number stays out of the address bar and its history. */
export const useCodeRequest = create<{ sent: { phone: string; resendAt: Instant } | null }>(() => ({ sent: null }));

useSession.subscribe(({ user }, before) => {
  if (before.user && !user) useCodeRequest.setState({ sent: null });
});

function secondsFromNow(seconds: number): Instant {
  return plusMinutes(serverNow(), seconds / 60);
}

export async function sendCode(phone: string): Promise<void> {
  const { sent } = useCodeRequest.getState();
  // Coming back with the same number: its code is already on the way, and another would be refused.
  if (sent?.phone === phone && Date.parse(sent.resendAt) - Date.parse(serverNow()) > 1000) return;
  const { resendAfterSeconds } = await api(requestCode, { body: { phone, language: currentLanguage() } });
  useCodeRequest.setState({ sent: { phone, resendAt: secondsFromNow(resendAfterSeconds) } });
}
