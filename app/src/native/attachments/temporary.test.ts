import { shareAsync } from 'expo-sharing';
import { shareAttachment } from './temporary';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
// The library's own joining of paths, over no disk.
jest.mock('expo-file-system', () => {
  const { PathUtilities } = jest.requireActual('../../../../node_modules/expo-file-system/src/pathUtilities');
  class Entry {
    uri: string;
    constructor(...parts: string[]) {
      this.uri = PathUtilities.join(...parts);
    }
    create() {}
    async copy() {}
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'file:///cache/' } };
});

/** What java.net.URI takes in a path. Android's half of expo-file-system throws on anything else. */
const JAVA_URI = /^file:\/\/\/cache\/shared-attachment\/(?:[\w\-!.~'()*,;:$&+=@]|%[\dA-F]{2})+$/;

test('a file is shared under an address that Android can read, whatever a customer named it', async () => {
  const everyMark = String.fromCharCode(...Array.from({ length: 95 }, (_, place) => 32 + place));
  await shareAttachment('file:///kept.pdf', `${everyMark}.pdf`, 'application/pdf');
  expect(shareAsync.mock.lastCall[0]).toMatch(JAVA_URI);

  await shareAttachment('file:///kept.pdf', 'Счёт (2).pdf', 'application/pdf');
  expect(decodeURI(shareAsync.mock.lastCall[0])).toBe('file:///cache/shared-attachment/Счёт (2).pdf');
});
