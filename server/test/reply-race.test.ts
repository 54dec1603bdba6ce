import { createDatabase, startTestbed } from '@staff-messaging/testbed';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';

const postgresUrl = process.env.TEST_DATABASE_URL;

// The embedded database runs one transaction at a time, so nothing can come between.
test.runIf(postgresUrl)(
  'a reply is kept when its sender leaves the team while it is being stored',
  async () => {
    const settings = { DATABASE_URL: await createDatabase(postgresUrl) };
    const bed = await startTestbed(settings);
    onTestFinished(() => bed.close());
    const office = await bed.createWorkspace({ members: { omar: 'support', priya: 'partner' } });
    const { omar, priya } = office.members;
    const team = await bed.admin.createTeam({ workspaceId: office.id, name: 'Partners' });
    await bed.addMember(office.id, priya, 'partner', [team.id]);
    await office.bridge.write('+447700900123', 'Hello');
    const { id } = await omar.api.conversationWith('+447700900123');
    await omar.api.changeConversation(id, { assigneeId: omar.id, teamId: team.id });

    const holder = new pg.Client(settings.DATABASE_URL);
    await holder.connect();
    await holder.query('begin; select from conversations for update');
    const reply = priya.api.reply(id, 'On its way');
    const waiting =
      'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))';
    await expect.poll(async () => (await holder.query(waiting)).rowCount, { timeout: 30_000 }).toBe(1);
    await bed.addMember(office.id, priya, 'partner', []);
    await holder.end();

    expect(await reply).toMatchObject({ body: 'On its way' });
    expect(await omar.api.thread(id)).toHaveLength(2);
  },
);
