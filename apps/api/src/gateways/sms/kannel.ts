import { z } from 'zod';
import type { SmsGateway } from './sms-gateway';

// Within the 15 s that the app waits for its sign-in code to be sent.
const TIMEOUT_MS = 10_000;
/** The GSM 7-bit alphabet, without the Greek capitals and the characters that take an escape. */
const GSM_TEXT = /^[\n -Z_a-z£¥èéùìòÇØøÅåÆæßÉ¤¡ÄÖÑÜ§¿äöñüà]*$/;

export const kannelSettings = z.object({
  KANNEL_URL: z.url({
    protocol: /^https?$/,
    error: ({ input }) => (input === undefined ? undefined : 'must look like http://127.0.0.1:13013'),
  }),
  KANNEL_USERNAME: z.string(),
  KANNEL_PASSWORD: z.string(),
  SMS_SENDER: z.string().max(16).default('Intercity'),
});

export function kannelGateway(settings: z.output<typeof kannelSettings>): SmsGateway {
  const address = `${settings.KANNEL_URL.replace(/(\/cgi-bin\/sendsms)?\/*$/, '')}/cgi-bin/sendsms`;
  return {
    async send(to, text, { validMinutes } = {}) {
      const query = new URLSearchParams({
        username: settings.KANNEL_USERNAME,
        password: settings.KANNEL_PASSWORD,
        from: settings.SMS_SENDER,
        to,
        text,
        charset: 'UTF-8',
        // Kannel accepts any text as 7-bit, and delivers question marks. UCS-2 holds less than half as much.
        coding: GSM_TEXT.test(text) ? '0' : '2',
        ...(validMinutes && { validity: String(validMinutes) }),
      });
      const response = await fetch(`${address}?${query.toString()}`, {
        redirect: 'error',
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      const answer = await response.text();
      if (response.status !== 202) throw new Error(`Kannel answered ${response.status} (${answer.slice(0, 100)})`);
    },
  };
}
