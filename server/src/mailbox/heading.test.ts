import { expect, test } from 'vitest';
import { readHeading } from './heading';
import { ownMessageId } from './message-id';

const OWN = 'help@example.com';
const headingOf = (...headers: string[]) =>
  readHeading(Buffer.from(`${headers.join('\r\n')}\r\n\r\nHi`), OWN);
const fromDana = { kind: 'letter', from: { address: 'dana@example.org' } };

test('a mail is its author’s when a list has set Reply-To to our own address', async () => {
  expect(await headingOf('From: dana@example.org', `Reply-To: ${OWN}`)).toMatchObject(fromDana);
  expect(await headingOf(`From: ${OWN}`, `Reply-To: ${OWN}`)).toEqual({ kind: 'ignored' });
});

test('mail from another installation or another mailbox is not taken for our own', async () => {
  const messageId = `Message-ID: ${ownMessageId('1', 'dana@example.org')}`;
  expect(await headingOf('From: dana@example.org', messageId)).toMatchObject(fromDana);
});

test('a person’s answer through a help desk is kept, and an out-of-office notice is not', async () => {
  const answer = [
    'From: dana@example.org',
    `In-Reply-To: ${ownMessageId('1', OWN)}`,
    'Auto-Submitted: auto-generated',
  ];
  expect(await headingOf('Return-Path: <dana@example.org>', ...answer)).toMatchObject(fromDana);
  expect(await headingOf('Return-Path: <>', ...answer)).toEqual({ kind: 'ignored' });
});
