import { FlatList } from 'react-native';
import type { Outfit } from '../../modules/outfits/outfit';
import { Chip, CHIP_SCROLLER_PROPS } from '../ui/Chip';

type OutfitChipsProps = {
  outfits: Outfit[];
  selectedId: string | undefined;
  onToggle(outfit: Outfit): void;
};

/** A virtualised line of chips, since a wardrobe can have any number of outfits. */
export function OutfitChips({ outfits, selectedId, onToggle }: OutfitChipsProps) {
  return (
    <FlatList
      {...CHIP_SCROLLER_PROPS}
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
    />
  );
}
