import { Hardware } from '../../test/memory-device';
import { loadDrafts } from './drafts';

const to = { workspaceId: 'north', conversationId: 'dana' };
const settled = () => new Promise(setImmediate);

async function twoTabs() {
  const hardware = new Hardware();
  const device = hardware.device('http://unused.invalid');
  const listeners: (() => void)[] = [];
  function open(tab: number) {
    const tabs = {
      ...device.tabs,
      announce: () => listeners[1 - tab](),
      onAnnounce: (_topic, listener) => (listeners[tab] = listener),
    };
    return loadDrafts(device, { ...device, tabs }, new AbortController().signal);
  }
  return { hardware, one: await open(0), other: await open(1) };
}

test('a recording shows in a second tab, which cannot delete its files once it is sent', async () => {
  const { hardware, one, other } = await twoTabs();
  hardware.files.set('note', Buffer.from('Hello'));
  await one.save({
    ...to,
    kind: 'voice',
    files: [{ path: 'note', mime: 'audio/webm', fileName: 'note.webm' }],
  });
  await settled();
  expect(other.get('dana', 'voice')).toEqual(one.get('dana', 'voice'));

  await one.handOver(one.get('dana', 'voice'), async () => undefined);
  await settled();
  await other.discard('dana', 'voice');
  expect([...hardware.files.keys()]).toEqual(['note']);
});

test('a draft that could not be stored yet is not undone by another tab', async () => {
  const { hardware, one, other } = await twoTabs();
  hardware.diskFull = true;
  await expect(one.save({ ...to, kind: 'text', body: 'Mine' })).rejects.toThrow();
  hardware.diskFull = false;
  await other.save({ ...to, conversationId: 'mei', kind: 'text', body: 'Theirs' });
  await settled();
  expect(Object.values(one.store.getState()).map(({ body }) => body)).toEqual(['Mine', 'Theirs']);
});
