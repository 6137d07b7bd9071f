/** Markup that is safe to insert into a document. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = string | number | Html | readonly Html[] | null;

function serializeValue(value: HtmlValue): string {
  if (value === null) return '';
  if (typeof value !== 'object') {
    return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
  }
  return 'markup' in value ? value.markup : value.map(serializeValue).join('');
}

/** Template tag that escapes every interpolated string, so that typed text stays text. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return {
    markup: literals.map((literal, index) => literal + serializeValue(values[index] ?? null)).join(''),
  };
}
