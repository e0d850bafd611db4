import { escapeHtml } from '@intercity/core/rules/html';

export interface Markup {
  source: string;
}
type Part = Markup | string | false | undefined | Part[];

function sourceOf(part: Part): string {
  if (Array.isArray(part)) return part.map(sourceOf).join('');
  return typeof part === 'object' ? part.source : escapeHtml(part || '');
}

/** A template in which every string stays text. A line break and its indentation are left out. */
export function markup(tags: TemplateStringsArray, ...parts: Part[]): Markup {
  return { source: tags.map((tag, index) => tag.replace(/\n */g, '') + sourceOf(parts[index])).join('') };
}
