/** The first position from `start` at which `holds` no longer does, or `end`. It must not hold again after that. */
export function bisect(start: number, end: number, holds: (position: number) => boolean): number {
  let [low, high] = [start, end];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (holds(middle)) low = middle + 1;
    else high = middle;
  }
  return low;
}
