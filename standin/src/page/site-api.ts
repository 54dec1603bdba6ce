import type { AttachmentKind } from '@staff-messaging/contract/attachments';
import { useEffect, useState } from 'react';
import type { Behaviour } from '../behaviour';
import type { ChatLine, SiteView } from '../site/view';

/** Whom the person is playing, and to which channel they write. */
export interface Persona {
  channelId: string;
  name: string;
  address: string;
}

async function post(path: string, body: unknown, keepalive = false): Promise<void> {
  const isFile = body instanceof Blob;
  const reply = await fetch(`/site/${path}`, {
    method: 'POST',
    keepalive,
    headers: { 'content-type': isFile ? 'application/octet-stream' : 'application/json' },
    body: isFile ? body : JSON.stringify(body),
  });
  if (!reply.ok) throw new Error(((await reply.json()) as { message: string }).message);
}

export function writeText({ channelId, ...from }: Persona, text: string): Promise<void> {
  return post('messages', { channelId, from, text });
}

export function sendFile(persona: Persona, kind: AttachmentKind, file: File): Promise<void> {
  const mime = file.type || 'application/octet-stream';
  return post(`files?${new URLSearchParams({ ...persona, kind, mime, fileName: file.name })}`, file);
}

export function reportRead({ channelId, id }: ChatLine): Promise<void> {
  return post('read', { channelId, id });
}

export function ringNumber(call: {
  id: string;
  numberId: string;
  from: string | null;
  sdp?: string;
}): Promise<void> {
  return post('ring', call);
}

export function answerCall(id: string, sdp?: string): Promise<void> {
  return post('answer', { id, sdp });
}

/** Outlives the page, so that closing the tab hangs up. */
export function hangUpCall(id: string, reason?: string): Promise<void> {
  return post('hangup', { id, reason }, true);
}

export function changeBehaviour(change: Partial<Behaviour>): Promise<void> {
  return post('behaviour', change);
}

/** `EventSource` reconnects by itself, and is sent the whole view again when it does. */
export function useSiteView(): { view: SiteView | undefined; connected: boolean } {
  const [view, setView] = useState<SiteView>();
  const [connected, setConnected] = useState(true);
  useEffect(() => {
    const source = new EventSource('/site/view');
    source.onmessage = ({ data }: MessageEvent<string>): void => setView(JSON.parse(data) as SiteView);
    source.onopen = (): void => setConnected(true);
    source.onerror = (): void => setConnected(false);
    return () => source.close();
  }, []);
  return { view, connected };
}
