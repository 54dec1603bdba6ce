import fc from 'fast-check';
import { dayPalette, nightPalette, tintFor, tintOf } from '.';

function contrast(one: string, other: string) {
  const [lighter, darker] = [one, other]
    .map((hex) =>
      [0.2126, 0.7152, 0.0722].reduce((sum, weight, place) => {
        const level = parseInt(hex.slice(1 + 2 * place, 3 + 2 * place), 16) / 255;
        return sum + weight * (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4);
      }, 0.05),
    )
    .sort((a, b) => b - a);
  return lighter / darker;
}

describe.each([
  ['light', dayPalette],
  ['dark', nightPalette],
])('the %s theme', (_, palette) => {
  test('text is readable on every ground it is used on', () => {
    const inks = ['ink', 'inkSoft', 'inkFaint', 'accent', 'danger', 'caution', 'good'];
    const pairs = [
      ...inks.flatMap((ink) => ['canvas', 'panel', 'well'].map((ground) => [ink, ground])),
      ...['accent', 'danger', 'caution', 'good'].map((ink) => [ink, `${ink}Wash`]),
      ...['accentFill', 'dangerFill', 'goodFill'].map((fill) => ['onFill', fill]),
      ['onFillSoft', 'accentFill'],
      ['inkFaint', 'dangerWash'],
      ['backdropLink', 'backdropMiddle'],
    ];
    expect(pairs.filter(([ink, ground]) => contrast(palette[ink], palette[ground]) < 4.5)).toEqual([]);
  });

  test('a chip of any colour, and the initials of any name, are readable', () => {
    const level = fc.constantFrom('00', '40', '80', 'c0', 'ff');
    fc.assert(
      fc.property(level, level, level, fc.string(), (red, green, blue, name) =>
        [tintOf(`#${red}${green}${blue}`, palette), tintFor(name, palette)].every(
          ({ text, fill }) => contrast(text, fill) >= 4.5,
        ),
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});
