import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/settings/useFormatters';
import { hasPriceProblem } from '../../modules/csv/importPlan';
import type { PlannedRow } from '../../modules/csv/importPlan';
import { MAX_ITEM_LENGTHS, MAX_PRIOR_WEAR_COUNT } from '../../modules/items/item';
import { MAX_PRICE_MINOR } from '../../modules/money/price';
import { truncateText } from '../../modules/text/text';
import { Badge } from '../ui/Badge';
import { LIST_ROW_STYLE } from '../ui/ListRow';
import { PillButton } from '../ui/PillButton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { PriceText } from './PriceText';

const MAX_QUOTED_LENGTH = 40;

function abbreviateValue(value: string): string {
  const start = truncateText(value, MAX_QUOTED_LENGTH);
  return start === value ? value : `${start}…`;
}

type ProblemRowProps = { row: PlannedRow; onEditPrice(): void };

/** A row of the file with each of its problems, and what the import will do with it. */
export function ProblemRow({ row, onEditPrice }: ProblemRowProps) {
  const { t } = useTranslation();
  const { formatCount, formatMoney } = useFormatters();
  const { rowNumber, problems, status, item } = row;
  const name = item?.name || problems[0]?.value || t('csv.row.unnamed');
  const action = t(status === 'noPrice' ? 'csv.prices.add' : 'csv.prices.change');
  const messages = problems.map<string>(({ cause, value }) =>
    t(`csv.problems.${cause}`, {
      value: abbreviateValue(value),
      maxLengths: MAX_ITEM_LENGTHS,
      maxPrice: formatMoney(MAX_PRICE_MINOR),
      maxWearCount: formatCount(MAX_PRIOR_WEAR_COUNT),
    }),
  );
  if (status === 'duplicate') {
    messages.push(t('csv.row.duplicate'));
  }

  return (
    <Row style={LIST_ROW_STYLE}>
      <Column accessible isFlexible gap="xs">
        <Row style={styles.status}>
          <Text variant="smallLabel" color="mutedText">
            {t('csv.row.number', { rowNumber })}
          </Text>
          {status !== 'ready' && <Badge label={t('csv.row.leftOut')} />}
        </Row>
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
        {messages.map(message => (
          <Text key={message} variant="caption" color="mutedText">
            {message}
          </Text>
        ))}
      </Column>
      <Column gap="xs" style={styles.trailing}>
        {row.status === 'ready' && <PriceText priceMinor={row.item.priceMinor} />}
        {hasPriceProblem(row) && (
          <PillButton
            text={action}
            label={t('csv.prices.actionLabel', { action, name, rowNumber })}
            onPress={onEditPrice}
          />
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  status: { flexWrap: 'wrap' },
  trailing: { alignItems: 'flex-end', maxWidth: '45%' },
});
