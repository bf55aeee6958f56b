import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** The advance width of a tabular digit in Inter ExtraBold, as a fraction of the font size. */
const CHARACTER_WIDTH = 0.66;

/** Returns the largest font size, up to `maxFontSize`, that fits `characterCount` in `width`. */
export function getFittedFontSize(
  characterCount: number,
  width: number,
  maxFontSize: number,
): number {
  return Math.min(maxFontSize, Math.floor(width / (characterCount * CHARACTER_WIDTH)));
}

/** Fits a figure on one line of the view that receives `onLayout`. */
export function useFittedFontSize(characterCount: number, maxFontSize: number) {
  const [width, setWidth] = useState(Infinity);
  return {
    fontSize: getFittedFontSize(characterCount, width, maxFontSize),
    onLayout: (event: LayoutChangeEvent) => setWidth(event.nativeEvent.layout.width || Infinity),
  };
}
