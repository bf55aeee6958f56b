import { useMemo, useState } from 'react';
import { getTypicalWearRate } from '../../modules/forecast/wearRate';
import { listCurrentItems } from '../../modules/items/item';
import type { Category, ItemsById } from '../../modules/items/item';
import { sortItems } from '../../modules/items/itemList';
import { parsePrice } from '../../modules/money/price';
import { useToday } from '../dates/useToday';
import { useItemLabels } from '../items/useItemLabels';
import { useFormatters } from '../settings/useFormatters';

export function useForecast(itemsById: ItemsById) {
  const today = useToday();
  const { formatPriceError } = useItemLabels();
  const { currencySymbol } = useFormatters();
  const [priceText, setPriceText] = useState('');
  const [category, setCategory] = useState<Category>('tops');
  const [chosenRate, setChosenRate] = useState<number | null>(null);

  const ownedItems = useMemo(
    () =>
      sortItems(
        listCurrentItems(itemsById).filter(item => item.category === category),
        'lowestCost',
      ),
    [category, itemsById],
  );
  const typicalRate = useMemo(() => getTypicalWearRate(ownedItems, today), [ownedItems, today]);
  const { priceMinor, error } = parsePrice(priceText, currencySymbol);

  return {
    priceText,
    setPriceText,
    priceMinor,
    priceMessage: error && error !== 'required' ? formatPriceError(error) : undefined,
    category,
    selectCategory(newCategory: Category) {
      setCategory(newCategory);
      setChosenRate(null);
    },
    ownedItems,
    typicalRate,
    /** Null until the user chooses, when their history gives no typical rate. */
    wearsPerYear: chosenRate ?? typicalRate,
    setWearsPerYear: setChosenRate,
  };
}
