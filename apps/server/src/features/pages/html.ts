import { escape } from 'es-toolkit';

/** Markup that is safe to send. A plain string is always treated as text. */
export interface Html {
  markup: string;
}

/** A template tag that escapes every interpolated string. Put attribute values in quotes. */
export function html(literals: TemplateStringsArray, ...values: (Html | string)[]): Html {
  const markups = values.map((value) => (typeof value === 'string' ? escape(value) : value.markup));
  return { markup: String.raw({ raw: literals }, ...markups) };
}

export function joinHtml(fragments: Html[]): Html {
  return { markup: fragments.map((fragment) => fragment.markup).join('') };
}
