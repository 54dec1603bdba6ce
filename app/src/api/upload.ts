import type { FormPart } from '../lib/device';
import { ApiFailure } from './failure';
import type { Http } from './http';

/** An upload may take any time while it moves. This also covers the server converting a long recording. */
const STALL_MS = 90_000;

export interface UploadWatch {
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export async function postFiles<Reply>(
  http: Http,
  path: string,
  params: object,
  parts: FormPart[],
  { onProgress, signal }: UploadWatch = {},
): Promise<Reply> {
  if (signal?.aborted) throw new ApiFailure('cancelled');
  const form = new FormData();
  for (const part of parts) form.append('file', part as Blob);

  const transfer = new AbortController();
  const stop = (): void => transfer.abort();
  let stall: ReturnType<typeof setTimeout> | null = setTimeout(stop, STALL_MS);
  signal?.addEventListener('abort', stop);
  try {
    return await http.request<Reply>({
      method: 'POST',
      url: path,
      params,
      data: form,
      // Without it, axios on React Native labels the body as a URL-encoded form.
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: 0,
      signal: transfer.signal,
      onUploadProgress({ progress = 0 }) {
        if (stall === null) return;
        clearTimeout(stall);
        stall = setTimeout(stop, STALL_MS);
        onProgress?.(progress);
      },
    });
  } catch (error) {
    throw transfer.signal.aborted && !signal?.aborted ? new ApiFailure('offline') : error;
  } finally {
    clearTimeout(stall);
    stall = null;
    signal?.removeEventListener('abort', stop);
  }
}
