import { FlatList, StyleSheet } from 'react-native';
import type { Outfit } from '../../modules/outfits/outfit';
import { SCREEN_GUTTER, SPACING } from '../../theme/metrics';
import { Chip } from '../ui/Chip';

type OutfitChipsProps = {
  outfits: Outfit[];
  selectedId: string | undefined;
  onToggle(outfit: Outfit): void;
};

/** A virtualised line of chips, since a wardrobe can have any number of outfits. */
export function OutfitChips({ outfits, selectedId, onToggle }: OutfitChipsProps) {
  return (
    <FlatList
      horizontal
      data={outfits}
      renderItem={({ item: outfit }) => (
        <Chip
          icon="layers-outline"
          label={outfit.name}
          isSelected={outfit.id === selectedId}
          onPress={() => onToggle(outfit)}
        />
      )}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SCREEN_GUTTER },
  content: { gap: SPACING.sm, paddingHorizontal: SCREEN_GUTTER },
});
