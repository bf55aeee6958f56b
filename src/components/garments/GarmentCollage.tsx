import { useWindowDimensions, View } from 'react-native';
import type { GarmentSource } from '../../modules/garments/garment';
import { CONTENT_COLUMN, RADIUS, SCREEN_GUTTER, SPACING } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { GarmentGrid } from './GarmentGrid';

/** The screen gutter, a card's padding and the panel's own padding, on both sides. */
const HORIZONTAL_INSET = 2 * (SCREEN_GUTTER + SPACING.xl + SPACING.sm);

/** A full-width panel of garments: an outfit, or an illustration. */
export function GarmentCollage({
  items,
  height,
}: {
  items: readonly GarmentSource[];
  height: number;
}) {
  const styles = useStyles();
  const width = Math.min(useWindowDimensions().width, CONTENT_COLUMN.maxWidth) - HORIZONTAL_INSET;
  return (
    <View style={[styles.panel, { height }]}>
      <GarmentGrid items={items} width={width} height={height - SPACING.xl} isTilted />
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  panel: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    backgroundColor: palette.garmentBackground,
  },
}));
