import type { TFunction } from 'i18next';
import type { Day } from '../../modules/dates/day';
import { getCombinedCostPerWear } from '../../modules/items/costPerWear';
import type { ItemSummary } from '../../modules/items/item';
import { isMilestone } from '../../modules/items/milestones';
import type { Formatters } from '../../modules/locale/formatters';
import { joinDetails } from '../../modules/text/text';
import type { WearDateError } from '../../modules/wears/wear';
import type { DialogRequest } from '../../store/dialogStore';

/** The copy for one attempt to log wears on `wornOn`. */
export function createWearMessages(t: TFunction, formatters: Formatters, wornOn: Day, today: Day) {
  const { formatDate, formatMoney } = formatters;

  function formatMilestone({ wearCount }: ItemSummary): string {
    return wearCount === 1 ? t('wears.firstWear') : t('wears.milestone', { count: wearCount });
  }

  return {
    formatDateError(error: WearDateError): string {
      return error.kind === 'future'
        ? t('wears.futureDate')
        : t('wears.beforePurchase', { name: error.itemName, date: formatDate(error.purchaseDate) });
    },

    createRepeatDialog(
      wornItems: ItemSummary[],
      hasOthers: boolean,
    ): DialogRequest<'all' | 'others'> {
      const names = wornItems.map(item => item.name).join(', ');
      return {
        title:
          wornOn === today
            ? t('wears.repeatToday')
            : t('wears.repeatOnDate', { date: formatDate(wornOn) }),
        message: t('wears.repeatItems', { names, count: wornItems.length }),
        choices: hasOthers
          ? [
              { value: 'others', label: t('wears.logOthers') },
              { value: 'all', label: t('wears.logAll'), variant: 'secondary' },
            ]
          : [{ value: 'all', label: t('wears.addAnother') }],
      };
    },

    /** `items` already include the new wears. */
    createLoggedToast(items: ItemSummary[], outfitName?: string) {
      const amount = formatMoney(getCombinedCostPerWear(items) ?? 0);
      const dateNote = wornOn !== today && t('wears.loggedFor', { date: formatDate(wornOn) });
      const milestoneItem = items.find(item => isMilestone(item.wearCount));
      const milestone = milestoneItem && formatMilestone(milestoneItem);
      const [firstItem] = items;
      if (firstItem && items.length === 1 && outfitName === undefined) {
        return {
          message: t('wears.itemLogged', { name: firstItem.name, amount }),
          detail: joinDetails(dateNote, milestone),
        };
      }
      return {
        message:
          outfitName === undefined
            ? t('wears.itemsLogged', { count: items.length })
            : t('wears.outfitLogged', { name: outfitName }),
        detail: joinDetails(
          dateNote,
          milestoneItem && milestone
            ? t('wears.itemMilestone', { name: milestoneItem.name, milestone })
            : t('items.perWear', { amount }),
        ),
      };
    },
  };
}
