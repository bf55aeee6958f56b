import { mixColors } from './color';

export type ColorScheme = 'light' | 'dark';

const LIGHT_TOKENS = {
  background: '#F5F7FA',
  card: '#FFFFFF',
  field: '#FFFFFF',
  border: '#DFE3EA',
  text: '#1A1C2E',
  mutedText: '#5D6679',
  primary: '#5B21B6',
  accent: '#5B21B6',
  success: '#047857',
  danger: '#C81E1E',
  garmentBackground: '#F1F0F6',
  toast: '#1A1C2E',
  upperCircle: '#E1F0EB',
  lowerCircle: '#E9E6F5',
  switchTrack: '#C3C9D5',
  scrim: 'rgba(15, 17, 28, 0.48)',
  shadow: 'rgba(15, 17, 28, 0.14)',
};

const DARK_TOKENS: typeof LIGHT_TOKENS = {
  background: '#12141F',
  card: '#222742',
  field: '#1D2133',
  border: '#303750',
  text: '#F8FAFC',
  mutedText: '#A3AFC2',
  primary: '#7C3AED',
  accent: '#B9A2FC',
  success: '#34D399',
  danger: '#FB8A8A',
  garmentBackground: '#D9D7E6',
  toast: '#39406A',
  upperCircle: '#122F2F',
  lowerCircle: '#271C48',
  switchTrack: '#4A5378',
  scrim: 'rgba(4, 5, 10, 0.68)',
  shadow: 'rgba(0, 0, 0, 0.4)',
};

const FILL_OPACITY = 0.11;
const BORDER_OPACITY = 0.32;

function createPalette(tokens: typeof LIGHT_TOKENS) {
  return {
    ...tokens,
    accentFill: mixColors(tokens.card, tokens.accent, FILL_OPACITY),
    accentBorder: mixColors(tokens.card, tokens.accent, BORDER_OPACITY),
    successFill: mixColors(tokens.card, tokens.success, FILL_OPACITY),
    highlightFill: mixColors(tokens.card, '#22A55B', 0.1),
    successBorder: mixColors(tokens.card, tokens.success, BORDER_OPACITY),
    chartBar: mixColors(tokens.card, tokens.accent, 0.45),
    brand: LIGHT_TOKENS.primary,
    destructive: '#C81E1E',
    /** Text on `primary`, `destructive` and `toast`. */
    inverseText: '#FFFFFF',
    toastDetail: '#D5D9E6',
    toastAction: '#CDBCFD',
    toastSuccess: DARK_TOKENS.success,
    toastDanger: DARK_TOKENS.danger,
  };
}

export type Palette = ReturnType<typeof createPalette>;
export type ColorName = keyof Palette;

export const PALETTES: Record<ColorScheme, Palette> = {
  light: createPalette(LIGHT_TOKENS),
  dark: createPalette(DARK_TOKENS),
};

/** Share cards look the same in both themes. */
export const SHARE_CARD_COLORS = {
  backgrounds: { item: '#4C1D95', wardrobe: '#065F46', outfit: '#1A1C2E' },
  panel: LIGHT_TOKENS.garmentBackground,
  upperCircle: 'rgba(255, 255, 255, 0.11)',
  lowerCircle: 'rgba(16, 185, 129, 0.2)',
};
