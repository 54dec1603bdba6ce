/** PostgreSQL can't store a NUL, and refusing a message for one would lose it. */
function withoutNul(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? value.replaceAll('\0', '') : value;
}

/** What a bridge sent, or undefined if it is not JSON. */
export function bridgeJson(bytes: Buffer): unknown {
  try {
    return JSON.parse(bytes.toString(), withoutNul);
  } catch {
    return undefined;
  }
}
