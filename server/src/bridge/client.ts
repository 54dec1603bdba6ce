import { bridgeJson } from './json';
import { signatureHeaders } from './signing';

const MAX_REPLY_BYTES = 65_536;

export interface BridgeTarget {
  bridgeUrl: string;
  secret: string;
}

/** Not `AbortSignal.timeout`: Node collects one that only `AbortSignal.any` refers to, and it never fires. */
export function deadline(afterMs: number, stop?: AbortSignal): AbortSignal {
  const late = new AbortController();
  setTimeout(() => late.abort(), afterMs).unref();
  return stop ? AbortSignal.any([stop, late.signal]) : late.signal;
}

/** A signed POST of `body`, or a GET without one. A redirect comes back as the reply that it is. */
export function callBridge(
  { bridgeUrl, secret }: BridgeTarget,
  path: string,
  { body, signal }: { body?: unknown; signal: AbortSignal },
): Promise<Response> {
  const url = new URL(bridgeUrl);
  url.pathname = url.pathname.replace(/\/$/, '') + path;
  const json = body === undefined ? undefined : JSON.stringify(body);
  return fetch(url, {
    method: json ? 'POST' : 'GET',
    headers: { ...signatureHeaders(secret, json ?? ''), ...(json && { 'content-type': 'application/json' }) },
    body: json,
    redirect: 'manual',
    signal,
  });
}

/** Undefined for a reply that is not JSON, or is too long to be one of the contract's. */
export async function replyJson(reply: Response): Promise<unknown> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of (reply.body ?? []) as AsyncIterable<Uint8Array>) {
    size += chunk.length;
    if (size > MAX_REPLY_BYTES) return undefined;
    chunks.push(chunk);
  }
  return bridgeJson(Buffer.concat(chunks));
}
