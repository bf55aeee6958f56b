import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DayWearRow } from '../../components/calendar/DayWearRow';
import { MonthCard } from '../../components/calendar/MonthCard';
import { Button } from '../../components/ui/Button';
import { ListCard } from '../../components/ui/Card';
import { NoteRow } from '../../components/ui/ListRow';
import { FallbackScreen, QueryFallback } from '../../components/ui/QueryFallback';
import { Screen } from '../../components/ui/Screen';
import { ScreenList } from '../../components/ui/ScreenList';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { TitleBar } from '../../components/ui/TitleBar';
import { SwipeHint } from '../../components/wears/SwipeHint';
import { useCalendar } from '../../hooks/calendar/useCalendar';
import { useDayLabels } from '../../hooks/dates/useDayLabels';
import { useItems } from '../../hooks/items/useItems';
import { useFormatters } from '../../hooks/settings/useFormatters';
import type { ItemsById } from '../../modules/items/item';

function Calendar({ itemsById }: { itemsById: ItemsById }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const { formatDayLabel } = useDayLabels();
  const calendar = useCalendar(itemsById);
  const { selectedDay, summariesByDay, monthQuery, dayQuery, dayRows, dayCost } = calendar;

  const listHeader = (
    <>
      {monthQuery.isError && <QueryFallback query={monthQuery} />}
      <MonthCard
        month={calendar.month}
        selectedDay={selectedDay}
        summariesByDay={summariesByDay}
        onSelectDay={calendar.selectDay}
        onSelectMonth={calendar.selectMonth}
      />
      <SectionTitle
        title={formatDayLabel(selectedDay)}
        note={
          dayCost === null ? undefined : t('calendar.dayCost', { amount: formatMoney(dayCost) })
        }
      />
    </>
  );
  const emptyDay = dayQuery.isSuccess ? (
    <ListCard>
      <NoteRow icon="sparkles-outline" text={t('calendar.emptyDay')} />
    </ListCard>
  ) : (
    <QueryFallback query={dayQuery} />
  );

  return (
    <Screen
      header={
        <TitleBar
          title={t('calendar.title')}
          subtitle={t('calendar.loggedDays', { count: summariesByDay.size })}
        />
      }
      footer={
        <Button
          icon="add"
          label={t('calendar.logDay')}
          onPress={() => navigation.navigate('LogDay', { day: selectedDay })}
        />
      }
    >
      <ScreenList
        header={listHeader}
        data={dayQuery.isSuccess ? dayRows : []}
        initialNumToRender={4}
        windowSize={3}
        renderItem={({ item: row }) => <DayWearRow {...row} />}
        ListEmptyComponent={emptyDay}
        ListFooterComponent={dayRows.length > 0 ? <SwipeHint /> : null}
      />
    </Screen>
  );
}

export function CalendarScreen() {
  const { t } = useTranslation();
  const query = useItems();
  return query.isSuccess ? (
    <Calendar itemsById={query.data} />
  ) : (
    <FallbackScreen header={<TitleBar title={t('calendar.title')} />} query={query} />
  );
}
