import type { Language } from '@intercity/core/contract/common/fields';
import { escapeHtml } from '@intercity/core/rules/html';

export interface Table {
  columns: string[];
  rows: string[][];
}

export const printedText =
  (tag: string) =>
  (text: string): string =>
    `<${tag}>${escapeHtml(text)}</${tag}>`;

export function printedTable({ columns, rows }: Table): string {
  const line = (tag: string, cells: string[]): string => `<tr>${cells.map(printedText(tag)).join('')}</tr>`;
  return `<table><thead>${line('th', columns)}</thead>${rows.map((cells) => line('td', cells)).join('')}</table>`;
}

export function printedPage(language: Language, parts: string[]): string {
  return `<!doctype html><html lang="${language}" dir="${language === 'ar' ? 'rtl' : 'ltr'}"><meta charset="utf-8">
<style>body{font-family:sans-serif}h1,h3,p{margin:4px 0}table{width:100%;margin:12px 0;border-collapse:collapse}td,th{border:1px solid;padding:6px;text-align:start}</style>
${parts.join('\n')}</html>`;
}
