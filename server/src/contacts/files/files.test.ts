import { randomBytes } from 'node:crypto';
import type { ReadingChoices } from '@staff-messaging/contract/contact-import';
import { contactFieldsIn } from '@staff-messaging/contract/contacts';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { readEntry } from './entry-values';
import { readContactFile } from './read-file';
import { workbookOf } from './workbook.fixture';
import { fileWriters } from './write-file';

async function read(file: string | Buffer, choices: Partial<ReadingChoices> = {}) {
  const { entries } = await readContactFile(Buffer.from(file), { columns: {}, ...choices });
  return entries
    .map((entry) => readEntry(entry, 'GB'))
    .map(({ row, contact, problems }) => ({ row, ...contact, problems: problems.map(({ code }) => code) }));
}

const card = (...lines: string[]) => ['BEGIN:VCARD', ...lines, 'END:VCARD', ''].join('\r\n');
const MOBILE = '+447700900301';
const ines = {
  name: 'Inès Roy',
  phones: [MOBILE],
  email: 'ines@example.com',
  company: 'Roy Tiles',
  problems: [],
};

describe('vCard', () => {
  it("decodes Android's quoted-printable across lines and skips its picture", async () => {
    const file = card(
      'VERSION:2.1',
      'N;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:Roy;In=C3= ',
      '=A8s;;;',
      'TEL;HOME:020 7946 0300',
      'TEL;CELL;PREF:07700 900301',
      'TEL;WORK;FAX:020 7946 0302',
      'PHOTO;ENCODING=BASE64;JPEG:AAAA',
      'BBBB==',
      '',
      'NOTE;CHARSET=ISO-8859-1;QUOTED-PRINTABLE:Caf=E9=0D=0Aupstairs',
    );
    expect(await read(file)).toMatchObject([
      {
        name: 'Inès Roy',
        phones: [MOBILE, '+442079460300'],
        notes: 'Café\nupstairs\nFAX: 020 7946 0302',
        problems: [],
      },
    ]);
    expect((await readContactFile(Buffer.from(file), { columns: {} })).leftOut.pictures).toBe(1);
  });

  it('puts four of five e-mail addresses, and an extension, in the notes', async () => {
    const emails = [1, 2, 3, 4, 5].map((n) => `EMAIL${n === 3 ? ';PREF=1' : ''}:a${n}@example.com`);
    const [entry] = await read(
      card('VERSION:4.0', 'TEL;VALUE=uri;TYPE="work,voice":tel:+442079460300;ext=7', ...emails),
    );
    expect(entry).toMatchObject({
      name: 'a3@example.com',
      email: 'a3@example.com',
      phones: ['+442079460300'],
    });
    expect(entry?.notes).toBe(
      '+442079460300;ext=7\na1@example.com\na2@example.com\na4@example.com\na5@example.com',
    );
  });

  it('keeps apart the cards of files that were joined with no line end', async () => {
    const file = card('FN:Mum', 'N:Roy;Ann').trimEnd() + card('FN:Bo');
    expect(await read(file)).toMatchObject([{ name: 'Mum', notes: 'Ann Roy' }, { name: 'Bo' }]);
  });

  it('reads on past a stray line and a card that never ends', async () => {
    const file = `BEGIN:VCARD\nFN:Ann\nwhat is this\n${card('N:田中;芽衣', 'item1.TEL:020 7946 0302', 'item1.X-ABLabel:Fax')}`;
    expect(await read(file)).toMatchObject([
      { row: 1, name: 'Ann', notes: 'what is this', problems: ['broken_row'] },
      { row: 2, name: '田中 芽衣', phones: [], notes: 'FAX: 020 7946 0302' },
    ]);
  });
});

describe('tables', () => {
  it.each([
    'First Name,Last Name,Display Name',
    'Nombre,Apellidos,Nombre en pantalla',
    'Nome,Cognome,Nome visualizzato',
    'Имя,Фамилия,Отображаемое имя',
  ])("names by Thunderbird's display name under %s, and notes a name that differs", async (headings) => {
    expect(await read(`${headings}\nInès,Roy,Inès Roy\nZoë,Roy,Mum\nRené,Roy,`)).toMatchObject([
      { name: 'Inès Roy', notes: '' },
      { name: 'Mum', notes: 'Zoë Roy' },
      { name: 'René Roy', notes: '' },
    ]);
  });

  it.each([
    ['Customer #,Name', '1001,Ann Lee'],
    ['Customer First Name,Customer Last Name', 'Ann,Lee'],
    ['Name (First),Name (Last)', 'Ann,Lee'],
    ['Full Name,First Name', 'Ann Lee,Annie'],
  ])('finds the name under %s', async (headings, row) => {
    expect(await read(`${headings}\n${row}`)).toMatchObject([{ name: 'Ann Lee' }]);
  });

  it.each([
    'Contact',
    'Contact #',
    'Business',
    'Privat',
    'Abitazione',
    'Nomer Telepon',
    'Phone (with country code)',
  ])('reads numbers under %s as phones', async (heading) => {
    expect(await read(`Name,Mobile,${heading}\nAnn,${MOBILE},020 7946 0300`)).toMatchObject([
      { phones: [MOBILE, '+442079460300'], company: null, notes: '' },
    ]);
  });

  it.each([
    ['Account number', '1234567890'],
    ['ip_address', '203.0.113.201'],
    ['Number', '1'],
    ['助理的电话', '020 7946 0300'],
    ['Miscellaneous', 'Likes tea'],
    ['Home postcode', 'LS1 4AP'],
    ['Priority', 'High'],
  ])('keeps %s in the notes', async (heading, cell) => {
    expect(await read(`Name,${heading}\nAnn,${cell}`)).toMatchObject([
      { phones: [], notes: `${heading}: ${cell}`, problems: [] },
    ]);
  });

  it("reads a number as its row's country code says", async () => {
    const rows = ['1,2025550104', '+1,12025550104', 'US,(202) 555-0104', '1,+447700900301', ',07700 900301'];
    const entries = await read(['Country code,Phone', ...rows].join('\n'));
    expect(entries.flatMap(({ phones }) => phones)).toEqual([
      ...Array(3).fill('+12025550104'),
      MOBILE,
      MOBILE,
    ]);
  });

  it.each(['Customer', 'Gold'])(
    'keeps a first person who has no number, and is a %s like another',
    async (kind) => {
      const names = (await read(`Ann Lee,${kind},\nBo Ray,${kind},${MOBILE}`)).map(({ name }) => name);
      expect(names).toEqual(['Ann Lee', 'Bo Ray']);
    },
  );

  it.each([
    ['Ann Lee,no number\nBo Lee,07700 900301', ['Ann Lee, no number']],
    ['Ann Lee,Mobile\nBo Lee,07700 900301', ['Ann Lee, Mobile']],
    ['Our customers\n---,---\nName,Phone\nBo Lee,07700 900301', ['Our customers']],
    ['Name,Phone\nBo Lee,07700 900301', []],
    ['Bo Lee,07700 900301', []],
  ])('names the rows that it takes for a title or for unknown headings in %j', async (file, topRows) => {
    const { entries, leftOut } = await readContactFile(Buffer.from(`${file}\nCy Lee,07700 900302`), {
      columns: {},
    });
    expect([entries.map(({ name }) => name), leftOut.topRows]).toEqual([['Bo Lee', 'Cy Lee'], topRows]);
  });

  it('takes no person for the headings', async () => {
    expect(await read('Name,Type\nAnn,Lead\nMarcella Ray,Customer\nBo,Lead')).toHaveLength(3);
  });

  it.each([
    'First Name,Last Name,Company,Mobile Phone,E-mail Address,Business Fax',
    'Given Name,Family Name,Organization 1 - Name,Phone 1 - Value,E-mail 1 - Value,Birthday',
    'First Name,Last Name,Organization,Mobile Number,Primary Email,Fax Number',
    'first_name,last_name,company_name,phone_number,email,identifier',
    'Vorname,Nachname,Firma,Telefon geschäftlich,E-Mail-Adresse,Fax geschäftl.',
    'Vorname,Name,Firma,Tel.,Mail,Telefax',
    'Prénom,Nom,Société ,Tél. mobile,Adresse de messagerie,Télécopie (bureau)',
    'Nombre,Apellidos,Organización,Teléfono móvil,Dirección de correo electrónico,Otro fax',
    'Primeiro nome,Sobrenome,Empresa,Fone comercial,Endereço de email,Fax comercial',
    'Nome,Cognome,Società,Cellulare,Indirizzo posta elettronica,Fax (uff.)',
    'Voornaam,Achternaam,Bedrijf,Mobiele telefoon,E-mailadres,Fax op werk',
    'Имя,Фамилия,Организация,Рабочий телефон,Адрес эл. почты,Номер факса',
    '名,姓,会社名,携帯電話,電子メール アドレス,会社 FAX',
    '名,姓,单位,移动电话,电子邮件地址,商务传真',
  ])('knows the headings %s', async (headings) => {
    const file = `${headings}\nInès,Roy,Roy Tiles,07700 900301,ines@example.com,020 7946 0302`;
    expect(await read(file)).toMatchObject([{ ...ines, notes: expect.stringContaining(': 020 7946 0302') }]);
  });

  it.each([
    [',', '\r\n', 'windows-1252'],
    [';', '\r', 'utf-8'],
    ['\t', '\r\n', 'utf-16'],
    ['|', '\n', 'utf-8'],
  ])('reads a titled table with separator %j, line end %j, in %s', async (separator, end, encoding) => {
    const rows = [
      ['Phone list, spring'],
      [],
      [' NAME ', 'Mobile', 'E-Mail', 'Company', 'Notes'],
      ['', '', ''],
    ];
    const entry = ['Inès Roy', '7700900301', 'INES@example.com', 'Roy Tiles', `"one,${end}two"`];
    const file = iconv.encode([...rows, entry].map((cells) => cells.join(separator)).join(end), encoding);
    expect(await read(file)).toMatchObject([{ ...ines, row: 5, notes: 'one,\ntwo' }]);
  });

  it("reads Google's several values in a cell, its labels and its groups", async () => {
    const file = `Name,Labels,Phone 1 - Label,Phone 1 - Value,Phone 2 - Label,Phone 2 - Value
Ann,"Tiles, trade ::: * myContacts",Mobile,07700 900301 ::: 07700 900302,Work Fax,020 7946 0302`;
    expect(await read(file)).toMatchObject([
      { tags: ['Tiles, trade'], phones: [MOBILE, '+447700900302'], notes: 'Work Fax: 020 7946 0302' },
    ]);
  });

  it("leaves out Outlook's fillers", async () => {
    const file =
      'Name,E-mail Type,E-mail Display Name,Birthday,Gender,Priority\nAnn,SMTP,Ann (a),0/0/00,Unspecified,Normal';
    expect(await read(file)).toMatchObject([{ name: 'Ann', email: null, notes: '', problems: [] }]);
  });

  it.each([
    ['07700 900301 / 07700 900302', [MOBILE, '+447700900302'], []],
    ['+44 7700 900301 +44 7700 900302', [MOBILE, '+447700900302'], []],
    ['07700/900301', [MOBILE], []],
    ['07700 900301 / 302', [MOBILE], ['unreadable_phone']],
    ['7700900301.0', [MOBILE], []],
    ['="07700900301"', [MOBILE], []],
    ['07700 900301 (work)', [MOBILE], []],
    ['4.47700900301E+11', [MOBILE], []],
    ['4,47701E+11', [], ['rounded_phone']],
    ['ask reception', [], ['unreadable_phone']],
  ])('reads the phone cell %s', async (cell, phones, problems) => {
    const [entry] = await read(`Name;Phone\nAnn;${cell}`);
    expect(entry).toMatchObject({ phones, problems });
    if (phones.length === 0) expect(entry?.notes).toBe(cell);
  });

  it('lets no stray quote swallow the rows after it', async () => {
    const file =
      'Name,Phone\n"Ann,07700 900301\nBob "Bo" Li,07700 900302\n"Cy",07700 900303\nDi,07700 900304,extra';
    expect(await read(file)).toMatchObject([
      { row: 2, name: 'Ann', phones: [MOBILE], problems: ['broken_row'] },
      { row: 3, name: 'Bob "Bo" Li', problems: [] },
      { row: 4, name: 'Cy', problems: [] },
      { row: 5, name: 'Di', notes: 'extra', problems: ['broken_row'] },
    ]);
  });

  it('guesses columns that have no known heading, and takes a choice over the guess', async () => {
    const row = 'Inès Roy,07700 900301,ines@example.com,Roy Tiles';
    expect(await read(row)).toMatchObject([{ ...ines, row: 1, company: null, notes: 'Roy Tiles' }]);
    expect(await read(`Enw,Ffôn,Ebost,Cwmni\n${row}`, { columns: { 3: 'company' } })).toMatchObject([ines]);
  });

  it.each([
    [
      'utf-8',
      'Zoë Hart',
      'She said that the order is in the van and will be there in the morning. '.repeat(9),
    ],
    ['windows-1251', 'Иван Петров', ''],
    ['windows-1250', 'Jiří Dvořák', ''],
  ])('reads %s in a file with few letters beyond English', async (encoding, name, notes) => {
    const file = iconv.encode(`Name,Phone,Notes\n${name},${MOBILE},${notes}`, encoding);
    expect(await read(file)).toMatchObject([{ name }]);
  });

  it('reads a short file in the encoding that was chosen', async () => {
    const file = iconv.encode('Name,Phone\nИван,07700 900301', 'windows-1251');
    expect(await read(file, { encoding: 'windows-1251' })).toMatchObject([{ name: 'Иван' }]);
  });

  it('reports what is too long or has no name, and keeps what it can', async () => {
    const file = `Name,Notes\n${'n'.repeat(130)},\nAnn,${'x'.repeat(2100)}\n,only a note`;
    expect(await read(file)).toMatchObject([
      { name: 'n'.repeat(120), notes: 'n'.repeat(130), problems: ['too_long'] },
      { notes: 'x'.repeat(2000), problems: ['notes_cut'] },
      { name: '', problems: ['nothing_to_name'] },
    ]);
  });

  it('counts characters as the form does', async () => {
    const name = '𠮷'.repeat(120);
    expect(await read(`Name\n${name}`)).toMatchObject([{ name, problems: [] }]);
  });

  it('reads the sheet of a workbook that holds contacts, and names the rest', async () => {
    const people = [['Customers'], [], ['Name', 'Mobile'], ['Ann', 447700900301]];
    const file = workbookOf({ Cover: [['Read me']], People: people });
    expect(await read(file)).toMatchObject([{ row: 4, name: 'Ann', phones: [MOBILE] }]);
    expect((await readContactFile(file, { columns: {} })).leftOut.sheets).toEqual(['Cover']);
  });
});

describe('refusals', () => {
  function declaringHugeParts() {
    const file = workbookOf({ People: [[randomBytes(200_000).toString('hex')]] });
    file.writeUInt32LE(150_000_000, file.lastIndexOf('PK\x01\x02') + 24);
    return file;
  }

  function endingWith(cell: string) {
    const parts = unzipSync(workbookOf({ People: [['Name'], ['Ann']] }));
    const sheet = strFromU8(parts['xl/s0.xml']!).replace('</sheetData>', `<row r="1048576">${cell}</row>$&`);
    return Buffer.from(zipSync({ ...parts, 'xl/s0.xml': strToU8(sheet) }));
  }

  it('does not count a far cell that is only formatted', async () => {
    const file = endingWith('<c r="XFC1048576" s="0"></c><c r="XFD1048576" s="0"/>');
    expect(await read(file)).toMatchObject([{ name: 'Ann' }]);
  });

  it.each([
    ['no_entries', ''],
    ['no_entries', 'Name,Phone\n'],
    ['unknown_format', '%PDF-1.7\n'],
    ['unknown_format', Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex')],
    ['old_or_locked_workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
    ['damaged', workbookOf({ People: [['Ann']] }).subarray(0, 100)],
    ['too_much_data', declaringHugeParts()],
    ['too_much_data', endingWith('<c r="XFD1048576"><v>1</v></c>')],
    ['too_many_rows', `Name\n${'A\n'.repeat(100_001)}`],
  ])('%s (case %#)', async (fault, file) => {
    await expect(read(file)).rejects.toMatchObject({ fault });
  });
});

describe('export', () => {
  const awkward = fc.constantFrom(...'=+-@\'",;:|\\* \n\tné田😀'.match(/./gsu)!, ':::', 'END:VCARD', 'n/a');
  const text = (most: number) => fc.string({ unit: awkward, maxLength: most });
  const contacts = fc
    .record({
      name: text(8).map((name) => `${name}a`),
      phones: fc.subarray([MOBILE, '+15550100', '+5215512345678']),
      email: fc.constantFrom(null, "o'neil+a@example.com", '=a@example.com', 'a|b@example.com'),
      company: text(8),
      tags: fc.array(text(4), { maxLength: 3 }),
      notes: text(90),
    })
    .map((typed) => contactFieldsIn('GB').safeParse(typed).data)
    .filter((contact) => contact !== undefined);

  it.each(['csv', 'vcf'] as const)('as %s imports unchanged', async (format) => {
    const { opening, write } = fileWriters[format];
    await fc.assert(
      fc.asyncProperty(fc.array(contacts, { minLength: 1, maxLength: 3 }), async (book) => {
        expect(await read(opening + write(book))).toMatchObject(
          book.map((contact) => ({ ...contact, problems: [] })),
        );
      }),
      { seed: 5, numRuns: 300 },
    );
  });

  it('keeps a formula as text', () => {
    const contact = { name: '=1+1', phones: [MOBILE], email: null, company: '@x', tags: ['-a'], notes: '' };
    expect(fileWriters.csv.write([contact])).toBe(`"'=1+1","'${MOBILE}",,"'@x","'-a",\r\n`);
  });
});
