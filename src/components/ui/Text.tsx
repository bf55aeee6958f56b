import { Text as NativeText, StyleSheet } from 'react-native';
import type { TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '../../theme/palettes';
import { usePalette } from '../../theme/theme';
import { COMPACT_MAX_FONT_SCALE, MAX_FONT_SCALE, TEXT_VARIANTS } from '../../theme/typography';
import type { TextVariant } from '../../theme/typography';

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
};

const LARGE_FONT_SIZE = 22;

export function Text({ variant = 'body', color = 'text', isCentered, style, ...props }: TextProps) {
  const palette = usePalette();
  const isLarge = TEXT_VARIANTS[variant].fontSize >= LARGE_FONT_SIZE;
  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? COMPACT_MAX_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        styles.base,
        styles[variant],
        { color: palette[color] },
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_VARIANTS,
  base: { flexShrink: 1, maxWidth: '100%', textAlign: 'left' },
  centered: { textAlign: 'center' },
});
