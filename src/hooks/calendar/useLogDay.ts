import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Day } from '../../modules/dates/day';
import { pickItems } from '../../modules/items/item';
import type { ItemsById } from '../../modules/items/item';
import { matchesOutfit, validateOutfitItems } from '../../modules/outfits/outfit';
import type { Outfit } from '../../modules/outfits/outfit';
import { useItemSelection } from '../items/useItemSelection';
import { useFormExit } from '../shared/useFormExit';
import { useLogWears } from '../wears/useLogWears';

type LogDayOptions = {
  day: Day;
  itemsById: ItemsById;
  onLogged(): void;
  onSaveAsOutfit(itemIds: string[]): void;
};

export function useLogDay({ day, itemsById, onLogged, onSaveAsOutfit }: LogDayOptions) {
  const { t } = useTranslation();
  const logWears = useLogWears();
  const { selectedIds, setSelectedIds, toggleItem } = useItemSelection([]);
  const [chosenOutfit, setChosenOutfit] = useState<Outfit>();
  const [rejection, setRejection] = useState<{ selectedIds: string[]; message: string }>();
  const { submit } = useFormExit(selectedIds.length > 0, onLogged);
  const matchedOutfit =
    chosenOutfit && matchesOutfit(chosenOutfit, selectedIds) ? chosenOutfit : undefined;

  function logSelection(): Promise<boolean> {
    const items = pickItems(itemsById, selectedIds);
    const canBecomeOutfit = !matchedOutfit && validateOutfitItems(items) === null;
    return logWears({
      items,
      wornOn: day,
      preset: matchedOutfit,
      toastLink: canBecomeOutfit
        ? { label: t('outfits.saveAsOutfit'), onPress: () => onSaveAsOutfit(selectedIds) }
        : undefined,
      onDateError: message => setRejection({ selectedIds, message }),
    });
  }

  return {
    selectedIds,
    toggleItem,
    /** The chosen outfit, for as long as exactly its members are ticked. */
    matchedOutfit,
    toggleOutfit(outfit: Outfit) {
      setChosenOutfit(outfit);
      setSelectedIds(
        outfit.id === matchedOutfit?.id ? [] : outfit.currentMembers.map(item => item.id),
      );
    },
    dateError: rejection?.selectedIds === selectedIds ? rejection.message : null,
    submitSelection: () => submit(logSelection),
  };
}
