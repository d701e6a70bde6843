import { darkTheme, lightTheme } from '../../src/theme/palette';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map(start => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map(part =>
      part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast([one, other]) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort(
    (a, b) => a - b,
  );
  return (lighter + 0.05) / (darker + 0.05);
}

test('contrast is measured as WCAG measures it', () => {
  expect(contrast(['#000000', '#ffffff'])).toBeCloseTo(21);
  expect(contrast(['#777777', '#ffffff'])).toBeCloseTo(4.48);
});

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_name, { colors, tones }) => {
  const onGrounds = color =>
    [colors.page, colors.surface].map(ground => [color, ground]);

  test('keeps all text at a contrast of 4.5 or more', () => {
    const pairs = [
      ...onGrounds(colors.text),
      ...onGrounds(colors.muted),
      ...Object.values(tones).flatMap(({ base, onBase, tint, ink }) => [
        [onBase, base],
        [ink, tint],
        [colors.text, tint],
        ...onGrounds(ink),
      ]),
    ];
    expect(pairs.filter(pair => contrast(pair) < 4.5)).toEqual([]);
  });

  test('keeps the edges of controls at 3 or more', () => {
    const pairs = [
      ...onGrounds(colors.outline),
      ...onGrounds(tones.brand.base),
    ];
    expect(pairs.filter(pair => contrast(pair) < 3)).toEqual([]);
  });
});
