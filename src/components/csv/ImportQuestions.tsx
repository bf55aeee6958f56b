import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportReviewState } from '../../hooks/csv/useImportReview';
import { useFormatters } from '../../hooks/settings/useFormatters';
import { DATE_ORDERS } from '../../modules/csv/dateCell';
import { Card, ListCard } from '../ui/Card';
import { Chip, ChipGroup } from '../ui/Chip';
import { SwitchRow } from '../ui/ListRow';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

function QuestionCard({
  title,
  hint,
  children,
}: {
  title: string;
  hint: string;
  children: ReactNode;
}) {
  return (
    <Card>
      <Column gap="xs">
        <Text role="heading" variant="rowTitle">
          {title}
        </Text>
        <Text variant="caption" color="mutedText">
          {hint}
        </Text>
        <ChipGroup>{children}</ChipGroup>
      </Column>
    </Card>
  );
}

/** The choices that apply to many rows at once: date order, missing prices and duplicates. */
export function ImportQuestions({ review }: { review: ImportReviewState }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { draft, options, decisions, plan } = review;
  const { dateQuestion } = draft;
  // A typed price is never overwritten by a choice for all rows.
  const getDecidedPrice = (rowNumber: number) => decisions.pricesByRowNumber.get(rowNumber) ?? null;
  const unpricedRowNumbers = draft.rows
    .filter(row => row.item?.priceMinor === null && !getDecidedPrice(row.rowNumber))
    .map(row => row.rowNumber);

  function renderPriceChip(label: string, priceMinor: number | null) {
    return (
      <Chip
        label={label}
        isSelected={unpricedRowNumbers.every(
          rowNumber => getDecidedPrice(rowNumber) === priceMinor,
        )}
        onPress={() => review.setPrices(unpricedRowNumbers, priceMinor)}
      />
    );
  }

  return (
    <>
      {dateQuestion && (
        <QuestionCard
          title={t('csv.dateOrder.question', { value: dateQuestion.value })}
          hint={t('csv.dateOrder.hint')}
        >
          {DATE_ORDERS.map(order => (
            <Chip
              key={order}
              label={formatDate(dateQuestion.days[order])}
              isSelected={order === options.dateOrder}
              onPress={() => review.setDateOrder(order)}
            />
          ))}
        </QuestionCard>
      )}
      {unpricedRowNumbers.length > 1 && (
        <QuestionCard
          title={t('csv.prices.missing', { count: unpricedRowNumbers.length })}
          hint={t('csv.prices.hint')}
        >
          {renderPriceChip(t('csv.prices.leaveAllOut'), null)}
          {renderPriceChip(t('csv.prices.allFree'), 0)}
        </QuestionCard>
      )}
      {plan.duplicateCount > 0 && (
        <ListCard>
          <SwitchRow
            title={t('csv.duplicates.title')}
            detail={t('csv.duplicates.detail', { count: plan.duplicateCount })}
            isOn={decisions.includesDuplicates}
            onChange={review.setIncludesDuplicates}
          />
        </ListCard>
      )}
    </>
  );
}
