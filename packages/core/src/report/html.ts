/** Markup that is inserted as it is. Only `html` creates it, so a plain string can never become markup. */
export interface Markup {
  readonly source: string;
}

type HtmlValue = string | number | Markup | readonly HtmlValue[];

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

function serializeValue(value: HtmlValue): string {
  if (typeof value !== 'object') return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
  return 'source' in value ? value.source : value.map(serializeValue).join('');
}

/** A template tag that escapes every interpolated string, for element content and for quoted attributes. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Markup {
  return { source: literals.reduce((source, literal, index) => source + serializeValue(values[index - 1]) + literal) };
}
