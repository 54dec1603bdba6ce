import iconv from 'iconv-lite';
import libqp from 'libqp';
import {
  addNameParts,
  emptyEntry,
  isAutomaticGroup,
  refusePastRowLimit,
  type Entry,
  type FileContent,
} from './entry';

interface Property {
  /** Apple ties a number to its label by a shared prefix, such as `item1.`. */
  group: string;
  name: string;
  /** In capitals and unparsed, since version 2.1 leaves out the names: `TEL;WORK;FAX`. */
  parameters: string;
  value: string;
}

interface Card {
  properties: Property[];
  strayLines: string[];
}

export const CARD_START = /^[\s\ufeff]*BEGIN:VCARD\s*$/i;
const CARD_END = /^\s*END:VCARD\s*$/i;
const BETWEEN_JOINED_FILES = /^END:VCARD(?=\ufeff?BEGIN:VCARD)/gim;
const PROPERTY = /^(?:([\w-]+)\.)?([\w-]+)(;(?:"[^"]*"|[^":])*)?:(.*)$/s;
const QUOTED_PRINTABLE = /^[^:]{0,200}QUOTED-PRINTABLE/i;
const BASE64_LINE = /^[A-Za-z0-9+/=]*$/;
const PICTURES = new Set(['PHOTO', 'LOGO']);
/** Properties that describe the card or repeat the name, rather than tell anything about the person. */
const BOOKKEEPING =
  /^(?:VERSION|PRODID|UID|REV|CLASS|KIND|PROFILE|SOURCE|NAME|MAILER|SORT-STRING|CLIENTPIDMAP|KEY|SOUND|VND-.*|X-(?:AB(?:LABEL|UID|ADR|SHOWAS)|IMAGE.*|MS-(?:OL-.*|CARDPICTURE)|MOZILLA-HTML|EVOLUTION-(?:FILE-AS|WEBDAV.*)|WA-.*|ADDRESSING-GRAMMAR))$/;

/** Undoes both ways of continuing a line: a leading space, and quoted-printable's trailing "=". */
function* logicalLines(text: string): Generator<string> {
  let pieces: string[] = [];
  let encoded = false;
  for (const line of text.split(/\r{0,2}\n|\r/)) {
    const last = pieces.at(-1);
    if (encoded && last?.trimEnd().endsWith('=') && !CARD_END.test(line))
      pieces.splice(-1, 1, last.trimEnd().slice(0, -1), line);
    else if (last && /^[ \t]/.test(line) && !CARD_START.test(line)) pieces.push(line.slice(1));
    else {
      yield pieces.join('');
      pieces = [line];
      encoded = QUOTED_PRINTABLE.test(line);
    }
  }
  yield pieces.join('');
}

function readProperty(line: string): Property | null {
  const [, group = '', name, written = '', value = ''] = PROPERTY.exec(line) ?? [];
  if (name === undefined) return null;
  const parameters = written.toUpperCase();
  const charset = /CHARSET="?([\w-]+)/.exec(parameters)?.[1] ?? '';
  const decoded = parameters.includes('QUOTED-PRINTABLE')
    ? iconv.decode(libqp.decode(value), iconv.encodingExists(charset) ? charset : 'utf8')
    : value;
  return { group: group.toLowerCase(), name: name.toUpperCase(), parameters, value: decoded };
}

function* cardsIn(text: string): Generator<Card> {
  let card: Card | null = null;
  for (const line of logicalLines(text.replace(BETWEEN_JOINED_FILES, '$&\n'))) {
    const starts = CARD_START.test(line);
    if (starts || CARD_END.test(line)) {
      if (card) yield card;
      card = starts ? { properties: [], strayLines: [] } : null;
    } else if (card) {
      const property = readProperty(line);
      const inPicture = PICTURES.has(card.properties.at(-1)?.name ?? '') && BASE64_LINE.test(line);
      if (property) card.properties.push(property);
      else if (line.trim() !== '' && !inPicture) card.strayLines.push(line);
    }
  }
  if (card) yield card;
}

function plain(value: string): string {
  return value.replace(/\\([\\,;:nN])/g, (_, mark: string) => (/n/i.test(mark) ? '\n' : mark)).trim();
}

function partsOf(value: string, separator: ',' | ';'): string[] {
  const parts = [''];
  for (const [piece] of value.matchAll(/\\.?|[,;]|[^\\,;]+/gs)) {
    if (piece === separator) parts.push('');
    else parts[parts.length - 1] += piece;
  }
  return parts.map(plain);
}

function listed(parts: string[]): string {
  return parts.filter(Boolean).join(', ');
}

function isPreferred({ parameters }: Property): boolean {
  return /\bPREF\b(?!=(?!1\b))/.test(parameters);
}

function addProperty(entry: Entry, { name, parameters, value }: Property, label: string): void {
  if (name === 'FN' && !entry.name) entry.name = plain(value);
  else if (name === 'TEL' && /FAX/i.test(parameters + label)) entry.others.push(['FAX', plain(value)]);
  else if (name === 'TEL') entry.phones.push(plain(value));
  else if (name === 'EMAIL') entry.emails.push(plain(value));
  else if (name === 'NOTE') entry.notes.push(plain(value));
  else if (name === 'CATEGORIES') partsOf(value, ',').forEach((tag) => entry.tags.push(tag));
  else if (name === 'ORG' && !entry.company) {
    const [company = '', ...units] = partsOf(value, ';');
    entry.company = company;
    entry.others.push([name, listed(units)]);
  } else if (name !== 'N' && !PICTURES.has(name) && !BOOKKEEPING.test(name)) {
    entry.others.push([label || name.replace(/^X-/, ''), listed(partsOf(value, ';'))]);
  }
}

function entryOf({ properties, strayLines }: Card, row: number): Entry {
  const entry = emptyEntry(row);
  const labels = new Map(
    properties
      .filter(({ name, group }) => name === 'X-ABLABEL' && group)
      .map(({ group, value }) => [group, plain(value).replace(/^_\$!<|>!\$_$/g, '')]),
  );
  for (const property of properties.toSorted((a, b) => Number(isPreferred(b)) - Number(isPreferred(a)))) {
    addProperty(entry, property, labels.get(property.group) ?? '');
  }
  const [family = '', given = '', middle = ''] = partsOf(
    properties.find(({ name }) => name === 'N')?.value ?? '',
    ';',
  );
  addNameParts(entry, given, middle, family);
  entry.tags = entry.tags.filter((tag) => !isAutomaticGroup(tag));
  if (strayLines.length > 0) {
    entry.problems.push({ code: 'broken_row', value: strayLines.join('\n') });
    entry.notes.push(strayLines.join('\n'));
  }
  return entry;
}

/**
 * Reads vCard 2.1, 3.0 and 4.0. The parsers on npm do not decode the quoted-printable that Android writes,
 * and give up on a whole card at one bad line.
 */
export function readCards(text: string): FileContent {
  const entries: Entry[] = [];
  let pictures = 0;
  for (const card of cardsIn(text)) {
    refusePastRowLimit(entries.push(entryOf(card, entries.length + 1)));
    if (card.properties.some(({ name }) => PICTURES.has(name))) pictures += 1;
  }
  return { entries, columns: [], leftOut: { sheets: [], pictures, topRows: [] } };
}
