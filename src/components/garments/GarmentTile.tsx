import { StyleSheet, View } from 'react-native';
import { getGarment } from '../../modules/garments/garment';
import type { GarmentSource } from '../../modules/garments/garment';
import { mixColors } from '../../theme/color';
import { RADIUS } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';
import { GarmentDrawing } from './GarmentDrawing';

const TINT_OPACITY = 0.16;
const DRAWING_SCALE = 0.82;

/** The item's drawing on a square tinted with its colour. */
export function GarmentTile({ item, size }: { item: GarmentSource; size: number }) {
  const garment = getGarment(item);
  const backgroundColor = mixColors(usePalette().garmentBackground, garment.colour, TINT_OPACITY);
  const borderRadius = Math.min(RADIUS.tile, size * 0.28);
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor }]}>
      <GarmentDrawing {...garment} size={size * DRAWING_SCALE} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
