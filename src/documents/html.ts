/** Markup that is safe to place in a page. Only `html` makes it. */
export interface Html {
  readonly markup: string;
}

type Content = Html | Html[] | string | number | null;

function toMarkup(content: Content): string {
  if (content === null) {
    return '';
  }
  if (Array.isArray(content)) {
    return content.map(toMarkup).join('');
  }
  if (typeof content === 'object') {
    return content.markup;
  }
  return String(content).replace(
    /[&<>"']/g,
    character => `&#${character.charCodeAt(0)};`,
  );
}

/** A template tag that escapes every value, so that people's text stays text. */
export function html(
  parts: TemplateStringsArray,
  ...contents: Content[]
): Html {
  return {
    markup: parts
      .map((part, index) => part + toMarkup(contents[index] ?? null))
      .join(''),
  };
}
