import { escape } from 'es-toolkit';

/** Markup whose interpolated text has been escaped. */
export interface Html {
  markup: string;
}

export type HtmlContent = Html | string | null | false | HtmlContent[];

function serializeContent(content: HtmlContent): string {
  if (!content) return '';
  if (typeof content === 'string') return escape(content);
  return Array.isArray(content) ? content.map(serializeContent).join('') : content.markup;
}

/** A template tag that escapes every interpolated string, and omits null and false. */
export function html(literals: TemplateStringsArray, ...contents: HtmlContent[]): Html {
  return { markup: literals.map((literal, index) => literal + serializeContent(contents[index] ?? null)).join('') };
}
