import { useTranslation } from 'react-i18next';
import { insertItems } from '../../db/itemRepository';
import type { PlannedItem } from '../../modules/csv/importPlan';
import { useServices } from '../../services/ServicesContext';
import { runWithProgress } from '../../store/progressStore';
import { showToast } from '../../store/toastStore';
import { clearFilter } from '../../store/wardrobeViewStore';
import { useSaveChange } from '../data/useSaveChange';

/** Returns a function that stores `items` in one transaction and resolves with its success. */
export function useSaveImport(): (items: readonly PlannedItem[]) => Promise<boolean> {
  const { t } = useTranslation();
  const services = useServices();
  const saveChange = useSaveChange();
  return async items => {
    const timestamp = services.clock.getTimestamp();
    const newItems = items.map(({ isArchived, ...fields }) => ({
      ...fields,
      archivedAt: isArchived ? timestamp : null,
    }));
    const change = await runWithProgress(t('csv.review.saveProgress'), onProgress =>
      saveChange({
        write: db => insertItems(db, services, newItems, onProgress),
        scope: 'everything',
      }),
    );
    if (change === null) {
      return false;
    }
    clearFilter();
    showToast({ message: t('csv.review.imported', { count: items.length }) });
    return true;
  };
}
