import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/settings/useFormatters';
import { hasPriceProblem } from '../../modules/csv/importPlan';
import type { PlannedRow } from '../../modules/csv/importPlan';
import { MAX_ITEM_LENGTHS, MAX_PRIOR_WEAR_COUNT } from '../../modules/items/item';
import { MAX_PRICE_MINOR } from '../../modules/money/price';
import { SPACING } from '../../theme/metrics';
import { Badge } from '../ui/Badge';
import { PillButton } from '../ui/PillButton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { PriceText } from './PriceText';

const MAX_QUOTED_LENGTH = 40;

function abbreviateValue(value: string): string {
  return value.length > MAX_QUOTED_LENGTH ? `${value.slice(0, MAX_QUOTED_LENGTH)}…` : value;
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
    <Column gap="sm" style={styles.row}>
      <Column accessible gap="xs">
        <Row>
          <Column isFlexible>
            <Text variant="smallLabel" color="mutedText">
              {t('csv.row.number', { rowNumber })}
            </Text>
            <Text variant="strong" numberOfLines={2}>
              {name}
            </Text>
          </Column>
          <Column>
            {row.status === 'ready' ? (
              <PriceText priceMinor={row.item.priceMinor} />
            ) : (
              <Badge label={t('csv.row.leftOut')} />
            )}
          </Column>
        </Row>
        {messages.map(message => (
          <Text key={message} variant="caption" color="mutedText">
            {message}
          </Text>
        ))}
      </Column>
      {hasPriceProblem(row) && (
        <Row>
          <PillButton
            text={action}
            label={t('csv.prices.actionLabel', { action, name, rowNumber })}
            onPress={onEditPrice}
          />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
