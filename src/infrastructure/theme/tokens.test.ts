import { HUES, palettes, tones } from './tokens';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.03928 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first, second) {
  const [darker, lighter] = [luminance(first), luminance(second)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const pairs = [
  ['onPrimary', 'primary'],
  ['primary', 'primaryTint'],
  ...HUES.map((hue) => [hue, `${hue}Tint`]),
  ...Object.values(tones).flatMap(({ color, ground }) => [
    [color, ground],
    ['text', ground],
  ]),
  ...['text', 'muted', 'primary', 'danger', 'warning', 'success'].flatMap((color) =>
    ['background', 'card', 'input'].map((ground) => [color, ground]),
  ),
];

test.each(['light', 'dark'])('text meets WCAG AA on its grounds in the %s theme', (scheme) => {
  const palette = palettes[scheme];
  expect(pairs.filter(([color, ground]) => contrast(palette[color], palette[ground]) < 4.5)).toEqual([]);
});
