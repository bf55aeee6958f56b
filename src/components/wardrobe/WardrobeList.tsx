import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { FlatList } from 'react-native';
import { useToday } from '../../hooks/dates/useToday';
import { useFirstScreenRows } from '../../hooks/shared/useFirstScreenRows';
import { useIsCompact } from '../../hooks/shared/useIsCompact';
import { useWardrobeList } from '../../hooks/wardrobe/useWardrobeList';
import { useLogWears } from '../../hooks/wears/useLogWears';
import { useDayWears } from '../../hooks/wears/useWearQueries';
import { pickItems, isArchived } from '../../modules/items/item';
import type { ItemSummary, ItemsById } from '../../modules/items/item';
import { showErrorToast } from '../../store/toastStore';
import { clearFilter } from '../../store/wardrobeViewStore';
import { SPACING } from '../../theme/metrics';
import { Button } from '../ui/Button';
import { MessageCard } from '../ui/MessageCard';
import { Screen } from '../ui/Screen';
import { ScreenList } from '../ui/ScreenList';
import { Column } from '../ui/Stack';
import { AddItemPrompt } from './AddItemPrompt';
import { ItemRow } from './ItemRow';
import { WardrobeControls } from './WardrobeControls';
import { WardrobeTitle } from './WardrobeTitle';

const HEADER_HEIGHT = 190;
const MIN_ROW_HEIGHT = 96;

/** The Wardrobe tab when there is at least one item. */
export function WardrobeList({ itemsById }: { itemsById: ItemsById }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const logWears = useLogWears();
  const { rows, view, currentCount, archivedCount } = useWardrobeList(itemsById);
  const firstScreenRowCount = Math.ceil(
    (useWindowDimensions().height - HEADER_HEIGHT) / MIN_ROW_HEIGHT,
  );
  const shownRows = useFirstScreenRows(rows, firstScreenRowCount, view);
  const todayWears = useDayWears(useToday()).data;
  const wornTodayIds = useMemo(() => new Set(todayWears?.map(wear => wear.itemId)), [todayWears]);
  const wornTodayCount = pickItems(itemsById, [...wornTodayIds]).filter(
    item => !isArchived(item),
  ).length;

  const listRef = useRef<FlatList<ItemSummary>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [view]);

  const openItem = useCallback(
    (item: ItemSummary) => navigation.navigate('ItemDetail', { itemId: item.id }),
    [navigation],
  );
  const addWear = useCallback(
    (item: ItemSummary) => logWears({ items: [item], onDateError: showErrorToast }),
    [logWears],
  );

  const renderRow = useCallback(
    ({ item }: { item: ItemSummary }) => (
      <ItemRow
        item={item}
        isWornToday={wornTodayIds.has(item.id)}
        onOpen={openItem}
        onAddWear={addWear}
      />
    ),
    [addWear, openItem, wornTodayIds],
  );

  // With enlarged text the controls would fill the screen, so they scroll with the rows.
  const controls = <WardrobeControls hasArchivedItems={archivedCount > 0} />;
  const header = (
    <Column gap="md" style={!isCompact && styles.header}>
      <WardrobeTitle itemCount={currentCount} wornTodayCount={wornTodayCount} />
      {!isCompact && controls}
    </Column>
  );

  const emptyState =
    currentCount === 0 && !view.filter.isArchivedOnly ? (
      <AddItemPrompt title={t('wardrobe.allArchivedTitle')} body={t('wardrobe.allArchivedBody')} />
    ) : (
      <MessageCard
        icon="search-outline"
        title={t('wardrobe.noMatchTitle')}
        body={t('wardrobe.noMatchBody')}
      >
        <Button variant="secondary" label={t('wardrobe.clearFilters')} onPress={clearFilter} />
      </MessageCard>
    );

  return (
    <Screen header={header}>
      <ScreenList
        ref={listRef}
        data={shownRows}
        initialNumToRender={firstScreenRowCount}
        renderItem={renderRow}
        strictMode
        header={isCompact && controls}
        keyboardDismissMode="on-drag"
        ListEmptyComponent={emptyState}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: -SPACING.xs } });
