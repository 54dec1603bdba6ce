import type { Page } from '@staff-messaging/contract/common';
import type { Role } from '@staff-messaging/contract/roles';
import type { Membership } from '@staff-messaging/contract/workspaces';
import { startTestbed, type Testbed } from '@staff-messaging/testbed';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { answerTo, eventually, listenAt } from './support/people';

let bed: Testbed;
beforeAll(async () => void (bed = await startTestbed()));
afterAll(() => bed.close());

const index = fc.nat(2);
const teamIndex = fc.nat(1);
const change = fc.oneof(
  fc.record({
    person: index,
    role: fc.constantFrom<Role>('partner', 'partner', 'partner', 'agent', 'support'),
    teams: fc.uniqueArray(teamIndex, { maxLength: 2 }),
    active: fc.constantFrom(true, true, true, false),
  }),
  fc.record({
    thread: index,
    assignee: fc.option(index, { freq: 3 }),
    team: fc.option(teamIndex, { freq: 2 }),
  }),
);

async function play(changes: (typeof change extends fc.Arbitrary<infer Change> ? Change : never)[]) {
  const {
    id: workspaceId,
    bridge,
    members,
  } = await bed.createWorkspace({
    members: { boss: 'support', ana: 'partner', ben: 'partner', cal: 'agent' },
  });
  const { boss, ...others } = members;
  const teamIds = await Promise.all(
    ['A', 'B'].map(async (name) => (await bed.admin.createTeam({ workspaceId, name })).id),
  );
  const threads = await Promise.all(
    ['+447700900001', '+447700900002', '+447700900003'].map(async (address) => {
      await bridge.write(address, 'Hello');
      const { id, contactId } = await boss.api.conversationWith(address);
      return { id, contactId, address, assigneeId: null as string | null, teamId: null as string | null };
    }),
  );
  const people = await Promise.all(
    Object.values(others).map(async ({ id, role, api }) => {
      await api.put('/devices/current/push', { workspaceId, platform: 'ios', pushHandle: id, locale: 'en' });
      const line = await listenAt(bed.server.url, await api.accessToken(), workspaceId);
      return { id, api, role, teamIds: [] as string[], active: true, ...line };
    }),
  );
  // The spec's rule, stated apart from the server's.
  const visibleTo = ({ id, active, role, teamIds: own }: (typeof people)[number]) =>
    threads.filter(
      ({ assigneeId, teamId }) =>
        active && (role !== 'partner' || assigneeId === id || own.includes(teamId!)),
    );

  for (const [turn, next] of changes.entries()) {
    if ('person' in next) {
      const person = people[next.person]!;
      const terms = {
        role: next.role,
        active: next.active,
        teamIds: next.teams.map((team) => teamIds[team]!),
      };
      await bed.admin.setMembership({ workspaceId, userId: person.id, ...terms });
      const returning = next.active && !person.active;
      Object.assign(person, terms);
      if (returning) await person.join(workspaceId);
    } else {
      const assignee = people[next.assignee ?? -1];
      const assignment = {
        assigneeId: assignee?.active ? assignee.id : null,
        teamId: teamIds[next.team ?? -1] ?? null,
      };
      await boss.api.changeConversation(threads[next.thread]!.id, assignment);
      Object.assign(threads[next.thread]!, assignment);
    }
    await Promise.all(threads.map(({ address }) => bridge.write(address, `turn ${turn}`)));

    await Promise.all(
      people.map(async (person) => {
        const visible = visibleTo(person);
        const ids = visible.map(({ id }) => id).sort();
        const pushed = () =>
          person.heard('push').filter((notice) => JSON.stringify(notice).includes(`"turn ${turn}"`));
        await eventually(() =>
          expect(
            pushed()
              .map(({ conversationId }) => conversationId)
              .sort(),
          ).toEqual(ids),
        );
        // An acknowledgement comes after every event that was sent before it, and this one changes nothing.
        await person.socket.emitWithAck('presence:set', {});
        const received = person.events.splice(0);
        const delivered = received.filter(({ name }) => name === 'message:new');
        expect(delivered.map(({ payload }) => payload.conversationId).sort()).toEqual(ids);

        const lists = await Promise.all(
          ['/conversations?', '/conversations?q=turn&', '/contacts?', '/contacts/sync?'].map((path) =>
            answerTo(person.api.send('GET', `${path}workspaceId=${workspaceId}`)),
          ),
        );
        const told = JSON.stringify(received.filter(({ name }) => name !== 'conversation:removed'));
        for (const thread of threads) {
          const may = visible.includes(thread);
          expect(told.includes(thread.id)).toBe(may);
          for (const { text } of lists) expect(text.includes(thread.address)).toBe(may);
          for (const path of [`/conversations/${thread.id}/messages`, `/contacts/${thread.contactId}`])
            expect((await answerTo(person.api.send('GET', path))).status).toBe(may ? 200 : 404);
        }
        const { items } = await person.api.get<Page<Membership>>('/memberships');
        expect(items.map(({ unreadCount }) => unreadCount)).toEqual(person.active ? [ids.length] : []);
      }),
    );
  }
}

test('through random changes of role, team, membership and assignment, each gets exactly what they may see', async () => {
  const changes = fc.array(change, { minLength: 15, maxLength: 15 });
  await fc.assert(fc.asyncProperty(changes, play), { seed: 20_270_106, numRuns: 3, endOnFailure: true });
});
