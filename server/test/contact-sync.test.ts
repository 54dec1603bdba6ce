import type { SyncRow } from '@staff-messaging/contract/contact-sync';
import { expect, it } from 'vitest';
import { useDesks, type Caller } from './support/desk';

const openDesk = useDesks();

function phoneOf(caller: Caller) {
  const book = new Map<string, SyncRow>();
  let cursor = '';
  return async () => {
    for (let remaining = 1; remaining > 0;) {
      const page = await caller.sync(cursor);
      if (page.reset) book.clear();
      for (const row of page.rows) book.set(row[0], row);
      for (const id of page.removedIds) book.delete(id);
      ({ cursor, remaining } = page);
    }
    return book;
  };
}

it("ends with the phone's book equal to the server's after eight people write at once", async () => {
  const { agent, write } = await openDesk();
  const catchUp = phoneOf(agent);
  let writing = true;
  const following = (async () => {
    while (writing) await catchUp();
  })();
  await Promise.all(
    Array.from({ length: 8 }, async (_, writer) => {
      for (let turn = 0; turn < 4; turn++) {
        const phone = `+4477009001${writer}${turn}`;
        const contact = await agent.add({ name: `Writer ${writer}`, phones: [phone] });
        await Promise.all([
          write({ address: phone }),
          agent.bulk(turn % 2 ? 'delete' : 'tag', [contact.id], ['VIP']),
        ]);
        if (turn === 3) await agent.bulk('restore', [contact.id]);
      }
    }),
  ).finally(() => (writing = false));
  await following;

  const revs = [...(await catchUp()).values()].map(([id, rev]) => [id, rev]);
  expect(Object.fromEntries(revs)).toEqual(
    Object.fromEntries((await agent.list()).map(({ id, rev }) => [id, rev])),
  );
});

it('pages a large book with a count of what remains, and starts again on a cursor it does not know', async () => {
  const { agent } = await openDesk();
  await agent.importFile(['Name', ...Array.from({ length: 5003 }, (_, n) => `Person ${n}`)].join('\n'));
  const first = await agent.sync();
  expect(first).toMatchObject({ reset: true, remaining: 3 });
  const goneId = first.rows[0]![0];
  await agent.bulk('delete', [goneId]);
  const second = await agent.sync(first.cursor);
  expect(second).toMatchObject({ reset: false, rows: { length: 3 }, removedIds: [goneId], remaining: 0 });

  const fromTheFuture = second.cursor.replace(/\.\d+/, '.999999');
  expect(await agent.sync(fromTheFuture)).toMatchObject({ reset: true, removedIds: [], remaining: 2 });
});
