import type { ColumnUse } from '@staff-messaging/contract/contact-import';
import { foldText } from '@staff-messaging/contract/fold';

/** "E-mail 2 Address", "email_address" and "EmailAddress" are one heading. "Customer #" is not "Customer". */
function headingKey(heading: string): string {
  return foldText(heading)
    .replace(/#\s*$/, 'no')
    .replace(/[^\p{L}\p{M}]+/gu, '');
}

function keysOf(list: string): string[] {
  return list.split(',').map(headingKey);
}

/** "Nom" beside "Prénom" is the family name, "Nombre" beside "Apellidos" the given one, and either alone is both. */
const NAME_OR_PART = `name, names, nom, nombre, nombres, nome, naam, namn, navn, nimi, név, jméno, isim, nama, имя,
  ім'я, όνομα, الاسم, שם, नाम, ชื่อ, 名前, 이름`;

/** Whole headings, as Google, Outlook, Thunderbird, Chatwoot and people write them. */
const WHOLE: Partial<Record<ColumnUse, string>> = {
  name: `${NAME_OR_PART}, full name, display name, contact, contact person, customer, client, person, fn,
    Anzeigename, vollständiger Name, Kunde, Kontakt, Ansprechpartner, nom complet, nom à afficher, nom et prénom,
    nombre completo, nombre en pantalla, nombre mostrado, nombre y apellidos, cliente, contacto, contato,
    nome completo, nome visualizzato, nome e cognome, nominativo, volledige naam, weergavenaam, nazwa,
    imię i nazwisko, ad soyad, adı soyadı, họ và tên, ФИО, отображаемое имя, ПІБ, ονοματεπώνυμο, الاسم الكامل,
    שם מלא, 姓名, 名称, 联系人, 显示名称, 顯示名稱, 氏名, 表示名, 성명`,
  given_name: `first name, first, name first, given name, forename, fname, Vorname, prénom, primer nombre, primeiro nome,
    nome próprio, voornaam, imię, förnamn, fornavn, etunimi, utónév, křestní jméno, ad, adı, nama depan,
    الاسم الأول, שם פרטי, 名, 名字`,
  middle_name: `middle name, additional name, weitere Vornamen, deuxième prénom, segundo nombre, segundo nome,
    nome do meio, secondo nome, tussenvoegsel, middelste naam, drugie imię, mellannamn, отчество, ミドル ネーム,
    中间名, 中間名, 중간 이름`,
  family_name: `last name, last, name last, family name, surname, lname, Nachname, Familienname, nom de famille, apellidos,
    apellido, sobrenome, apelido, último nome, cognome, achternaam, nazwisko, efternamn, etternavn, efternavn,
    sukunimi, vezetéknév, příjmení, soyad, soyadı, nama belakang, фамилия, прізвище, επώνυμο, اسم العائلة,
    שם משפחה, นามสกุล, 姓, 姓氏, 성`,
  phone:
    'ph, ph no, msisdn, sms, contact number, contact no, callback, Rückmeldung, Festnetz, rappel, fixe, fijo',
  email: 'mail, correo, mél, почта',
  company: `company, company name, organization, organization name, organisation, organisation name, org, business,
    business name, employer, account name, work company, Firma, Firmenname, Unternehmen, société, entreprise,
    organización, empresa, compañía, organização, società, azienda, organizzazione, bedrijf, organisatie,
    företag, yritys, cég, společnost, şirket, perusahaan, công ty, организация, компания, компанія, εταιρεία,
    الشركة, חברה, บริษัท, 公司, 单位, 會社, 会社, 会社名, 勤務先, 회사`,
  tags: `tags, tag, labels, label, label list, categories, category, groups, group, group membership, Kategorien,
    Kategorie, Gruppen, catégories, étiquettes, categorías, etiquetas, categorie, etichette, categorieën, kategorier,
    kategoriler, etiketler, категории, теги, метки, группы, 类别, 類別, 标签, 分類項目, 分類, 범주`,
  notes: `notes, note, comments, comment, remarks, description, memo, info, Notizen, Notiz, Bemerkungen, Anmerkungen,
    remarques, commentaires, notas, observaciones, anotações, observações, notities, opmerkingen, notatki, uwagi,
    anteckningar, notater, notlar, заметки, примечания, комментарий, ملاحظات, הערות, 备注, 附注, 記事, メモ, 備考, 메모`,
  // What a program fills in for every contact.
  leave_out: `priority, private, sensitivity, initials, file as, Priorität, privat, Vertraulichkeit, Initialen,
    priorité, privé, critère de diffusion, initiales, prioridad, privado, confidencialidad, iniciales, prioridade,
    particular, sensibilidade, iniciais, priorità, privato, riservatezza, iniziali, prioriteit, gevoeligheid,
    важность, частное, пометка, инициалы, 優先度, プライベート, 秘密度, 优先级, 私有, 敏感度, 缩写`,
};

const USE_OF_WHOLE = new Map(
  Object.entries(WHOLE).flatMap(([use, list]) => keysOf(list).map((key) => [key, use as ColumnUse] as const)),
);

const NAME_PARTS = new Set(keysOf(NAME_OR_PART));
/** Over phone numbers, these say whose or which they are. Over anything else they mean something else. */
const KINDS_OF_NUMBER = new Set(
  keysOf(`number, contact, home, work, office, business, private, Nummer, Kontakt, privat, geschäftlich, dienstlich,
    Büro, numéro, domicile, bureau, privé, contacto, contato, particular, casa, trabajo, ufficio, abitazione,
    thuis, werk, номер`),
);

export function mayHeadNumbers(heading: string): boolean {
  return KINDS_OF_NUMBER.has(headingKey(heading));
}

function anyOf(list: string): RegExp {
  return new RegExp(keysOf(list).join('|'), 'u');
}

/** Outlook has some twenty kinds of number in each language, so these go by a word within the heading. */
const PHONE =
  anyOf(`phone, telefon, telefoon, telefoni, fone, mobil, movil, cellul, celular, handy, portable, gsm,
  whatsapp, landline, puhelin, komórk, telepon, điện thoại, телефон, мобильн, τηλέφων, κινητό, هاتف, جوال, טלפון,
  נייד, फ़ोन, फोन, โทร, 电话, 電話, 手机, 手機, 携帯, 전화, 휴대폰`);
/** These count only as whole words, or they would be found in "Miscellaneous" and "Home postcode". */
const PHONE_WORD = /(?:^|[^a-z])(?:tel|tlf|tfno|cell|mob)(?:no|nr|number)?(?![a-z])/;
const EMAIL_WORD = /(?:^|[^a-z])e.?post/;
const EMAIL = anyOf(`email, courriel, messagerie, courrier, adresse électronique, correo electrónico, correio,
  posta elettronica, sähköposti, mailadres, почт, пошт, بريد, דואל, ईमेल, อีเมล, 邮件, 郵件, 邮箱, メール, 메일`);
/** Numbers that reach a machine or somebody else, and words that only contain one of the above. */
const NOT_THEIRS =
  anyOf(`fax, faks, факс, télécopie, ファックス, 传真, 傳真, 팩스, pager, radiomessagerie, telex,
  assistant, assistent, asistente, asystent, ayudante, секретар, помощник, 助理, 秘書, 비서, phonetic, phonétique,
  fonétic, automobil, почтов, 地址 - 邮箱`);
const NOT_AN_ADDRESS =
  /(?:^|[^a-z])(?:tty|extension|code|prefix|country|carrier|provider|verified|status|consent|opt.?(?:in|out)|marketing)(?![a-z])/i;
/** "E-mail Type" and "E-mail Display Name" stand beside the address, and "Phone 1 - Label" beside the number. */
const ABOUT_A_VALUE = anyOf(`typ, tipo, тип, label, display name, angezeigter Name, nom complet, nombre,
  nome visualizzato, exibição, naam, nazwa, имя, 種類, 表示名, 类型, 類型, 显示名, 顯示名, 유형, 표시 이름`);

export interface HeadingReading {
  use: ColumnUse;
  /** The whole heading is known, not just a word in it. */
  exact: boolean;
  /** A name that is only one part of it where another column has the other. */
  mayBePart?: boolean;
}

const LONGEST_HEADING = 80;
/** An address, or several cells that were split by the wrong separator. */
const NOT_ONE_HEADING = /@|[;|\t]|,\S|,.*,/;

/** What people add to a heading, as in "Customer first name", "Name (required)" and "Company / Société". */
const AROUND_A_HEADING = /^(?:customer|client|contact|your)[\s_]*(?=\p{L})|[([/].*/giu;
const HOW_TO_FILL_IN = /\b(?:with|incl).*/i;

export function readHeading(heading: string): HeadingReading | null {
  if (heading.length > LONGEST_HEADING || NOT_ONE_HEADING.test(heading)) return null;
  const key = headingKey(heading);
  const whole = USE_OF_WHOLE.has(key) ? key : headingKey(heading.replace(AROUND_A_HEADING, ''));
  const use = USE_OF_WHOLE.get(whole);
  if (use) return { use, exact: true, mayBePart: NAME_PARTS.has(whole) };
  if (/ - (?:label|type)$/i.test(heading)) return { use: 'leave_out', exact: false };
  if (NOT_THEIRS.test(key) || NOT_AN_ADDRESS.test(heading.replace(HOW_TO_FILL_IN, '')))
    return { use: 'labelled_note', exact: false };
  const words = foldText(heading);
  const isEmail = EMAIL.test(key) || EMAIL_WORD.test(words);
  if (!isEmail && !PHONE.test(key) && !PHONE_WORD.test(words)) return null;
  if (ABOUT_A_VALUE.test(key)) return { use: 'leave_out', exact: false };
  return { use: isEmail ? 'email' : 'phone', exact: false };
}

const COUNTRY_CODE = anyOf(`country code, calling code, dial code, dialing code, dialling code, Ländervorwahl,
  Landesvorwahl, indicatif pays, código de país, código do país, код страны`);

export function headsCountryCodes(heading: string): boolean {
  return COUNTRY_CODE.test(headingKey(heading));
}
