import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { ChannelHook } from '@staff-messaging/contract/bridge';
import type { Arrival, ChatBridge } from '../chat-bridge';
import type { ChatLine } from './view';

const KEPT_LINES = 1000;

/** The latest messages on the customers' phones, kept in a folder so that they outlast a restart. */
export class Transcript {
  readonly lines: ChatLine[];
  private readonly file: string;

  constructor(
    private readonly folder: string,
    private readonly onChange: () => void,
  ) {
    mkdirSync(folder, { recursive: true });
    this.file = join(folder, 'transcript.json');
    this.lines = existsSync(this.file) ? (JSON.parse(readFileSync(this.file, 'utf8')) as ChatLine[]) : [];
  }

  follow(channelId: string, bridge: ChatBridge): void {
    bridge.arrivals.listen((arrival) => this.noteArrival(channelId, arrival));
    bridge.hooks.listen((hook) => this.noteHook(channelId, hook, bridge));
  }

  pathOf(fileId: string): string {
    return join(this.folder, fileId);
  }

  private noteArrival(
    channelId: string,
    { externalId, to, kind, text, template, media, bytes }: Arrival,
  ): void {
    this.add({
      id: externalId,
      channelId,
      address: to,
      author: 'company',
      kind,
      text: text ?? (template && [`Template “${template.name}”`, ...template.values].join(' · ')),
      file: media && bytes && this.keep(bytes, media.mime, media.fileName),
      at: new Date().toISOString(),
      unread: true,
    });
  }

  private noteHook(channelId: string, hook: ChannelHook, bridge: ChatBridge): void {
    if (hook.type === 'status') {
      const line = this.lines.find(({ id }) => id === hook.id);
      if (!line || hook.status !== 'read') return;
      line.unread = false;
      return this.save();
    }
    const { id, from, text, media, sentAt } = hook;
    const held = media && bridge.media.get(media.id);
    this.add({
      id,
      channelId,
      address: from.address,
      customerName: from.name ?? undefined,
      author: 'customer',
      kind: media?.kind ?? 'text',
      text: text ?? undefined,
      file: held ? this.keep(held.bytes, held.mime, media.fileName ?? media.kind) : undefined,
      at: sentAt,
      unread: false,
    });
  }

  private keep(bytes: Uint8Array, mime: string, name: string): ChatLine['file'] {
    const id = randomUUID();
    writeFileSync(this.pathOf(id), bytes);
    return { id, mime, name };
  }

  private add(line: ChatLine): void {
    const dropped = this.lines.push(line) > KEPT_LINES ? this.lines.shift() : undefined;
    if (dropped?.file) rmSync(this.pathOf(dropped.file.id), { force: true });
    this.save();
  }

  private save(): void {
    writeFileSync(`${this.file}.new`, JSON.stringify(this.lines));
    renameSync(`${this.file}.new`, this.file);
    this.onChange();
  }
}
