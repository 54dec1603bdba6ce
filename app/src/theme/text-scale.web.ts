const USUAL_SIZE = 16;
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_SIZE;

/** The browser's font size setting, as it was when the page loaded. */
export function textScale(): number {
  return scale;
}
