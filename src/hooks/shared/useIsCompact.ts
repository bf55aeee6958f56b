import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 300;

/** Returns whether enlarged system text leaves too little width for side-by-side layouts. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
