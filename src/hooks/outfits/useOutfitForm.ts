import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Db } from '../../db/db';
import { deletePreset, insertPreset, updatePreset } from '../../db/outfitRepository';
import { listCurrentItems, pickItems } from '../../modules/items/item';
import type { ItemsById } from '../../modules/items/item';
import { sortItems } from '../../modules/items/itemList';
import {
  MAX_OUTFIT_ITEM_COUNT,
  MAX_OUTFIT_NAME_LENGTH,
  MIN_OUTFIT_ITEM_COUNT,
  validateOutfitItems,
} from '../../modules/outfits/outfit';
import type { PresetFields } from '../../modules/outfits/outfit';
import { validateName } from '../../modules/text/text';
import { useServices } from '../../services/ServicesContext';
import { showDialog } from '../../store/dialogStore';
import { showToast } from '../../store/toastStore';
import { useSaveChange } from '../data/useSaveChange';
import { useItemSelection } from '../items/useItemSelection';
import { useFormExit } from '../shared/useFormExit';

export type OutfitFormOptions = {
  /** The preset to edit. Without it, the form creates one. */
  presetId?: string;
  initialFields: PresetFields;
  itemsById: ItemsById;
  onClose(): void;
};

const ITEM_LIMITS = { minimum: MIN_OUTFIT_ITEM_COUNT, maximum: MAX_OUTFIT_ITEM_COUNT };

export function useOutfitForm({ presetId, initialFields, itemsById, onClose }: OutfitFormOptions) {
  const { t } = useTranslation();
  const services = useServices();
  const saveChange = useSaveChange();
  const [initial] = useState(initialFields);
  const [name, setName] = useState(initial.name);
  const { selectedIds, toggleItem } = useItemSelection(initial.itemIds);
  const [saveAttemptCount, setSaveAttemptCount] = useState(0);
  const hasTriedToSave = saveAttemptCount > 0;
  const { submit } = useFormExit(
    name !== initial.name || selectedIds.join() !== initial.itemIds.join(),
    onClose,
  );

  // The initial members come first, including archived ones, which can only be removed.
  const candidates = useMemo(() => {
    const otherItems = listCurrentItems(itemsById).filter(
      item => !initial.itemIds.includes(item.id),
    );
    return [...pickItems(itemsById, initial.itemIds), ...sortItems(otherItems, 'mostWorn')];
  }, [initial, itemsById]);

  const members = pickItems(itemsById, selectedIds);
  const nameError = validateName(name, MAX_OUTFIT_NAME_LENGTH);
  const itemsError = validateOutfitItems(members);
  const nameMessages = {
    required: t('outfits.nameRequired'),
    tooLong: t('common.tooLong', { maxLength: MAX_OUTFIT_NAME_LENGTH }),
  };

  async function savePresetChange(
    write: (db: Db) => Promise<unknown>,
    message: string,
  ): Promise<boolean> {
    return (
      (await saveChange({
        write,
        scope: { itemIds: [] },
        onCommit: () => showToast({ message }),
      })) !== null
    );
  }

  async function savePreset(): Promise<boolean> {
    setSaveAttemptCount(saveAttemptCount + 1);
    if (nameError || itemsError) {
      return false;
    }
    const fields = { name: name.trim(), itemIds: members.map(item => item.id) };
    return savePresetChange(
      db =>
        presetId
          ? updatePreset(db, services, presetId, fields)
          : insertPreset(db, services, fields),
      t('outfits.saved', { name: fields.name }),
    );
  }

  async function confirmDelete(id: string): Promise<boolean> {
    const choice = await showDialog({
      title: t('outfits.deleteTitle', { name: initial.name }),
      message: t('outfits.deleteMessage'),
      choices: [{ value: 'delete', label: t('common.delete'), variant: 'destructive' }],
    });
    return (
      choice !== null &&
      savePresetChange(db => deletePreset(db, id), t('outfits.deleted', { name: initial.name }))
    );
  }

  return {
    name,
    setName,
    candidates,
    members,
    selectedIds,
    toggleItem,
    saveAttemptCount,
    nameMessage: hasTriedToSave && nameError ? nameMessages[nameError] : undefined,
    itemsMessage:
      itemsError && (hasTriedToSave || itemsError === 'tooMany')
        ? t(`outfits.itemErrors.${itemsError}`, ITEM_LIMITS)
        : undefined,
    save: () => submit(savePreset),
    remove: presetId === undefined ? undefined : () => submit(() => confirmDelete(presetId)),
  };
}
