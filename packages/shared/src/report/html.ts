/** Text that is already HTML. Only `html` makes it, so whatever else reaches a page is escaped. */
class Markup {
    constructor(readonly source: string) {}
}

export type { Markup };

type Content = Markup | string | number | false | undefined | readonly Content[];

function sourceOf(content: Content): string {
    if (content === false || content === undefined) return '';
    if (content instanceof Markup) return content.source;
    if (typeof content === 'object') return content.map(sourceOf).join('');
    return String(content).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

export const html = (parts: TemplateStringsArray, ...contents: Content[]) =>
    new Markup(parts.map((part, index) => part + sourceOf(contents[index])).join(''));

/** A name in a direction of its own: one written right to left would otherwise turn the score beside it round. */
export const isolated = (name: string) => html`<bdi>${name}</bdi>`;
