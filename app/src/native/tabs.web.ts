import type { Tabs } from '../lib/device';

const channel = new BroadcastChannel('staff-messaging');

export const tabs: Tabs = {
  exclusively: async (lock, work) => await navigator.locks.request(lock, work),
  announce: (topic) => channel.postMessage(topic),
  onAnnounce(topic, listener) {
    const hear = (event: MessageEvent<string>): void => {
      if (event.data === topic) listener();
    };
    channel.addEventListener('message', hear);
    return () => channel.removeEventListener('message', hear);
  },
};
