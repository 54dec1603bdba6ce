/** PostgreSQL can't store a NUL or half a surrogate pair, and refusing a message for one would lose it. */
function storable(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? value.replaceAll('\0', '').replace(/\p{Surrogate}/gu, '\ufffd') : value;
}

/** What a bridge sent, or undefined if it is not JSON. */
export function bridgeJson(bytes: Buffer): unknown {
  try {
    return JSON.parse(bytes.toString(), storable);
  } catch {
    return undefined;
  }
}
