/** The shortcut being typed at the end of a text. A slash inside a word, a date or an address starts none. */
export function typedShortcut(text: string): string | undefined {
  return /(?:^|\s)\/([a-z0-9-]{0,20})$/i.exec(text)?.[1]?.toLowerCase();
}

export function startShortcut(text: string): string {
  if (typedShortcut(text) !== undefined) return text;
  return /\S$/.test(text) ? `${text} /` : `${text}/`;
}

export function replaceShortcut(text: string, replacement: string): string {
  return text.slice(0, text.lastIndexOf('/')) + replacement;
}
