import type { KeyValueStore } from './device';

/** A damaged value counts as missing, so that one bad key cannot stop the app from starting. */
function parseStored<Value>(text: string | null | undefined): Value | null {
  try {
    return text ? (JSON.parse(text) as Value) : null;
  } catch {
    return null;
  }
}

export async function readStored<Value>(
  store: Pick<KeyValueStore, 'get'>,
  key: string,
): Promise<Value | null> {
  return parseStored<Value>(await store.get(key));
}

export async function readAllStored<Value>(store: KeyValueStore, prefix: string): Promise<Value[]> {
  const texts = await store.getMany(await store.keys(prefix));
  return texts.map((text) => parseStored<Value>(text)).filter((value) => value !== null);
}
