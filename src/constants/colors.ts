const lightColors = {
  background: '#F4F4F8',
  surface: '#FFFFFF',
  border: '#E6E6EF',
  text: '#14133A',
  textMuted: '#5D5C7A',
  brand: '#12105C',
  brandSoft: '#ECEBFB',
  link: '#3B37B8',
  onBrand: '#FFFFFF',
  onBrandMuted: '#BDBCE6',
  accent: '#C7FF70',
  onAccent: '#12105C',
  positive: '#17713A',
  positiveSoft: '#E3F6E6',
  negative: '#B92B27',
  negativeSoft: '#FDE9E7',
  warning: '#805300',
  warningSoft: '#FFF2D1',
  warningFill: '#E08A00',
  /** Fill of an unselected chip or a round button. */
  control: '#FFFFFF',
  /** Fill of a selected chip or a primary button. */
  selected: '#12105C',
  onSelected: '#FFFFFF',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;
export type ColorScheme = 'light' | 'dark';

const darkColors: Colors = {
  ...lightColors,
  background: '#0B0B1C',
  surface: '#17172F',
  border: '#292947',
  text: '#F2F2FA',
  textMuted: '#A5A4C4',
  brand: '#26238A',
  brandSoft: '#25244D',
  link: '#B9B6FF',
  positive: '#6FDD92',
  positiveSoft: '#14321F',
  negative: '#FF8F87',
  negativeSoft: '#3D1B1D',
  warning: '#F5C761',
  warningSoft: '#382C0E',
  control: '#17172F',
  selected: '#26238A',
};

/** What a component is drawn on: the screen, a card or sheet, or a hero card. */
export type Layer = 'background' | 'surface' | 'brand';

const BRAND_OVERLAY = 'rgba(255, 255, 255, 0.14)';

function buildLayerPalettes(colors: Colors): Record<Layer, Colors> {
  return {
    background: colors,
    surface: {...colors, control: colors.background},
    brand: {
      ...darkColors,
      brand: colors.brand,
      text: colors.onBrand,
      textMuted: colors.onBrandMuted,
      link: colors.accent,
      border: BRAND_OVERLAY,
      brandSoft: BRAND_OVERLAY,
      control: BRAND_OVERLAY,
      selected: colors.accent,
      onSelected: colors.onAccent,
    },
  };
}

export const palettes: Record<ColorScheme, Record<Layer, Colors>> = {
  light: buildLayerPalettes(lightColors),
  dark: buildLayerPalettes(darkColors),
};

export type Tone = 'brand' | 'positive' | 'negative' | 'warning' | 'neutral';

export interface ColorPair {
  foreground: ColorName;
  background: ColorName;
}

export const toneColors: Record<Tone, ColorPair> = {
  brand: {foreground: 'link', background: 'brandSoft'},
  positive: {foreground: 'positive', background: 'positiveSoft'},
  negative: {foreground: 'negative', background: 'negativeSoft'},
  warning: {foreground: 'warning', background: 'warningSoft'},
  neutral: {foreground: 'textMuted', background: 'border'},
};

export const avatarColors = [
  '#FFD9A8',
  '#BFE3FF',
  '#E3D2FF',
  '#FFD0DC',
  '#C9F2C7',
  '#FFF0A6',
] as const;

export const chartColors = [
  '#5B57E0',
  '#7AC143',
  '#F2A33C',
  '#29B6D8',
  '#E5679B',
  '#8E8DAD',
] as const;
