import {palettes, type ColorName} from './colors';

function computeLuminance(hexColor: string): number {
  const [red, green, blue] = [1, 3, 5].map(index => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(first: string, second: string): number {
  const values = [first, second].map(color => computeLuminance(color) + 0.05);
  return Math.max(...values) / Math.min(...values);
}

const TEXT_PAIRS: [ColorName, ColorName][] = [
  ['text', 'background'],
  ['textMuted', 'background'],
  ['textMuted', 'surface'],
  ['textMuted', 'border'],
  ['link', 'background'],
  ['link', 'brandSoft'],
  ['positive', 'positiveSoft'],
  ['negative', 'negativeSoft'],
  ['negative', 'background'],
  ['warning', 'warningSoft'],
  ['onSelected', 'selected'],
  ['onBrandMuted', 'brand'],
  ['accent', 'brand'],
];

describe.each(['light', 'dark'] as const)('in the %s theme', scheme => {
  test.each(TEXT_PAIRS)('%s on %s meets WCAG AA', (foreground, background) => {
    const colors = palettes[scheme].background;

    expect(
      computeContrast(colors[foreground], colors[background]),
    ).toBeGreaterThanOrEqual(4.5);
  });

  test('an error on a hero card meets WCAG AA', () => {
    const {negative, brand} = palettes[scheme].brand;

    expect(computeContrast(negative, brand)).toBeGreaterThanOrEqual(4.5);
  });
});
