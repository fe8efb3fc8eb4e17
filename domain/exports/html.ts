import escape from 'lodash/escape';

/** Markup that `html` has built, and therefore does not escape again. */
export interface Html {
  readonly markup: string;
}

/** `false` renders nothing, as in JSX. */
type HtmlValue = string | number | false | Html | HtmlValue[];

function serializeValue(value: HtmlValue): string {
  if (value === false) return '';
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  return typeof value === 'object' ? value.markup : escape(String(value));
}

/** A template tag that escapes each interpolated string, for content or a quoted attribute. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw({ raw: strings }, ...values.map(serializeValue)) };
}
