/** A browser manages its own audio session. */
export function audioSessionSettled(): Promise<void> {
  return Promise.resolve();
}
