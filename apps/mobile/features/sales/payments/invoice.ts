import type { Language } from '@intercity/core/contract/common/fields';
import { escapeHtml } from '@intercity/core/rules/html';
import type { Entry, ReceiptBlock } from './receipt';

const STYLE = `
  body { font: 14px/1.5 system-ui, sans-serif; max-width: 640px; margin: 24px auto; padding: 0 16px }
  h1 { font-size: 22px; margin: 0 0 12px } h2 { font-size: 16px; margin: 0 } p { margin: 0 }
  section { padding: 12px 0; border-top: 1px solid; break-inside: avoid; overflow-wrap: anywhere }
  table { width: 100%; border-collapse: collapse } th { font-weight: inherit; text-align: start } td { text-align: end }
  .strong { font-weight: 700 }`;

/** `bdi` keeps a Latin name in order on an Arabic page, and the reverse. */
const text = (words: string): string => `<bdi>${escapeHtml(words)}</bdi>`;

const row = ({ label, value, strong }: Entry): string =>
  `<tr${strong ? ' class="strong"' : ''}><th>${escapeHtml(label)}</th><td>${text(value)}</td></tr>`;

function section({ heading: [title, ...lines], entries }: ReceiptBlock): string {
  const head = title ? `<h2>${text(title)}</h2>` : '';
  const paragraphs = lines.map((line) => `<p>${escapeHtml(line)}</p>`).join('');
  return `<section>${head}${paragraphs}<table>${entries.map(row).join('')}</table></section>`;
}

export function invoiceHtml(title: string, blocks: ReceiptBlock[], language: Language): string {
  return `<!doctype html><html lang="${language}" dir="${language === 'ar' ? 'rtl' : 'ltr'}"><meta charset="utf-8">
    <title>${escapeHtml(title)}</title><style>${STYLE}</style>
    <body><h1>${escapeHtml(title)}</h1>${blocks.map(section).join('')}</body></html>`;
}
