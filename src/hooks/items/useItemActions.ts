import { useTranslation } from 'react-i18next';
import { deleteItem, setItemArchived } from '../../db/itemRepository';
import { isArchived, isWorn } from '../../modules/items/item';
import type { ItemSummary } from '../../modules/items/item';
import { useServices } from '../../services/ServicesContext';
import { showDialog } from '../../store/dialogStore';
import { showToast } from '../../store/toastStore';
import { useSaveChange } from '../data/useSaveChange';
import { useSingleFlight } from '../shared/useSingleFlight';

export function useItemActions(item: ItemSummary) {
  const { t } = useTranslation();
  const services = useServices();
  const saveChange = useSaveChange();
  const { id, name } = item;
  const scope = { itemIds: [id] };

  const archiveItem = useSingleFlight(() =>
    saveChange({
      write: db => setItemArchived(db, services, id, true),
      scope,
      onCommit: () =>
        showToast({
          message: t('itemDetail.archivedToast', { name }),
          detail: t('itemDetail.archivedToastDetail'),
        }),
    }),
  );

  const unarchiveItem = useSingleFlight(() =>
    saveChange({
      write: db => setItemArchived(db, services, id, false),
      scope,
      onCommit: () => showToast({ message: t('itemDetail.restoredToast', { name }) }),
    }),
  );

  const confirmDelete = useSingleFlight(async () => {
    const warning = t('itemDetail.deleteMessage', { count: item.wearCount });
    const deleteChoice = {
      value: 'delete',
      label: t('common.delete'),
      variant: 'destructive',
    } as const;
    const archiveChoice = { value: 'archive', label: t('itemDetail.archiveInstead') } as const;
    const choice = await showDialog({
      title: t('itemDetail.deleteTitle', { name }),
      message:
        isArchived(item) || !isWorn(item) ? warning : `${warning} ${t('itemDetail.archiveOffer')}`,
      choices: isArchived(item) ? [deleteChoice] : [archiveChoice, deleteChoice],
    });
    if (choice === 'archive') {
      await archiveItem();
    } else if (choice === 'delete') {
      await saveChange({
        write: db => deleteItem(db, id),
        scope,
        onCommit: () => showToast({ message: t('itemDetail.deletedToast', { name }) }),
      });
    }
  });

  return { archiveItem, unarchiveItem, confirmDelete };
}
