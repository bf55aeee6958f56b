import { memo, useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ItemSummary } from '../../modules/items/item';
import { searchItems } from '../../modules/items/itemList';
import { CardSegment, ListCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { LIST_ROW_STYLE, NoteRow } from '../ui/ListRow';
import { ScreenList } from '../ui/ScreenList';
import { SearchBox } from '../ui/SearchBox';
import { Touchable } from '../ui/Touchable';
import { ItemLineContent, useItemLineText } from './ItemLine';

type ChecklistRowProps = {
  item: ItemSummary;
  detail?: string;
  isSelected: boolean;
  onToggle(itemId: string): void;
};

const ChecklistRow = memo(function ChecklistRowView({
  item,
  detail,
  isSelected,
  onToggle,
}: ChecklistRowProps) {
  const { caption, label } = useItemLineText({ item, detail });
  const tick = (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size={26}
      color={isSelected ? 'accent' : 'mutedText'}
    />
  );
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isSelected}
      onPress={() => onToggle(item.id)}
      style={LIST_ROW_STYLE}
    >
      <ItemLineContent item={item} caption={caption} trailing={tick} />
    </Touchable>
  );
});

type ItemChecklistProps = {
  items: readonly ItemSummary[];
  selectedIds: readonly string[];
  getDetail?(item: ItemSummary): string | undefined;
  onToggle(itemId: string): void;
  /** Scrolls with the list, above the search box. */
  children?: ReactNode;
};

/** A searchable multi-select. Searching does not change the selection. */
export function ItemChecklist({
  items,
  selectedIds,
  getDetail,
  onToggle,
  children,
}: ItemChecklistProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = useMemo(() => searchItems(items, query), [items, query]);
  return (
    <ScreenList
      data={matches}
      renderItem={({ item, index }) => (
        <CardSegment index={index} count={matches.length}>
          <ChecklistRow
            item={item}
            detail={getDetail?.(item)}
            isSelected={selectedIds.includes(item.id)}
            onToggle={onToggle}
          />
        </CardSegment>
      )}
      header={
        <>
          {children}
          <SearchBox placeholder={t('items.search')} value={query} onChange={setQuery} />
        </>
      }
      ListEmptyComponent={
        <ListCard>
          <NoteRow icon="search-outline" text={t('common.noMatch')} />
        </ListCard>
      }
    />
  );
}
