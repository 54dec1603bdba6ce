import { expect, it } from 'vitest';
import { workbookOf } from '../src/contacts/files/workbook.fixture';
import { useDesks } from './support/desk';

const openDesk = useDesks();

const SHEET = `Name,Phone,E-mail,Tags,Notes
Ben,07700 900212,,vip,
Benjamin,+44 7700 900212,ben@example.com,,
D. Fox,+15550100 ::: +15550101,,Trade,
Chloe,,chloe@example.com,,
CHLOÉ,,Chloe@example.com,,
Sam,,,,Baker
Sam,,,,Plumber
=1+1,,,,
,,,,Nobody`;

it('previews without saving, saves what it previewed, and adds nothing the second time', async () => {
  const { agent } = await openDesk();
  const dana = await agent.add({ name: 'Dana', phones: ['+15550100'], tags: ['VIP'] });
  const preview = (await agent.importFile(SHEET, '&dryRun=true')).body;
  expect(preview.rows).toMatchObject([
    { row: 2, outcome: 'created', contact: { tags: ['VIP'] } },
    { outcome: 'duplicate', duplicateOf: { row: 2 }, wouldAdd: { email: 'ben@example.com' } },
    {
      outcome: 'duplicate',
      duplicateOf: { contactId: dana.id },
      wouldAdd: { phones: ['+15550101'], tags: ['Trade'] },
    },
    ...['created', 'duplicate', 'created', 'created', 'created', 'skipped'].map((outcome) => ({ outcome })),
  ]);
  expect(await agent.list()).toEqual([dana]);

  expect((await agent.importFile(SHEET)).body).toEqual(preview);
  const book = await agent.list();
  expect(book).toHaveLength(6);
  expect(book).toContainEqual(dana);
  await agent.importFile(SHEET);
  expect(await agent.list()).toEqual(book);
});

it('makes no duplicates when two people import one file at once', async () => {
  const { agent, support } = await openDesk();
  await Promise.all([agent.importFile(SHEET), support.importFile(SHEET)]);
  expect(await agent.list()).toHaveLength(6);
});

it.each(['csv', 'vcf'])('changes nothing when its own %s export is imported', async (format) => {
  const { support, workspaceId } = await openDesk();
  await support.importFile(SHEET);
  const book = await support.list();
  const exported = await support.get(`/contacts/export?workspaceId=${workspaceId}&format=${format}`);
  const { rows } = (await support.importFile(exported.body)).body;
  expect(rows).toMatchObject(
    book.map(({ id }) => ({ outcome: 'duplicate', duplicateOf: { contactId: id } })),
  );
  expect(await support.list()).toEqual(book);
});

it('reads a workbook with a column mapped by hand', async () => {
  const { agent } = await openDesk();
  const file = workbookOf({
    People: [
      ['Name', 'Trades as'],
      ['Ann', 'Tiles'],
    ],
  });
  const { body } = await agent.importFile(file, '&columns=1:company');
  expect(body.columns[1]).toMatchObject({ heading: 'Trades as', use: 'company', recognised: false });
  expect(await agent.list()).toMatchObject([{ name: 'Ann', company: 'Tiles' }]);
});

it('refuses a file with its cause, and a role that may not import or export', async () => {
  const { agent, partner, workspaceId } = await openDesk();
  expect((await agent.importFile('%PDF-1.7')).body.error).toMatchObject({
    code: 'unreadable_file',
    fields: { file: 'unknown_format' },
  });
  expect((await agent.importFile(Buffer.alloc(20 * 1_048_576 + 1, 'a'))).body.error.code).toBe('too_large');
  expect((await partner.importFile(SHEET)).status).toBe(403);
  expect((await agent.get(`/contacts/export?workspaceId=${workspaceId}`)).status).toBe(403);
});
