import { mixColors } from '../../src/theme/color';
import { PALETTES, SHARE_CARD_COLORS } from '../../src/theme/palettes';

const MIN_CONTRAST_RATIO = 4.5;
const SCREEN_TEXT_COLORS = ['text', 'mutedText', 'accent', 'danger'];

/** The text colours that the app draws on each background. */
const TEXT_COLORS_BY_BACKGROUND = {
  background: SCREEN_TEXT_COLORS,
  upperCircle: SCREEN_TEXT_COLORS,
  lowerCircle: SCREEN_TEXT_COLORS,
  card: [...SCREEN_TEXT_COLORS, 'success'],
  field: ['text', 'mutedText'],
  accentFill: ['text', 'mutedText', 'accent'],
  successFill: ['text', 'mutedText', 'success'],
  primary: ['inverseText'],
  destructive: ['inverseText'],
  toast: ['inverseText', 'toastDetail', 'toastAction'],
};

/** The opacity of the faintest text on a share card. */
const CARD_TEXT_OPACITY = 0.9;

/** Returns the WCAG relative luminance of a `#rrggbb` colour. */
function getLuminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map(digits => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function paintOverlay(baseHex, rgba) {
  const [red, green, blue, opacity] = rgba.match(/[\d.]+/g).map(Number);
  return mixColors(baseHex, `#${Buffer.from([red, green, blue]).toString('hex')}`, opacity);
}

test('the ratio agrees with the WCAG reference values', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(getContrastRatio('#FFFFFF', '#767676')).toBeCloseTo(4.54);
});

describe.each(Object.entries(PALETTES))('in the %s theme', (_colorScheme, palette) => {
  const pairs = Object.entries(TEXT_COLORS_BY_BACKGROUND).flatMap(([background, textColors]) =>
    textColors.map(textColor => [textColor, background]),
  );

  test.each(pairs)('%s on %s reaches 4.5:1', (textColor, background) => {
    const ratio = getContrastRatio(palette[textColor], palette[background]);
    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});

describe.each(Object.entries(SHARE_CARD_COLORS.backgrounds))(
  'on the %s card',
  (_template, base) => {
    test.each([
      ['the background', base],
      ['the upper circle', paintOverlay(base, SHARE_CARD_COLORS.upperCircle)],
      ['the lower circle', paintOverlay(base, SHARE_CARD_COLORS.lowerCircle)],
    ])('text on %s reaches 4.5:1', (_name, background) => {
      const textColor = mixColors(background, PALETTES.light.inverseText, CARD_TEXT_OPACITY);
      expect(getContrastRatio(textColor, background)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    });
  },
);
