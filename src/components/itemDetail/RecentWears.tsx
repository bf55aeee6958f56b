import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDayLabels } from '../../hooks/dates/useDayLabels';
import { useItemWears } from '../../hooks/wears/useWearQueries';
import { isWorn } from '../../modules/items/item';
import type { ItemSummary } from '../../modules/items/item';
import { ListCard } from '../ui/Card';
import { ActionRow, NoteRow } from '../ui/ListRow';
import { QueryFallback } from '../ui/QueryFallback';
import { SectionTitle } from '../ui/SectionTitle';
import { PriorWearsRow } from '../wears/PriorWearsRow';
import { SwipeHint } from '../wears/SwipeHint';
import { WearRow } from '../wears/WearRow';

/** The rest of the history has its own screen, so that the actions below stay within reach. */
const RECENT_WEAR_COUNT = 5;

export function RecentWears({ item }: { item: ItemSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatLastWorn } = useDayLabels();
  const { query, rows: wears } = useItemWears(item.id);
  return (
    <>
      <SectionTitle title={t('itemDetail.history')} note={formatLastWorn(item.lastWornOn)} />
      {query.isSuccess ? (
        <ListCard>
          {wears.slice(0, RECENT_WEAR_COUNT).map(wear => (
            <WearRow key={wear.id} {...wear} />
          ))}
          {wears.length > RECENT_WEAR_COUNT && (
            <ActionRow
              icon="list-outline"
              title={t('itemDetail.showAllWears')}
              onPress={() => navigation.navigate('WearHistory', { itemId: item.id })}
            />
          )}
          {item.priorWearCount > 0 && <PriorWearsRow count={item.priorWearCount} />}
          {!isWorn(item) && <NoteRow icon="sparkles-outline" text={t('itemDetail.noHistory')} />}
        </ListCard>
      ) : (
        <QueryFallback query={query} />
      )}
      {wears.length > 0 && <SwipeHint />}
    </>
  );
}
