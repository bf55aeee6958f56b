import type { TFunction } from 'i18next';
import { getCostPerWear } from '../../modules/items/costPerWear';
import { isArchived, isFree } from '../../modules/items/item';
import type { ItemSummary } from '../../modules/items/item';
import { sortItems } from '../../modules/items/itemList';
import type { Formatters } from '../../modules/locale/formatters';
import type { Outfit } from '../../modules/outfits/outfit';
import type { ShareCardContent } from '../../modules/share/shareCard';
import { getTotals } from '../../modules/stats/stats';
import { joinDetails } from '../../modules/text/text';

const WARDROBE_GARMENT_COUNT = 6;

/** Builds each template's text. With `isPriceHidden`, no amount and no "Gift/free" appears. */
export function createCardBuilders(t: TFunction, formatters: Formatters, isPriceHidden: boolean) {
  const { formatCount, formatMoney } = formatters;

  /** The headline of a card without an amount. */
  function describeWears(wearCount: number) {
    return wearCount === 0
      ? {
          headline: t('share.card.ready'),
          unit: t('share.card.readyUnit'),
          footnote: t('share.card.justStarting'),
        }
      : {
          headline: formatCount(wearCount),
          unit: t('share.card.wearUnit', { count: wearCount }),
          footnote: t('share.card.stillGoing'),
        };
  }

  return {
    buildItemCard(item: ItemSummary): ShareCardContent {
      const card = {
        template: 'item' as const,
        garments: [item],
        title: item.name,
        ...describeWears(item.wearCount),
      };
      const costMinor = getCostPerWear(item);
      if (isPriceHidden) {
        return isArchived(item) && costMinor !== null
          ? { ...card, footnote: t('share.card.wellLoved') }
          : card;
      }
      if (isFree(item)) {
        return { ...card, footnote: t('items.free') };
      }
      const paid = t('share.card.paid', { amount: formatMoney(item.priceMinor) });
      const footnote = joinDetails(t('wears.count', { count: item.wearCount }), paid);
      return costMinor === null
        ? { ...card, footnote }
        : { ...card, headline: formatMoney(costMinor), unit: t('share.card.perWear'), footnote };
    },

    buildWardrobeCard(items: readonly ItemSummary[]): ShareCardContent {
      const { itemCount, wearCount, valueMinor, overallCost } = getTotals(items);
      const card = {
        template: 'wardrobe' as const,
        garments: sortItems(items, 'mostWorn').slice(0, WARDROBE_GARMENT_COUNT),
        title: t('items.count', { count: itemCount }),
        ...describeWears(wearCount),
      };
      if (isPriceHidden) {
        return card;
      }
      const footnote = t('share.card.totalValue', { amount: formatMoney(valueMinor) });
      if (overallCost === null) {
        return { ...card, footnote };
      }
      return {
        ...card,
        title: joinDetails(card.title, t('wears.count', { count: wearCount })),
        headline: formatMoney(overallCost),
        unit: t('share.card.perWearOverall'),
        footnote,
      };
    },

    buildOutfitCard({ name, members, logCount, costPerWear }: Outfit): ShareCardContent {
      const card = {
        template: 'outfit' as const,
        garments: members,
        title: name,
        ...describeWears(logCount),
      };
      if (isPriceHidden || costPerWear === null) {
        return card;
      }
      return {
        ...card,
        headline: formatMoney(costPerWear),
        unit: t('share.card.perWear'),
        footnote: logCount === 0 ? card.footnote : t('share.card.wornCount', { count: logCount }),
      };
    },
  };
}
