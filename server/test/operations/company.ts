import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { ServerProcess, StaffClient, Testbed } from '@staff-messaging/testbed';
import { startStandin } from '@staff-messaging/standin';
import { expect, onTestFinished } from 'vitest';

export const patiently = { timeout: 90_000, interval: 100 };
const AWKWARD_TEXT = 'a "quoted" \\ line\nand\u2028another, with 日本語 🙂 and $1';

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'operations-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true, maxRetries: 3 }));
  return folder;
}

/** Not started yet, so that it can be restored into first. */
export function newServer(settings = {}, program?: string) {
  const server = new ServerProcess(settings, program);
  onTestFinished(() => server.close());
  return server;
}

/** One workspace, its agent Maya, and a conversation with Dana. */
export async function startCompany(settings = {}, program?: string) {
  const standin = await startStandin();
  onTestFinished(() => standin.close());
  const server = newServer(settings, program);
  await server.start();
  const bed = new Testbed(server, standin);
  const { id: workspaceId, bridge, members } = await bed.createWorkspace({ members: { maya: 'agent' } });
  const { api } = members.maya;
  await bridge.write('dana', AWKWARD_TEXT);
  const { id: conversationId } = await api.conversationWith('dana');
  const apiOn = ({ url }) => new StaffClient(url, members.maya, workspaceId);
  return { bed, server, workspaceId, bridge, maya: members.maya, api, apiOn, conversationId };
}

export const filePart = (bytes) => ({ bytes, mime: 'application/octet-stream', fileName: 'order.bin' });

export async function download(api, attachmentId) {
  return Buffer.from(await (await api.send('GET', `/attachments/${attachmentId}`)).arrayBuffer());
}

/** Every message that the person can see. */
export async function allMessages(api) {
  const messages = [];
  for (const { id } of await api.inbox()) {
    let cursor;
    do {
      const page = await api.get(`/conversations/${id}/messages`, { limit: 100, cursor });
      messages.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
  }
  return messages;
}

/** Runs each writer over and over until `stop`, and keeps what the server acknowledged. */
export function keepWriting(...writers) {
  const acknowledged = [];
  const refusals = [];
  let stopped = false;
  const running = writers.map(async (write) => {
    while (!stopped) {
      await write(randomUUID()).then(
        (result) => acknowledged.push(result),
        (error) => refusals.push(error.message),
      );
      // A steady load, so that a slow machine is left with no more to check than a fast one.
      await new Promise((resolve) => setTimeout(resolve, 20 + acknowledged.length / 4));
    }
  });
  const stop = () => ((stopped = true), Promise.all(running));
  onTestFinished(stop);
  async function waitForMore(count) {
    const wanted = acknowledged.length + count;
    await expect.poll(() => acknowledged.length, patiently).toBeGreaterThanOrEqual(wanted);
  }
  return { acknowledged, refusals, stop, waitForMore };
}

/** Backs up while messages and files keep coming. Gives the check that a restored server has it all. */
export async function backUpUnderLoad({ server, api, apiOn, bridge, conversationId }, folder) {
  const files = new Map();
  const load = keepWriting(
    (text) => bridge.write('dana', text).then(() => text),
    (text) => bridge.write(`customer-${text[0]}`, text).then(() => text),
    (text) => api.reply(conversationId, text).then(() => text),
    async (text) => {
      if (files.size >= 60) return api.reply(conversationId, text).then(() => text);
      const bytes = randomBytes(50_000);
      const { attachment } = await api.replyWithMedia(conversationId, 'file', filePart(bytes));
      files.set(attachment.id, bytes);
      return attachment.id;
    },
  );
  await load.waitForMore(40);
  await expect.poll(() => files.size, patiently).toBeGreaterThan(1);
  const before = [...load.acknowledged];
  expect(await server.command('backup', folder)).toMatchObject({ code: 0 });
  await load.stop();
  expect(load.refusals).toEqual([]);
  expect(load.acknowledged.length).toBeGreaterThan(before.length);

  return async (restored) => {
    const again = apiOn(restored);
    const messages = await allMessages(again);
    const contents = messages.map(({ body, attachment }) => attachment?.id ?? body);
    expect(contents).toEqual(expect.arrayContaining([AWKWARD_TEXT, ...before]));
    for (const { attachment } of messages.filter((message) => message.attachment))
      expect((await download(again, attachment.id)).equals(files.get(attachment.id))).toBe(true);
    // The next message takes the next place only if the conversation's row and its messages are of one moment.
    const { seq } = await again.reply(conversationId, 'walnut');
    expect(messages.filter((message) => message.conversationId === conversationId)).toHaveLength(seq - 1);
    expect(await again.inbox({ q: 'quoted' })).toHaveLength(1);
  };
}

/** Every table's rows, without the columns that a restore changes on purpose. */
export function rowsIn(folder) {
  const changed = /^(\w+\.rev|contact_books\.epoch|sign_ins\.last_used_at)$/;
  const { tables, sequences } = JSON.parse(readFileSync(join(folder, 'manifest.json'), 'utf8'));
  const rows = tables.flatMap(({ name, columns }) =>
    String(gunzipSync(readFileSync(join(folder, `tables/${name}.jsonl.gz`))))
      .split('\n')
      .filter(Boolean)
      .map((line) => JSON.parse(line).filter((_, at) => !changed.test(`${name}.${columns[at]}`)))
      .map((values) => name + JSON.stringify(values)),
  );
  return [...rows, ...sequences.map((sequence) => JSON.stringify(sequence))].sort();
}
