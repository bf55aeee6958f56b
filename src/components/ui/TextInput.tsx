import type { Ref } from 'react';
import { TextInput as NativeTextInput } from 'react-native';
import type { TextInputProps as NativeTextInputProps } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { createStyleHook, useActiveColorScheme, usePalette } from '../../theme/theme';
import { FONTS, MAX_FONT_SCALE } from '../../theme/typography';

export type TextInputHandle = NativeTextInput;
export type TextInputProps = NativeTextInputProps & { label: string; ref?: Ref<TextInputHandle> };

/** A themed input without an outline. */
export function TextInput({ label, style, ...props }: TextInputProps) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <NativeTextInput
      aria-label={label}
      placeholderTextColor={palette.mutedText}
      cursorColor={palette.accent}
      keyboardAppearance={useActiveColorScheme()}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      autoComplete="off"
      style={[styles.input, props.multiline && styles.multiline, style]}
      {...props}
    />
  );
}

const useStyles = createStyleHook(palette => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    padding: 0,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: palette.text,
  },
  multiline: {
    minHeight: 92,
    maxHeight: 160,
    paddingVertical: SPACING.md,
    textAlignVertical: 'top',
  },
}));
