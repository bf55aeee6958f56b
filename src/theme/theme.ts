import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES } from './palettes';
import type { ColorScheme, Palette } from './palettes';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useActiveColorScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

export function usePalette(): Palette {
  return PALETTES[useActiveColorScheme()];
}

/** Returns a hook for the style sheet that `defineStyles` gives for the active palette. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (palette: Palette) => Styles,
): () => Styles {
  const styleSheets: Partial<Record<ColorScheme, Styles>> = {};
  return function useStyles() {
    const colorScheme = useActiveColorScheme();
    return (styleSheets[colorScheme] ??= StyleSheet.create(defineStyles(PALETTES[colorScheme])));
  };
}
