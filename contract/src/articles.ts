// How an article's Markdown is read, by the server and the app alike. It is apart
// from the index so that the server loads the parser only when staff write.
import MarkdownIt from 'markdown-it';

// Raw HTML stays text.
export const articleParser = new MarkdownIt({ html: false, linkify: true });

export const imageAddresses = (markdown: string): string[] =>
  articleParser
    .parse(markdown, {})
    .flatMap(({ children }) => children ?? [])
    .filter(({ type }) => type === 'image')
    .map((image) => image.attrGet('src') ?? '');

/** The file that an article's image address names, if it is on `origin`. */
export function ownImageId(
  address: string,
  origin: string
): string | undefined {
  const path = address.startsWith(`${origin}/`)
    ? address.slice(origin.length)
    : address;
  return /^\/files\/([\w-]{1,64})$/.exec(path)?.[1];
}
