import styles from './embed.css';
import { Shelf } from './shelf';
import type { Signal } from './signals';

/** The server puts these, in the visitor's language, in front of this script. */
declare const labels: { title: string; open: string; openUnread: string };

const pageUrl = (document.currentScript as HTMLScriptElement).src.replace(/\/embed\.js.*/, '');
const shelf = new Shelf(pageUrl);

// A shadow root keeps the site's styles out, and a constructed sheet needs no leave from its security policy.
const host = document.createElement('div');
const root = host.attachShadow({ mode: 'open' });
const sheet = new CSSStyleSheet();
sheet.replaceSync(styles);
root.adoptedStyleSheets = [sheet];

const launcher = Object.assign(document.createElement('button'), {
  type: 'button',
  textContent: labels.open,
});
const frame = Object.assign(document.createElement('iframe'), {
  title: labels.title,
  src: pageUrl,
  hidden: true,
});
root.append(launcher);

function setOpen(open: boolean): void {
  if (!frame.isConnected) root.append(frame);
  frame.hidden = !open;
  launcher.hidden = open;
  (open ? frame : launcher).focus();
}

function showUnread(count: number): void {
  launcher.dataset.unread = count > 0 ? String(count) : '';
  launcher.ariaLabel = count > 0 ? labels.openUnread.replace('{{number}}', String(count)) : labels.open;
}

launcher.addEventListener('click', () => {
  shelf.set('opened', 'yes');
  setOpen(true);
});
addEventListener('message', ({ source, data }: MessageEvent<Signal>) => {
  if (!source || source !== frame.contentWindow) return;
  if ('close' in data) setOpen(false);
  else showUnread(data.unread);
});

showUnread(0);
// The page is loaded unasked only for someone who may be waiting for an answer.
if (shelf.get('opened')) root.append(frame);
if (document.body) document.body.append(host);
else addEventListener('DOMContentLoaded', () => document.body.append(host));
