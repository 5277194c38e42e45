import {darkColors, lightColors} from './theme';

const tones = ['info', 'success', 'warning', 'danger', 'muted'];

const textOnBackground = [
  ...['text', 'primary', ...tones].flatMap(text => [
    [text, 'page'],
    [text, 'card'],
  ]),
  ...tones.map(tone => [tone, `${tone}Tint`]),
  ['text', 'infoTint'],
  ['text', 'warningTint'],
  ['onPrimary', 'primary'],
  ['onBrand', 'brand'],
  ['onBrandMuted', 'brand'],
];

function luminance(hex: string) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map(channel => parseInt(channel, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first: string, second: string) {
  const [darker, lighter] = [luminance(first), luminance(second)].sort(
    (a, b) => a - b,
  );
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  it.each(textOnBackground)(
    'meets WCAG AA with %s on %s',
    (text, background) => {
      expect(contrast(colors[text], colors[background])).toBeGreaterThanOrEqual(
        4.5,
      );
    },
  );

  it("meets WCAG AA with a field's edge", () => {
    expect(contrast(colors.fieldEdge, colors.card)).toBeGreaterThanOrEqual(3);
  });
});
