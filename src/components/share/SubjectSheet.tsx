import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listCurrentItems } from '../../modules/items/item';
import type { ItemsById } from '../../modules/items/item';
import { searchItems, sortItems } from '../../modules/items/itemList';
import type { Outfit } from '../../modules/outfits/outfit';
import { createSearchMatcher } from '../../modules/text/text';
import { GarmentTile } from '../garments/GarmentTile';
import { OptionSheet } from '../ui/OptionSheet';

type SubjectSheetProps = {
  selectedValue: string | undefined;
  onSelect(id: string): void;
  onClose(): void;
};

export function ItemSubjectSheet({
  itemsById,
  ...props
}: SubjectSheetProps & { itemsById: ItemsById }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const items = useMemo(() => sortItems(listCurrentItems(itemsById), 'mostWorn'), [itemsById]);

  function renderTile(itemId: string) {
    const item = itemsById.get(itemId);
    return item && <GarmentTile item={item} size={44} />;
  }

  return (
    <OptionSheet
      {...props}
      title={t('share.chooseSubject.item')}
      search={{ placeholder: t('items.search'), value: query, onChange: setQuery }}
      options={searchItems(items, query).map(({ id, name, brand }) => ({
        value: id,
        label: name,
        detail: brand,
      }))}
      renderLeading={renderTile}
    />
  );
}

export function OutfitSubjectSheet({
  outfits,
  ...props
}: SubjectSheetProps & { outfits: Outfit[] }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matchesQuery = createSearchMatcher(query);
  return (
    <OptionSheet
      {...props}
      title={t('share.chooseSubject.outfit')}
      search={{ placeholder: t('share.searchOutfits'), value: query, onChange: setQuery }}
      options={outfits
        .filter(({ name }) => matchesQuery(name))
        .map(({ id, name, members }) => ({
          value: id,
          label: name,
          detail: t('items.count', { count: members.length }),
        }))}
    />
  );
}
