import { useTranslation } from 'react-i18next';
import { CardSegment, ListCard } from '../../components/ui/Card';
import { NoteRow } from '../../components/ui/ListRow';
import { FallbackScreen } from '../../components/ui/QueryFallback';
import { Screen } from '../../components/ui/Screen';
import { ScreenList } from '../../components/ui/ScreenList';
import { TitleBar } from '../../components/ui/TitleBar';
import { PriorWearsRow } from '../../components/wears/PriorWearsRow';
import { WearRow } from '../../components/wears/WearRow';
import { useScreenItem } from '../../hooks/items/useItems';
import { useItemWears } from '../../hooks/wears/useWearQueries';
import { joinDetails } from '../../modules/text/text';
import type { RouteProps } from '../../navigation/routes';

export function WearHistoryScreen({ route }: RouteProps<'WearHistory'>) {
  const { t } = useTranslation();
  const { item } = useScreenItem(route.params.itemId);
  const { query, rows: wears, isComplete, loadMore } = useItemWears(route.params.itemId);
  const subtitle = item && joinDetails(item.name, t('wears.count', { count: item.wearCount }));
  const header = <TitleBar title={t('itemDetail.history')} subtitle={subtitle} />;
  if (!item || !query.isSuccess) {
    return <FallbackScreen header={header} query={query} />;
  }

  const hasPriorRow = isComplete && item.priorWearCount > 0;
  const rowCount = wears.length + Number(hasPriorRow);
  return (
    <Screen header={header}>
      <ScreenList
        data={wears}
        initialNumToRender={15}
        onEndReached={loadMore}
        renderItem={({ item: wear, index }) => (
          <CardSegment index={index} count={rowCount}>
            <WearRow {...wear} />
          </CardSegment>
        )}
        ListFooterComponent={
          <>
            {hasPriorRow && (
              <CardSegment index={wears.length} count={rowCount}>
                <PriorWearsRow count={item.priorWearCount} />
              </CardSegment>
            )}
            {rowCount === 0 && (
              <ListCard>
                <NoteRow icon="sparkles-outline" text={t('itemDetail.noHistory')} />
              </ListCard>
            )}
          </>
        }
      />
    </Screen>
  );
}
