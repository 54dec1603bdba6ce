import type { ChatLine } from '@staff-messaging/contract/web-chat';
import type en from '../catalogues/en.json';
import { serverUrl } from './link';

export const words = JSON.parse(document.body.dataset.words ?? '') as typeof en;

const WEB_ADDRESS = /(https?:\/\/[^\s<>"]*[^\s<>".,;:!?)])/;

function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const made = Object.assign(document.createElement(tag), properties);
  made.append(...children);
  return made;
}

function link(href: string, content: Node | string): HTMLElement {
  return element('a', { href, target: '_blank', rel: 'noreferrer' }, content);
}

function paragraph(text: string): HTMLElement {
  const pieces = text.split(WEB_ADDRESS).map((piece, index) => (index % 2 ? link(piece, piece) : piece));
  return element('p', { dir: 'auto' }, ...pieces);
}

function attachment(type: ChatLine['type'], { path, fileName }: NonNullable<ChatLine['media']>): HTMLElement {
  const src = serverUrl(path);
  const player = { src, controls: true, preload: 'metadata' } as const;
  if (type === 'voice') return element('audio', { ...player, ariaLabel: words.voiceNote });
  if (type === 'video') return element('video', { ...player, ariaLabel: fileName, playsInline: true });
  const download = link(
    src,
    type === 'image' ? element('img', { src, alt: fileName, loading: 'lazy' }) : fileName,
  );
  download.className = 'file';
  return download;
}

function bubble(own: boolean, content: HTMLElement[], footnote: HTMLElement): HTMLElement {
  const author = element('span', { className: 'unseen' }, own ? words.you : document.title);
  const body = element('div', { className: 'bubble' }, ...content);
  return element('div', { className: own ? 'line own' : 'line' }, author, body, footnote);
}

export function lineBubble({ direction, type, text, media, createdAt }: ChatLine): HTMLElement {
  const at = new Date(createdAt);
  const isToday = at.toDateString() === new Date().toDateString();
  const time = at.toLocaleString(undefined, {
    dateStyle: isToday ? undefined : 'medium',
    timeStyle: 'short',
  });
  const content = [...(media ? [attachment(type, media)] : []), ...(text ? [paragraph(text)] : [])];
  return bubble(direction === 'in', content, element('time', { dateTime: createdAt }, time));
}

export function unsentBubble(text: string, refused: boolean): HTMLElement {
  const state = element(
    'small',
    { className: refused ? 'refused' : '' },
    refused ? words.refused : words.sending,
  );
  return bubble(true, [paragraph(text)], state);
}
