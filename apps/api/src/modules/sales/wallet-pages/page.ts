import { hash } from 'node:crypto';
import type { Language } from '@intercity/core/contract/common/fields';
import type { Response } from 'express';
import type { LaunchForm } from '../../../gateways/wallets/wallet-gateway';

export interface Page {
  status?: number;
  language: Language;
  text: [title: string, body: string, button?: string];
  /** Posted at once, or by the button where scripts are off. Without a form, the button loads the page again. */
  form?: LaunchForm;
}

const STYLE = `body{margin:0;padding:40px 20px;background:#f8fafc;color:#0f172a;font:16px/1.6 system-ui,sans-serif}
main{max-width:400px;margin:auto;padding:24px;border-radius:14px;background:#fff}
h1{margin:0;font-size:22px}p{margin:8px 0 0;color:#475569}
button{width:100%;min-height:48px;margin-top:24px;border:0;border-radius:12px;background:#0f7c4a;color:#fff;font:inherit;font-weight:600}`;
const SUBMIT = 'document.forms[0].submit()';

const allow = (inline: string): string => `'sha256-${hash('sha256', inline, 'base64')}'`;
const asText = (text: string): string => text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

function formMarkup(button: string, form: LaunchForm | undefined): string {
  const submit = `<button>${asText(button)}</button>`;
  if (!form) return `<form>${submit}</form>`;
  const fields = Object.entries(form.fields).map(
    ([name, value]) => `<input type="hidden" name="${asText(name)}" value="${asText(value)}">`,
  );
  return `<form method="post" action="${asText(form.action)}">${fields.join('')}${submit}</form><script>${SUBMIT}</script>`;
}

export function sendPage(
  response: Response,
  { status = 200, language, text: [title, body, button], form }: Page,
): void {
  // A browser also applies form-action to redirects, and a wallet may lead on to hosts that we were never told of.
  const formTargets = form ? `${new URL(form.action).origin} https: 'self'` : `'self'`;
  response.status(status).set({
    'Content-Security-Policy': `default-src 'none'; style-src ${allow(STYLE)}; script-src ${allow(SUBMIT)}; form-action ${formTargets}; base-uri 'none'; frame-ancestors 'none'`,
    'Cache-Control': 'no-store',
    'Referrer-Policy': 'no-referrer',
  }).send(`<!doctype html>
<html lang="${language}" dir="${language === 'ar' ? 'rtl' : 'ltr'}">
<meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>${asText(title)}</title><style>${STYLE}</style>
<main><h1>${asText(title)}</h1><p>${asText(body)}</p>${button ? formMarkup(button, form) : ''}</main>
</html>`);
}
