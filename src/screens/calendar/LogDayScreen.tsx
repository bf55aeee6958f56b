import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OutfitChips } from '../../components/calendar/OutfitChips';
import { ItemChecklist } from '../../components/items/ItemChecklist';
import { Button } from '../../components/ui/Button';
import { InlineError } from '../../components/ui/InlineError';
import { FallbackScreen } from '../../components/ui/QueryFallback';
import { Screen } from '../../components/ui/Screen';
import { ScreenScroll } from '../../components/ui/ScreenScroll';
import { Column } from '../../components/ui/Stack';
import { TitleBar } from '../../components/ui/TitleBar';
import { AddItemPrompt } from '../../components/wardrobe/AddItemPrompt';
import { useLogDay } from '../../hooks/calendar/useLogDay';
import { useDayLabels } from '../../hooks/dates/useDayLabels';
import { useOutfits } from '../../hooks/outfits/useOutfits';
import type { Day } from '../../modules/dates/day';
import { listCurrentItems } from '../../modules/items/item';
import type { ItemsById } from '../../modules/items/item';
import { sortItems } from '../../modules/items/itemList';
import type { Outfit } from '../../modules/outfits/outfit';
import type { RouteProps } from '../../navigation/routes';

type DayPickerProps = { header: ReactNode; day: Day; itemsById: ItemsById; outfits: Outfit[] };

function DayItemPicker({ header, day, itemsById, outfits }: DayPickerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatLastWorn } = useDayLabels();
  const items = useMemo(() => sortItems(listCurrentItems(itemsById), 'recentlyWorn'), [itemsById]);
  const loggableOutfits = outfits.filter(outfit => outfit.isLoggable);
  const { selectedIds, matchedOutfit, dateError, toggleItem, toggleOutfit, submitSelection } =
    useLogDay({
      day,
      itemsById,
      onLogged: navigation.goBack,
      onSaveAsOutfit: itemIds => navigation.navigate('OutfitForm', { itemIds }),
    });

  if (items.length === 0) {
    return (
      <Screen header={header}>
        <ScreenScroll>
          <AddItemPrompt title={t('wardrobe.emptyTitle')} body={t('calendar.noItemsBody')} />
        </ScreenScroll>
      </Screen>
    );
  }

  const label = matchedOutfit
    ? t('calendar.logOutfit', { name: matchedOutfit.name })
    : t('calendar.logSelection', { count: selectedIds.length });
  const footer = (
    <Column gap="sm">
      <InlineError message={dateError} />
      <Button label={label} disabled={selectedIds.length === 0} onPress={submitSelection} />
    </Column>
  );

  return (
    <Screen header={header} footer={footer}>
      <ItemChecklist
        items={items}
        selectedIds={selectedIds}
        getDetail={item => formatLastWorn(item.lastWornOn)}
        onToggle={toggleItem}
      >
        {loggableOutfits.length > 0 && (
          <OutfitChips
            outfits={loggableOutfits}
            selectedId={matchedOutfit?.id}
            onToggle={toggleOutfit}
          />
        )}
      </ItemChecklist>
    </Screen>
  );
}

export function LogDayScreen({ route }: RouteProps<'LogDay'>) {
  const { t } = useTranslation();
  const { day } = route.params;
  const { formatDayLabel } = useDayLabels();
  const { data, query } = useOutfits();
  const header = (
    <TitleBar variant="form" title={t('calendar.logDay')} subtitle={formatDayLabel(day)} />
  );
  return data ? (
    <DayItemPicker header={header} day={day} {...data} />
  ) : (
    <FallbackScreen header={header} query={query} />
  );
}
