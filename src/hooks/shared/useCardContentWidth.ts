import { useWindowDimensions } from 'react-native';
import { CONTENT_COLUMN, SCREEN_GUTTER, SPACING } from '../../theme/metrics';

const CARD_BORDER_WIDTH = 1;

/** The width inside a full-width card. Unlike `onLayout`, it is known in the first render. */
export function useCardContentWidth(): number {
  const columnWidth = Math.min(useWindowDimensions().width, CONTENT_COLUMN.maxWidth);
  return columnWidth - 2 * (SCREEN_GUTTER + SPACING.lg + CARD_BORDER_WIDTH);
}
