/** The start of a text, counted in whole characters as the schemas count them. */
export function cutText(text: string, limit: number): string {
  if (text.length <= limit) return text;
  return [...text.slice(0, 2 * limit)].slice(0, limit).join('').trimEnd();
}
