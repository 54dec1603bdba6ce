import { expect, test } from 'vitest';
import { withoutQuotedHistory } from './quotes';

const sent = { address: 'help@example.com', displayName: 'Help', text: 'Which wood?\nWhich day?' };
const INTRODUCTION = 'On 6 Jan 2027 at 09:30, Help <help@example.com> wrote:';
const MARKED = '> Which wood?\n> Which day?';
const OUTLOOK = '________________________________\nFrom: Help <help@example.com>\nSent: Monday\n\n';

test.each([
  ['right above the introduction', 'Hello,\n\nSend 2 in oak.', `\n${INTRODUCTION}\n${MARKED}`],
  ['above a wrapped one', 'Oak.', `\n\nOn 6 Jan 2027, Help <\nhelp@example.com> wrote:\n\n${MARKED}\n>`],
  ['above a marked one', 'Oak.', `\n\n> ${INTRODUCTION}\n> \n${MARKED}`],
  ['that end like one', 'Hello,\n\nOrder 42 answers this:', '\n> Which wood?'],
  ['that name our address', 'Hello,\nPS: I wrote to help@example.com\ntwice.', `\n\n${OUTLOOK}${sent.text}`],
])('the quote goes, but not words %s', (_, words, quote) => {
  expect(withoutQuotedHistory(words + quote, sent)).toBe(words);
});

test('a quote with answers typed into it stays', () => {
  const reply = `See below.\n\n${INTRODUCTION}\n> Which wood? OAK\n> Which day?`;
  expect(withoutQuotedHistory(reply, sent)).toBe(reply);
});

test('words below the copy of a mail that had no text stay', () => {
  const reply = `Thanks.\n\n${OUTLOOK}The second photo is the one.`;
  expect(withoutQuotedHistory(reply, { ...sent, text: '' })).toBe(reply);
});
