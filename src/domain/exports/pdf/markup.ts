/** HTML that is safe to print. Only the `markup` tag makes it. */
export interface Markup {
  html: string;
}

export type Content = Markup | string | false | null | undefined | readonly Content[];

function render(content: Content): string {
  if (!content) return '';
  if (typeof content === 'string') {
    return content.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);
  }
  return 'html' in content ? content.html : content.map(render).join('');
}

/** Escapes every string that is put in, so that the user's text prints as it was typed. */
export function markup(parts: TemplateStringsArray, ...contents: Content[]): Markup {
  return { html: parts.map((part, index) => part + render(contents[index])).join('') };
}
