import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsCompact } from '../../hooks/shared/useIsCompact';
import { useIsNarrow } from '../../hooks/shared/useIsNarrow';
import { CATEGORIES } from '../../modules/items/item';
import { SORT_ORDERS } from '../../modules/items/itemList';
import { joinDetails } from '../../modules/text/text';
import { setSortOrder, updateFilter, useWardrobeViewStore } from '../../store/wardrobeViewStore';
import { Chip, ChipScroller } from '../ui/Chip';
import { useFieldBoxStyle } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { OptionSheet } from '../ui/OptionSheet';
import { SearchBox } from '../ui/SearchBox';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function WardrobeSearch() {
  const { t } = useTranslation();
  const query = useWardrobeViewStore(state => state.filter.query);
  return (
    <SearchBox
      placeholder={t('wardrobe.search')}
      value={query}
      onChange={text => updateFilter({ query: text })}
    />
  );
}

function SortButton() {
  const { t } = useTranslation();
  const boxStyle = useFieldBoxStyle();
  const sortOrder = useWardrobeViewStore(state => state.sortOrder);
  const [isOpen, setIsOpen] = useState(false);
  const isNarrow = useIsNarrow();
  const isCompact = useIsCompact();
  const text = t(`wardrobe.shortSortOrders.${sortOrder}`);
  return (
    <>
      <Touchable
        label={joinDetails(text, t('wardrobe.sortBy'))}
        onPress={() => setIsOpen(true)}
        style={boxStyle}
      >
        <Icon name="swap-vertical" size={17} />
        {(isCompact || !isNarrow) && <Text variant="label">{text}</Text>}
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={t('wardrobe.sortBy')}
          options={SORT_ORDERS.map(value => ({ value, label: t(`wardrobe.sortOrders.${value}`) }))}
          selectedValue={sortOrder}
          onSelect={setSortOrder}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function FilterChips({ hasArchivedItems }: { hasArchivedItems: boolean }) {
  const { t } = useTranslation();
  const selectedCategory = useWardrobeViewStore(state => state.filter.category);
  const isUnwornOnly = useWardrobeViewStore(state => state.filter.isUnwornOnly);
  const isArchivedOnly = useWardrobeViewStore(state => state.filter.isArchivedOnly);
  return (
    <ChipScroller>
      <Chip
        role="checkbox"
        icon="sparkles-outline"
        label={t('wardrobe.unwornOnly')}
        isSelected={isUnwornOnly}
        onPress={() => updateFilter({ isUnwornOnly: !isUnwornOnly })}
      />
      {[null, ...CATEGORIES].map(category => (
        <Chip
          key={category}
          label={t(category === null ? 'wardrobe.allCategories' : `items.categories.${category}`)}
          isSelected={category === selectedCategory}
          onPress={() => updateFilter({ category })}
        />
      ))}
      {hasArchivedItems && (
        <Chip
          role="checkbox"
          icon="archive-outline"
          label={t('items.archived')}
          isSelected={isArchivedOnly}
          onPress={() => updateFilter({ isArchivedOnly: !isArchivedOnly })}
        />
      )}
    </ChipScroller>
  );
}

export const WardrobeControls = memo(function WardrobeControlsView({
  hasArchivedItems,
}: {
  hasArchivedItems: boolean;
}) {
  const isCompact = useIsCompact();
  const Line = isCompact ? Column : Row;
  return (
    <Column gap="sm">
      <Line gap="sm">
        <Column isFlexible={!isCompact}>
          <WardrobeSearch />
        </Column>
        <SortButton />
      </Line>
      <FilterChips hasArchivedItems={hasArchivedItems} />
    </Column>
  );
});
