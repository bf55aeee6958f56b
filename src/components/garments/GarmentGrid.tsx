import { StyleSheet, View } from 'react-native';
import { getCollageLayout } from '../../modules/garments/collageLayout';
import { getGarment } from '../../modules/garments/garment';
import type { GarmentSource } from '../../modules/garments/garment';
import { GarmentDrawing } from './GarmentDrawing';

const TILT_DEGREES = [-4, 3, -2, 4];
const EMPTY_HANGER: GarmentSource = { name: '', category: 'other', colour: null };

type GarmentGridProps = {
  items: readonly GarmentSource[];
  width: number;
  height: number;
  isTilted?: boolean;
};

/** Draws `items` as large as they fit in `width` and `height`, or a hanger if there are none. */
export function GarmentGrid({ items, width, height, isTilted = false }: GarmentGridProps) {
  const shownItems = items.length > 0 ? items : [EMPTY_HANGER];
  const { columnCount, cellSize } = getCollageLayout(shownItems.length, width, height);
  return (
    // The extra point keeps pixel rounding from wrapping the last column.
    <View style={[styles.grid, { width: columnCount * cellSize + 1 }]}>
      {shownItems.map((item, index) => (
        <View
          key={index}
          style={
            isTilted && {
              transform: [{ rotate: `${TILT_DEGREES[index % TILT_DEGREES.length]}deg` }],
            }
          }
        >
          <GarmentDrawing {...getGarment(item)} size={cellSize} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
