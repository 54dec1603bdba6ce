import { createStore } from 'zustand/vanilla';
import type { NoticeTray } from '../lib/notice-tray';

const tapped = createStore<string | null>(() => null);
const shown = new Map<string, Notification>();

async function dismiss(matches: (id: string) => boolean): Promise<void> {
  for (const [id, notification] of shown) {
    if (!matches(id)) continue;
    notification.close();
    shown.delete(id);
  }
}

// Once the page has gone, nothing could open or clear them.
window.addEventListener('pagehide', () => void dismiss(() => true));

export const noticeTray: NoticeTray = {
  tapped,
  dismiss,
  async askPermission() {
    // Safari and Firefox refuse a request that no click led to.
    await new Promise((clicked) => window.addEventListener('click', clicked, { once: true, capture: true }));
    await Notification.requestPermission();
  },
  async show({ id, title, body }) {
    if (Notification.permission !== 'granted') return;
    shown.get(id)?.close();
    const notification = new Notification(title, { body });
    notification.onclick = (): void => {
      window.focus();
      tapped.setState(id);
    };
    shown.set(id, notification);
  },
};
