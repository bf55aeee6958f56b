import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CategoryTotalsList } from '../../components/stats/CategoryTotalsList';
import { ItemRanking } from '../../components/stats/ItemRanking';
import { MonthlyChart } from '../../components/stats/MonthlyChart';
import { TotalsCard } from '../../components/stats/TotalsCard';
import { UnwornLink } from '../../components/stats/UnwornLink';
import { ListCard } from '../../components/ui/Card';
import { Deferred } from '../../components/ui/Deferred';
import { IconButton } from '../../components/ui/IconButton';
import { SwitchRow } from '../../components/ui/ListRow';
import { FallbackScreen, QueryFallback } from '../../components/ui/QueryFallback';
import { Screen } from '../../components/ui/Screen';
import { ScreenScroll } from '../../components/ui/ScreenScroll';
import { TitleBar } from '../../components/ui/TitleBar';
import { AddItemPrompt } from '../../components/wardrobe/AddItemPrompt';
import { useDayLabels } from '../../hooks/dates/useDayLabels';
import { useStats } from '../../hooks/stats/useStats';

export function StatsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatLastWorn } = useDayLabels();
  const [includesArchived, setIncludesArchived] = useState(false);
  const { stats, itemsQuery, monthsQuery } = useStats(includesArchived);
  const hasItems = stats !== undefined && stats.totals.itemCount > 0;

  const header = (
    <TitleBar variant="tab" title={t('common.tabs.Stats')} subtitle={t('stats.tagline')}>
      {hasItems && (
        <IconButton
          icon="share-outline"
          label={t('share.title')}
          onPress={() =>
            navigation.navigate('ShareCard', { template: 'wardrobe', includesArchived })
          }
        />
      )}
    </TitleBar>
  );
  if (!stats) {
    return <FallbackScreen header={header} query={itemsQuery} />;
  }

  const scopeSwitch = stats.hasArchivedItems && (
    <ListCard>
      <SwitchRow
        icon="archive-outline"
        title={t('stats.includeArchived')}
        isOn={includesArchived}
        onChange={setIncludesArchived}
      />
    </ListCard>
  );

  return (
    <Screen header={header}>
      <ScreenScroll>
        {hasItems ? (
          <TotalsCard totals={stats.totals} />
        ) : (
          <AddItemPrompt
            illustration="evening"
            title={t('stats.emptyTitle')}
            body={t('stats.emptyBody')}
          />
        )}
        {stats.totals.unwornCount > 0 && (
          <UnwornLink count={stats.totals.unwornCount} archivedCount={stats.archivedUnwornCount} />
        )}
        {scopeSwitch}
        {hasItems && (
          <>
            {monthsQuery.isSuccess ? (
              <MonthlyChart months={monthsQuery.data} />
            ) : (
              <QueryFallback query={monthsQuery} />
            )}
            <ItemRanking title={t('stats.bestValue')} items={stats.bestValueItems} />
            <Deferred>
              <ItemRanking
                title={t('stats.idleItems')}
                items={stats.idleItems}
                getDetail={item => formatLastWorn(item.lastWornOn)}
              />
              <CategoryTotalsList rows={stats.categoryTotals} />
            </Deferred>
          </>
        )}
      </ScreenScroll>
    </Screen>
  );
}
