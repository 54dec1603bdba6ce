import fc from 'fast-check';
import { splitLinks } from './links';

const urlsIn = (text: string) => splitLinks(text).flatMap(({ url }) => url ?? []);

test.each([
  ['See https://shop.example/a?b=1.', ['https://shop.example/a?b=1']],
  ['(www.shop.example), or HTTP://shop.example!', ['https://www.shop.example', 'http://shop.example']],
  ['https://wiki.example/Oak_(wood)', ['https://wiki.example/Oak_(wood)']],
  ['请看https://shop.example/a。谢谢', ['https://shop.example/a']],
  ['javascript:alert(1) file:///etc/hosts tel:999 https://... www.', []],
])('the addresses in %s', (text, urls) => expect(urlsIn(text)).toEqual(urls));

test('no character of a message is lost or moved', () => {
  const piece = fc.oneof(fc.constantFrom('https://', 'www.', '.', ')', '(', ' ', '。'), fc.string());
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      const text = pieces.join('');
      expect(
        splitLinks(text)
          .map((part) => part.text)
          .join(''),
      ).toBe(text);
    }),
    { seed: 1 },
  );
});

test.each([')', '.', '(', 'www.', 'www.a '])(
  'a run of "%s" too long for anything but linear time',
  (unit) => {
    expect(splitLinks(`http://a${unit.repeat(200_000)}`)[0]?.url).toMatch(/^http:\/\/a/);
  },
);
