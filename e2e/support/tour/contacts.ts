import type { Guide } from './guide';
import { enter, type Leg } from './stage';

const SHEET = `Name;Mobile;E-mail;Trades as;Tags
Freya Holm;07700 900612;freya@example.com;Holm Upholstery;Trade
Idris Bello;4,47701E+11;idris@example.com;Bello Lighting;Supplier
D. Fox;+1 555 0100;dana@example.com;;VIP
`;

async function fromMenu(guide: Guide, key: string): Promise<void> {
  await guide.press('contacts.more');
  await guide.leave(() => guide.press(key));
}

export const contacts: Leg = async (guide, stage) => {
  await enter(guide, stage, 'contacts');
  await guide.stop('contacts', guide.find('slider', 'contacts.index'));
  await guide.press('contacts.select.start');
  await guide.named('Aisha Karim', 'checkbox').click();
  await guide.front.getByRole('button', { name: /^Trade/ }).click();
  await guide.stop('selection', guide.find('button', 'contacts.select.addTag'));
  await guide.peek('tag-add', guide.find('button', 'contacts.tags.new'), 'contacts.tags.add');
  await guide.peek('contacts-delete', guide.find('button', 'common.delete'), 'contacts.delete.title');
  await guide.press('common.close');

  const search = guide.find('searchbox', 'contacts.search');
  await search.fill('danvres');
  await guide.stop('contacts-no-match', guide.text('contacts.noMatch'));
  await search.fill('fox');
  await guide.stop('contacts-search', guide.named('Dana Fox'));
  await guide.named('Dana Fox').click();
  await guide.stop('contact', guide.find('button', 'contacts.detail.message'));
  await guide.stop('contact-history', guide.text('contacts.detail.callIn'));
  const newConversation = 'contacts.detail.newConversation';
  await guide.peek('new-conversation', guide.find('button', newConversation), newConversation);
  await guide.peek('merge-with', guide.find('button', 'contacts.merge.start'), 'contacts.merge.start');

  await guide.press('common.edit');
  await guide.stop('contact-edit', guide.find('textbox', 'contacts.field.name'));
  await guide.peek('countries', guide.find('button', 'contacts.edit.countryOf'), 'contacts.edit.country');
  await guide.press('contacts.edit.addPhone');
  await guide.find('textbox', 'contacts.edit.phone').nth(1).fill('07700 900274');
  await guide.stop('contact-edit-clash', guide.named('Ben Whitlock', 'link'));
  await guide.stop('contact-edit-end', guide.find('button', 'contacts.delete.action'));
  await guide.peek('discard', guide.find('button', 'common.close'), 'contacts.edit.discard');
};

export const organising: Leg = async (guide, stage) => {
  const { api } = stage.maya;
  const gone = { workspaceId: api.workspaceId, name: 'Henrietta Featherstone', phones: ['+447700900655'] };
  await api.delete(`/contacts/${(await api.post<{ id: string }>('/contacts', gone)).id}`);
  await enter(guide, stage, 'contacts');
  await guide.peek('contacts-menu', guide.find('button', 'contacts.more'), 'common.tabs.contacts');

  await fromMenu(guide, 'contacts.tags.manage');
  await guide.stop('tags', guide.named('Trade'));
  await guide.named('Trade').click();
  await guide.stopAt('tag-rename', 'contacts.tags.rename');
  await guide.leave(() => guide.press('contacts.tags.removeEverywhere'));
  await guide.stopAt('tag-remove', 'contacts.tags.remove');
  await guide.leave();
  await guide.press('common.back');

  await fromMenu(guide, 'contacts.duplicates.title');
  await guide.stop('duplicates', guide.find('button', 'contacts.duplicates.review'));
  await guide.press('contacts.duplicates.review');
  await guide.stop('merge', guide.text('contacts.merge.body'));
  await guide.press('common.close');
  await guide.press('common.back');

  await fromMenu(guide, 'contacts.deleted.title');
  await guide.stop('deleted', guide.find('button', 'contacts.deleted.restoreNamed'));
  await guide.press('common.back');

  await fromMenu(guide, 'contactImport.export.title');
  await guide.stopAt('export', 'contactImport.export.title');
};

export const importing: Leg = async (guide, stage) => {
  const { page } = guide;
  await page.addInitScript(() => {
    const people = [{ name: ['Lucía Ortega'], tel: ['07700 900688'], email: [] }];
    Object.defineProperty(navigator, 'contacts', { value: { select: async () => people } });
  });
  await enter(guide, stage, 'contacts');
  await fromMenu(guide, 'contactImport.title');
  await guide.stop('import', guide.text('contactImport.source.heading'));
  await guide.pressRow('contactImport.addressBook.title');
  await guide.named('Lucía Ortega', 'checkbox').click();
  await guide.stop('import-address-book', guide.find('button', 'contactImport.addressBook.preview'));
  await guide.press('common.back');

  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    guide.pressRow('contactImport.source.file'),
  ]);
  await chooser.setFiles({ name: 'customers.csv', mimeType: 'text/csv', buffer: Buffer.from(SHEET) });
  await guide.stop('import-preview', guide.find('button', 'contactImport.report.confirm'));
  await guide.pressRow('contactImport.columns.title');
  await guide.stop('import-columns', guide.named('Trades as'));
  await guide.peek('import-column-use', guide.named('Trades as'));
  const letters = 'contactImport.columns.letters';
  await guide.peek('import-encoding', guide.front.getByRole('button', { name: guide.words(letters, true) }));
  await guide.press('common.back');
  await guide.press('contactImport.report.confirm');
  await guide.stop('import-done', guide.find('button', 'common.done'));
};
