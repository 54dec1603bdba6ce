/** PostgreSQL can't store a NUL or half a surrogate pair, and refusing a message for one would lose it. */
export function storable(text: string): string {
  return text.replaceAll('\0', '').replace(/\p{Surrogate}/gu, '\ufffd');
}

/** What a bridge sent, or undefined if it is not JSON. */
export function bridgeJson(bytes: Buffer): unknown {
  try {
    return JSON.parse(bytes.toString(), (_key, value: unknown) =>
      typeof value === 'string' ? storable(value) : value,
    );
  } catch {
    return undefined;
  }
}
