import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ItemLink } from '../../components/items/ItemLine';
import { OutfitSummary } from '../../components/outfits/OutfitSummary';
import { CardSegment, ListCard } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { NoteRow } from '../../components/ui/ListRow';
import { FallbackScreen, QueryFallback } from '../../components/ui/QueryFallback';
import { Screen } from '../../components/ui/Screen';
import { ScreenList } from '../../components/ui/ScreenList';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { TitleBar } from '../../components/ui/TitleBar';
import { HistoryRow } from '../../components/wears/HistoryRow';
import { LogBar } from '../../components/wears/LogBar';
import { SwipeHint } from '../../components/wears/SwipeHint';
import { useDayLabels } from '../../hooks/dates/useDayLabels';
import { useOutfitLogs } from '../../hooks/outfits/useOutfitLogs';
import { useOutfits } from '../../hooks/outfits/useOutfits';
import { useCloseWhenMissing } from '../../hooks/shared/useCloseWhenMissing';
import { useLogControls } from '../../hooks/wears/useLogControls';
import type { Outfit } from '../../modules/outfits/outfit';
import type { RouteProps } from '../../navigation/routes';

function OutfitDetail({ outfit }: { outfit: Outfit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatLastWorn } = useDayLabels();
  const logControls = useLogControls(outfit.currentMembers, outfit);
  const { query, rows: logs, loadMore, deleteLog } = useOutfitLogs(outfit.id);
  const presetId = outfit.id;

  const header = (
    <TitleBar title={outfit.name} subtitle={formatLastWorn(outfit.lastLoggedOn)}>
      <IconButton
        icon="share-outline"
        label={t('share.title')}
        onPress={() => navigation.navigate('ShareCard', { template: 'outfit', presetId })}
      />
      <IconButton
        icon="create-outline"
        label={t('common.edit')}
        onPress={() => navigation.navigate('OutfitForm', { presetId })}
      />
    </TitleBar>
  );
  const listHeader = (
    <>
      <OutfitSummary outfit={outfit} />
      <ListCard>
        {outfit.members.map(item => (
          <ItemLink key={item.id} item={item} />
        ))}
      </ListCard>
      <SectionTitle title={t('outfits.history')} />
      {logs.length > 0 && <SwipeHint />}
    </>
  );
  const emptyHistory = query.isSuccess ? (
    <ListCard>
      <NoteRow icon="sparkles-outline" text={t('outfits.noHistory')} />
    </ListCard>
  ) : (
    <QueryFallback query={query} />
  );

  return (
    <Screen
      header={header}
      footer={
        <LogBar label={t('outfits.log')} controls={logControls} disabled={!outfit.isLoggable} />
      }
    >
      <ScreenList
        header={listHeader}
        data={query.isSuccess ? logs : []}
        initialNumToRender={4}
        onEndReached={loadMore}
        renderItem={({ item: log, index }) => (
          <CardSegment index={index} count={logs.length}>
            <HistoryRow
              day={log.wornOn}
              outfitName={log.presetName === outfit.name ? null : log.presetName}
              onDelete={() => deleteLog(log.id)}
            />
          </CardSegment>
        )}
        ListEmptyComponent={emptyHistory}
      />
    </Screen>
  );
}

export function OutfitDetailScreen({ route }: RouteProps<'OutfitDetail'>) {
  const { data, query } = useOutfits();
  const outfit = data?.outfits.find(({ id }) => id === route.params.presetId);
  useCloseWhenMissing(data !== undefined && outfit === undefined);
  return outfit ? (
    <OutfitDetail outfit={outfit} />
  ) : (
    <FallbackScreen header={<TitleBar title="" />} query={query} />
  );
}
