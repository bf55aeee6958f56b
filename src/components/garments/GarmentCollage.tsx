import { View } from 'react-native';
import { useCardContentWidth } from '../../hooks/shared/useCardContentWidth';
import type { GarmentSource } from '../../modules/garments/garment';
import { RADIUS, SPACING } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { GarmentGrid } from './GarmentGrid';

/** A full-width panel of garments: an outfit, or an illustration. */
export function GarmentCollage({
  items,
  height,
}: {
  items: readonly GarmentSource[];
  height: number;
}) {
  const styles = useStyles();
  const width = useCardContentWidth() - SPACING.xl;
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
