import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { logWears } from '../../db/wearRepository';
import type { LoggedWears, WearRequest } from '../../db/wearRepository';
import type { Day } from '../../modules/dates/day';
import type { ItemSummary } from '../../modules/items/item';
import { validateWearDate } from '../../modules/wears/wear';
import { useServices } from '../../services/ServicesContext';
import { showDialog } from '../../store/dialogStore';
import { showToast } from '../../store/toastStore';
import type { ToastContent } from '../../store/toastStore';
import { useSaveChange } from '../data/useSaveChange';
import { useFormatters } from '../settings/useFormatters';
import { useSettings } from '../settings/useSettings';
import { useDeleteWears } from './useDeleteWears';
import { createWearMessages } from './wearMessages';

type LogOptions = {
  items: ItemSummary[];
  /** Defaults to today, read from the clock at the moment of the call. */
  wornOn?: Day;
  preset?: WearRequest['preset'];
  toastLink?: ToastContent['link'];
  onDateError(message: string): void;
};

/**
 * The one way to log wears: date rules, same-day question, haptic, toast and Undo. The returned
 * function resolves with whether anything was logged.
 */
export function useLogWears(): (options: LogOptions) => Promise<boolean> {
  const { t } = useTranslation();
  const services = useServices();
  const formatters = useFormatters();
  const { hapticsOn } = useSettings();
  const saveChange = useSaveChange();
  const deleteWears = useDeleteWears();

  return useCallback(
    async ({ items, wornOn: chosenDay, preset, toastLink, onDateError }) => {
      const today = services.clock.getToday();
      const wornOn = chosenDay ?? today;
      const messages = createWearMessages(t, formatters, wornOn, today);

      function reportLogged({ wearIds, items: loggedItems }: LoggedWears) {
        function undoWears() {
          const itemIds = loggedItems.map(item => item.id);
          return deleteWears(wearIds, itemIds, undoWears);
        }
        if (hapticsOn) {
          services.haptics.playImpact();
        }
        showToast({
          ...messages.createLoggedToast(loggedItems, preset?.name),
          link: toastLink,
          onUndo: undoWears,
        });
      }

      async function writeWears(itemsToLog: ItemSummary[], allowsRepeat: boolean) {
        const itemIds = itemsToLog.map(item => item.id);
        const saved = await saveChange({
          write: db => logWears(db, services, { itemIds, wornOn, preset, allowsRepeat }),
          scope: result => (result.status === 'logged' ? { itemIds } : 'nothing'),
          onCommit: result => result.status === 'logged' && reportLogged(result),
        });
        return saved?.result;
      }

      const dateError = validateWearDate(wornOn, items, today);
      if (dateError) {
        onDateError(messages.formatDateError(dateError));
        return false;
      }
      const result = await writeWears(items, false);
      if (result?.status !== 'alreadyWorn') {
        return result !== undefined;
      }
      const wornItems = items.filter(item => result.itemIds.includes(item.id));
      const otherItems = items.filter(item => !result.itemIds.includes(item.id));
      const choice = await showDialog(
        messages.createRepeatDialog(wornItems, otherItems.length > 0),
      );
      if (choice === null) {
        return false;
      }
      return (await writeWears(choice === 'all' ? items : otherItems, true)) !== undefined;
    },
    [deleteWears, formatters, hapticsOn, saveChange, services, t],
  );
}
