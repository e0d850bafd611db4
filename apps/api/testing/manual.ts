import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export const DOCS_DIR = join(import.meta.dirname, '../../../docs');

/** The code block of a manual's page that holds `mark`, with this machine's paths and ports put in. */
export function manualBlock(page: string, mark: string, replacements: Record<string, string | number> = {}): string {
  const blocks = readFileSync(join(DOCS_DIR, page), 'utf8').matchAll(/^( *)```\w+\n(.*?)^\1```/gms);
  const [, indent, block] = [...blocks].find(([whole]) => whole.includes(mark)) ?? [];
  if (block === undefined) throw new Error(`${page} has no block with "${mark}"`);
  const absent = Object.keys(replacements).find((old) => !block.includes(old));
  if (absent) throw new Error(`The block with "${mark}" has no "${absent}"`);
  const anyOld = Object.keys(replacements).map((old) => old.replace(/[^\w ]/g, '\\$&'));
  return block
    .replace(new RegExp(`^${indent}`, 'gm'), '')
    .replace(new RegExp(anyOld.join('|'), 'g'), (old) => String(replacements[old] ?? ''));
}
