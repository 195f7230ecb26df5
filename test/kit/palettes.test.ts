import { heroPalettes, palettes, tints } from '../../src/theme/palettes';

function luminance(colour) {
  const [red, green, blue] = [1, 3, 5].map(at => {
    const channel = parseInt(colour.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const cross = (inks, grounds) =>
  inks.flatMap(ink => grounds.map(ground => [ink, ground]));
const below = (ratio, pairs) =>
  pairs.filter(pair => !(contrast(pair) >= ratio));

describe.each([
  ['light', palettes.light],
  ['dark', palettes.dark],
  ['light hero', heroPalettes.light],
  ['dark hero', heroPalettes.dark],
])('the %s palette', (_name, palette) => {
  const colours = (...names) => names.map(name => palette[name]);
  const grounds = [
    ...palette.pageGradient,
    ...colours(
      'page',
      'band',
      'card',
      'field',
      'accentSoft',
      'correctSoft',
      'wrongSoft',
      'cautionSoft',
    ),
  ];

  test('every tone of text reads on every ground', () => {
    const tones = colours(
      'text',
      'quiet',
      'accentText',
      'correct',
      'wrong',
      'caution',
    );
    expect(below(4.5, cross(tones, grounds))).toEqual([]);
  });

  test('labels read on buttons, badges and notices', () => {
    const pairs = [
      ...cross([palette.onMain], colours('correct', 'wrong', 'caution')),
      ...Object.values(tints).map(tint => colours(tint.tone, tint.ground)),
    ];
    expect(below(4.5, pairs)).toEqual([]);
  });

  test('the edges of controls and the blank share of a bar stand out', () => {
    expect(
      below(3, [...cross([palette.edge], grounds), colours('blank', 'card')]),
    ).toEqual([]);
  });
});
