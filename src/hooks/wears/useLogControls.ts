import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Day } from '../../modules/dates/day';
import type { ItemSummary } from '../../modules/items/item';
import type { OutfitPreset } from '../../modules/outfits/outfit';
import { useServices } from '../../services/ServicesContext';
import { usePickDay } from '../dates/usePickDay';
import { useLogWears } from './useLogWears';

export type LogControls = ReturnType<typeof useLogControls>;

/** The actions of a Log button and its date option, with their inline error. */
export function useLogControls(items: ItemSummary[], preset?: OutfitPreset) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const logWears = useLogWears();
  const pickDay = usePickDay();
  const [rejection, setRejection] = useState<{ message: string; revision: string } | null>(null);
  // Editing an item or the outfit can remove the cause of an error, so it also removes the error.
  const revision = items.map(item => item.id + item.updatedAt).join();

  function logOn(wornOn: Day) {
    setRejection(null);
    return logWears({
      items,
      preset,
      wornOn,
      onDateError: message => setRejection({ message, revision }),
    });
  }

  return {
    dateError: rejection?.revision === revision ? rejection.message : null,
    logToday: () => logOn(clock.getToday()),
    async logPickedDay() {
      // The picker has no limits, so that a rejected date gets an explanation.
      const day = await pickDay({ title: t('wears.dateTitle'), value: clock.getToday() });
      if (day !== null) {
        await logOn(day);
      }
    },
  };
}
