export interface CardContent {
  name: string;
  phones: readonly string[];
  faxes?: readonly string[];
  emails: readonly string[];
  company: string | null;
  tags?: readonly string[];
  notes?: string;
}

const LINE_BYTES = 75;

function escaped(text: string): string {
  return text.replace(/[\\,;]/g, '\\$&').replace(/\r\n?|\n/g, '\\n');
}

function utf8Length(character: string): number {
  const code = character.codePointAt(0) ?? 0;
  if (code < 0x80) return 1;
  if (code < 0x800) return 2;
  return code < 0x10000 ? 3 : 4;
}

/** Lines are limited in bytes, and may not be broken inside a character. */
function folded(line: string): string {
  let text = '';
  let bytes = 0;
  for (const character of line) {
    const size = utf8Length(character);
    if (bytes + size > LINE_BYTES) {
      text += '\r\n ';
      bytes = 1;
    }
    text += character;
    bytes += size;
  }
  return `${text}\r\n`;
}

/** One card in version 3.0, which every phone and mail program reads. */
export function writeCard({
  name,
  phones,
  faxes = [],
  emails,
  company,
  tags = [],
  notes,
}: CardContent): string {
  return [
    'BEGIN:VCARD',
    'VERSION:3.0',
    `FN:${escaped(name)}`,
    // Which word is the family name is not known, and phones show the given name first.
    `N:;${escaped(name)};;;`,
    ...phones.map((phone) => `TEL;TYPE=VOICE:${escaped(phone)}`),
    ...faxes.map((fax) => `TEL;TYPE=FAX:${escaped(fax)}`),
    ...emails.map((email) => `EMAIL;TYPE=INTERNET:${escaped(email)}`),
    ...(company ? [`ORG:${escaped(company)}`] : []),
    ...(tags.length > 0 ? [`CATEGORIES:${tags.map(escaped).join(',')}`] : []),
    ...(notes ? [`NOTE:${escaped(notes)}`] : []),
    'END:VCARD',
  ]
    .map(folded)
    .join('');
}
