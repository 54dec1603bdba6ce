import { Blob } from 'node:buffer';
import { fetch, FormData, type Response } from 'undici';

export type Query = Record<string, string | number | boolean | undefined>;

export interface FilePart {
  bytes: Uint8Array;
  mime: string;
  fileName: string;
}

/** The API as one bearer. Paths leave out `/api`; every method but `send` rejects unless the answer is 2xx. */
export class ApiClient {
  constructor(
    readonly serverUrl: string,
    private readonly bearer?: () => Promise<string>,
  ) {}

  /** Uses undici's own `fetch`, because Jest's presets replace the global one. */
  async send(method: string, path: string, body?: unknown): Promise<Response> {
    const isJson = body !== undefined && !(body instanceof FormData);
    return fetch(`${this.serverUrl}/api${path}`, {
      method,
      headers: {
        ...(this.bearer && { authorization: `Bearer ${await this.bearer()}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
  }

  get<Result>(path: string, query?: Query): Promise<Result> {
    return this.call('GET', withQuery(path, query));
  }

  post<Result>(path: string, body?: unknown): Promise<Result> {
    return this.call('POST', path, body);
  }

  put<Result>(path: string, body: unknown): Promise<Result> {
    return this.call('PUT', path, body);
  }

  patch<Result>(path: string, body: unknown): Promise<Result> {
    return this.call('PATCH', path, body);
  }

  delete<Result = undefined>(path: string): Promise<Result> {
    return this.call('DELETE', path);
  }

  postFiles<Result>(path: string, query: Query, parts: FilePart[]): Promise<Result> {
    const form = new FormData();
    for (const { bytes, mime, fileName } of parts)
      form.append('file', new Blob([bytes], { type: mime }), fileName);
    return this.post(withQuery(path, query), form);
  }

  private async call<Result>(method: string, path: string, body?: unknown): Promise<Result> {
    const reply = await this.send(method, path, body);
    const text = await reply.text();
    if (!reply.ok) throw new Error(`${method} ${path} answered ${reply.status}: ${text}`);
    return (text ? JSON.parse(text) : undefined) as Result;
  }
}

function withQuery(path: string, query: Query = {}): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : [`${name}=${encodeURIComponent(value)}`],
  );
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}
