import { limits } from '@staff-messaging/contract/limits';
import type { ChatLine } from '@staff-messaging/contract/web-chat';
import { lineBubble, unsentBubble, words } from './bubbles';
import { Link } from './link';
import { Outbox } from './outbox';
import './page.css';
import { Shelf } from './shelf';
import type { Signal } from './signals';
import { Thread } from './thread';

const part = <Kind extends HTMLElement>(selector: string): Kind => document.querySelector<Kind>(selector)!;
const [form, text] = [part<HTMLFormElement>('form'), part<HTMLTextAreaElement>('#text')];
const chatId = document.body.dataset.chat ?? '';
const shown = new Map<number, HTMLElement>();

const shelf = new Shelf(chatId);
const link = new Link(chatId, shelf, (trouble) => notify(trouble && words[trouble]));
const outbox = new Outbox(shelf, link, showUnsent);
const thread = new Thread(shelf, link, { onLines: showLines, onUnread: (unread) => signal({ unread }) });

function signal(news: Signal): void {
  if (parent !== window) parent.postMessage(news, '*');
}

/** Only a change is written, or a screen reader would say it again at every try. */
function notify(notice: string | null): void {
  if (part('#notice').textContent !== notice) part('#notice').textContent = notice;
}

function showUnsent(): void {
  part('#unsent').replaceChildren(
    ...outbox.items.map((item) => unsentBubble(item.text, outbox.isRefused(item))),
  );
  part('#naming').hidden = link.isKnown;
}

function showLines(lines: ChatLine[]): void {
  for (const line of lines) {
    const known = shown.get(line.seq);
    if (known && !line.media) continue;
    const bubble = lineBubble(line);
    if (known) known.replaceWith(bubble);
    else part('#lines').append(bubble);
    shown.set(line.seq, bubble);
    if (line.clientId) outbox.remove(line.clientId);
  }
  showUnsent();
}

function keepDraft(): void {
  shelf.set('draft', text.value);
  text.style.height = '';
  if (text.scrollHeight > text.clientHeight) text.style.height = `${text.scrollHeight + 2}px`;
}

form.addEventListener('submit', (event) => {
  event.preventDefault();
  text.focus();
  const written = text.value.trim();
  if (!written) return;
  if (written.length > limits.textChars) return notify(words.tooLong);
  if (part('#notice').textContent === words.tooLong) notify(null);
  link.introduce();
  outbox.add(written, part<HTMLInputElement>('#name').value);
  text.value = '';
  keepDraft();
  part('main').scrollTop = 0;
  void thread.follow();
});
text.addEventListener('input', keepDraft);
text.addEventListener('keydown', (event) => {
  if (event.key !== 'Enter' || event.shiftKey || event.isComposing) return;
  event.preventDefault();
  form.requestSubmit();
});

part('#close').hidden = parent === window;
part('#close').addEventListener('click', () => signal({ close: true }));
addEventListener('keydown', ({ key }) => key === 'Escape' && signal({ close: true }));
addEventListener(
  'focus',
  () => document.activeElement === document.body && matchMedia('(pointer: fine)').matches && text.focus(),
);
// Another tab may have begun the conversation.
addEventListener('storage', () => void thread.follow());

// A closed panel is a hidden frame in a visible tab, so both are watched.
let onScreen = false;
const look = (): void => thread.setInSight(onScreen && !document.hidden);
document.addEventListener('visibilitychange', look);
new IntersectionObserver((entries) => {
  onScreen = entries.at(-1)?.isIntersecting ?? false;
  look();
}).observe(form);

text.value = shelf.get('draft') ?? '';
void thread.follow();
void outbox.send();
