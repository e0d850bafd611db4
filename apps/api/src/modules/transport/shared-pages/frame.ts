import type { PageWording } from '@intercity/core/words/page-wording';
import { markup, type Markup } from './markup';

// The values are those of LOOK.md.
const STYLE = markup`
  body{max-width:480px;margin:auto;padding:0 12px 24px;background:#f8fafc;color:#0f172a;font:14px/1.55 system-ui,sans-serif;overflow-wrap:anywhere}
  a{color:inherit;text-decoration:none}h1{margin:0;font-size:22px}h2{font-size:16px}p{margin:0;color:#475569}
  header,nav,.r{display:flex;flex-wrap:wrap;align-items:center;justify-content:space-between;gap:0 4px}
  header a{padding:11px 6px}header>a{padding-inline:0;color:#0f7c4a;font-weight:700}
  main nav{margin-top:8px}main nav a{flex:1;padding:4px 0;border-radius:12px;text-align:center;font-size:12px}
  nav b{display:block;font-size:16px}[aria-current]{background:#0f172a;color:#fff}
  .t,.n,.b{display:block;margin-top:8px;padding:12px;border-radius:14px;background:#fff}.s{outline:2px solid}
  .r b{font-size:20px}a .r b+b,u{color:#0f7c4a}u{font-weight:600;text-decoration:none}
  mark{margin-inline-end:4px;padding:2px 8px;border-radius:99px;background:#dcfce7;color:#166534;font-size:12px;font-weight:600}
  .n{background:#fef3c7;color:#92400e}em{color:#92400e;font-style:normal}
  .b{background:#0f7c4a;color:#fff;font-size:16px;font-weight:600;text-align:center}`;

interface Page {
  title: string;
  head?: Markup;
  /** Beside the app's name. */
  corner?: Markup;
  main: Markup;
}

export function framed({ title, head, corner, main }: Page, { lang, t }: PageWording): string {
  return markup`<!doctype html><html lang="${lang}" dir="${lang === 'ar' ? 'rtl' : 'ltr'}"><head>
    <meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1">
    <title>${title}</title>${head}<link rel="icon" href="data:,"><style>${STYLE}</style></head><body>
    <header><a href="/app/?lang=${lang}">${t('common.appName')}</a>${corner}</header>
    <main>${main}</main></body></html>`.source;
}

export function unknownLinkPage(wording: PageWording): string {
  const { lang, t } = wording;
  const title = t('search.page.unknown');
  return framed(
    {
      title,
      main: markup`<h1>${title}</h1><a class="b" href="/app/traveller/trips?lang=${lang}">${t('search.page.search')}</a>`,
    },
    wording,
  );
}
