import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteWears } from '../../db/wearRepository';
import { showToast } from '../../store/toastStore';
import { useSaveChange } from '../data/useSaveChange';

/** Returns the function behind Undo and every Delete on a wear. Deleting twice is harmless. */
export function useDeleteWears() {
  const { t } = useTranslation();
  const saveChange = useSaveChange();
  return useCallback(
    async (wearIds: readonly string[], itemIds: readonly string[], retryUndo?: () => void) => {
      // The toast follows the refresh: replacing an Undo toast lets the wardrobe sort again.
      if (
        await saveChange({ write: db => deleteWears(db, wearIds), scope: { itemIds }, retryUndo })
      ) {
        showToast({ message: t('wears.removed', { count: wearIds.length }) });
      }
    },
    [saveChange, t],
  );
}
