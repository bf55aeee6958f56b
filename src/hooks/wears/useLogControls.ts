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
  const [dateError, setDateError] = useState<string | null>(null);

  function logOn(wornOn: Day) {
    setDateError(null);
    return logWears({ items, preset, wornOn, onDateError: setDateError });
  }

  return {
    dateError,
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
