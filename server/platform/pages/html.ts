import escapeHtml from 'escape-html';

export class Html {
  constructor(readonly markup: string) {}
}

type Part = Html | Html[] | string | false | null | undefined;

function markupOf(part: Part): string {
  if (Array.isArray(part)) {
    return part.map(markupOf).join('');
  }
  return part instanceof Html ? part.markup : escapeHtml(part || '');
}

/** A template in which every inserted string stays text. */
export function html(literals: TemplateStringsArray, ...parts: Part[]): Html {
  return new Html(String.raw({raw: literals}, ...parts.map(markupOf)));
}
