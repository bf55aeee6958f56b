import { StyleSheet, View } from 'react-native';
import { useDayLabels } from '../../hooks/dates/useDayLabels';
import type { Day } from '../../modules/dates/day';
import { joinDetails } from '../../modules/text/text';
import { Icon } from '../ui/Icon';
import { LIST_ROW_STYLE } from '../ui/ListRow';
import { Row, SpreadRow } from '../ui/Stack';
import { SwipeToDelete } from '../ui/SwipeToDelete';
import { Text } from '../ui/Text';

type HistoryRowProps = { day: Day; outfitName?: string | null; onDelete(): void };

/** One wear or one outfit log. */
export function HistoryRow({ day, outfitName, onDelete }: HistoryRowProps) {
  const dayLabel = useDayLabels().formatDayLabel(day);
  return (
    <SwipeToDelete label={joinDetails(dayLabel, outfitName)} onDelete={onDelete}>
      <View style={LIST_ROW_STYLE}>
        <SpreadRow style={styles.line}>
          <Text variant="strong">{dayLabel}</Text>
          {outfitName ? (
            <Row gap="xs" style={styles.outfit}>
              <Icon name="layers-outline" size={14} color="mutedText" />
              <Text variant="caption" color="mutedText" numberOfLines={1}>
                {outfitName}
              </Text>
            </Row>
          ) : null}
        </SpreadRow>
      </View>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({ line: { flex: 1 }, outfit: { maxWidth: '100%' } });
