import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ImportReviewState } from '../../hooks/csv/useImportReview';
import type { PlannedRow, UnknownCategory } from '../../modules/csv/importPlan';
import { listItemEntries, listProblemEntries } from '../../modules/csv/reviewEntries';
import type { ReviewEntry } from '../../modules/csv/reviewEntries';
import type { Table } from '../../modules/csv/table';
import { DEFAULT_CATEGORY } from '../../modules/items/item';
import { SPACING } from '../../theme/metrics';
import { CategorySheet } from '../items/CategorySheet';
import { CardSegment } from '../ui/Card';
import { MessageCard } from '../ui/MessageCard';
import { ScreenList } from '../ui/ScreenList';
import { SectionTitle } from '../ui/SectionTitle';
import { SegmentedControl } from '../ui/SegmentedControl';
import { ChoiceRow } from './ChoiceRow';
import { ColumnList } from './ColumnList';
import { ImportQuestions } from './ImportQuestions';
import { ImportSummary } from './ImportSummary';
import { PreviewRow } from './PreviewRow';
import { PriceSheet } from './PriceSheet';
import { ProblemRow } from './ProblemRow';

const TABS = ['problems', 'items', 'columns'] as const;
type Tab = (typeof TABS)[number];

/** The scrolling body of the review: a summary above tabs for problems, items and columns. */
export function ReviewList({ table, review }: { table: Table; review: ImportReviewState }) {
  const { t } = useTranslation();
  const { plan, draft, decisions, unknownCategories } = review;
  const problemEntries = useMemo(
    () => listProblemEntries(plan, unknownCategories),
    [plan, unknownCategories],
  );
  const itemEntries = useMemo(() => listItemEntries(plan), [plan]);
  const hasProblems =
    problemEntries.length > 0 || draft.dateQuestion !== null || plan.duplicateCount > 0;
  const [tab, setTab] = useState<Tab>(hasProblems ? 'problems' : 'items');
  const [editedRow, setEditedRow] = useState<PlannedRow | null>(null);
  const [editedCategory, setEditedCategory] = useState<UnknownCategory | null>(null);

  const getCategory = ({ key }: UnknownCategory) =>
    decisions.categoriesByKey.get(key) ?? DEFAULT_CATEGORY;

  function renderContent(entry: ReviewEntry) {
    switch (entry.section) {
      case 'categories':
        return (
          <ChoiceRow
            title={entry.value.value}
            detail={t('items.count', { count: entry.value.rowNumbers.length })}
            value={t(`items.categories.${getCategory(entry.value)}`)}
            onPress={() => setEditedCategory(entry.value)}
          />
        );
      case 'problems':
        return <ProblemRow row={entry.value} onEditPrice={() => setEditedRow(entry.value)} />;
      case 'items':
        return <PreviewRow item={entry.value} />;
    }
  }

  function renderEntry({ item: entry }: { item: ReviewEntry }) {
    return (
      <View style={entry.index === entry.count - 1 && styles.spaced}>
        {entry.index === 0 && entry.section !== 'items' && (
          <View style={styles.spaced}>
            <SectionTitle title={t(`csv.review.sections.${entry.section}`)} />
          </View>
        )}
        <CardSegment index={entry.index} count={entry.count}>
          {renderContent(entry)}
        </CardSegment>
      </View>
    );
  }

  const header = (
    <>
      <ImportSummary plan={plan} totalRowNumbers={draft.totalRowNumbers} />
      <SegmentedControl
        options={TABS.map(value => ({ value, label: t(`csv.review.tabs.${value}`) }))}
        selectedValue={tab}
        onSelect={setTab}
      />
      {tab === 'problems' && <ImportQuestions review={review} />}
      {tab === 'problems' && !hasProblems && (
        <MessageCard
          icon="checkmark"
          title={t('csv.review.noProblemsTitle')}
          body={t('csv.review.noProblemsBody')}
        />
      )}
      {tab === 'items' && itemEntries.length === 0 && (
        <MessageCard
          icon="shirt-outline"
          title={t('csv.review.noItemsTitle')}
          body={t('csv.review.noItemsBody')}
        />
      )}
      {tab === 'columns' && (
        <ColumnList table={table} columns={review.options.columns} onChange={review.setColumn} />
      )}
    </>
  );

  return (
    <>
      <ScreenList
        data={{ problems: problemEntries, items: itemEntries, columns: [] }[tab]}
        renderItem={renderEntry}
        header={header}
      />
      {editedRow?.item && (
        <PriceSheet
          item={editedRow.item}
          onSelect={priceMinor => review.setPrices([editedRow.rowNumber], priceMinor)}
          onClose={() => setEditedRow(null)}
        />
      )}
      {editedCategory && (
        <CategorySheet
          selectedValue={getCategory(editedCategory)}
          onSelect={category => review.setCategory(editedCategory.key, category)}
          onClose={() => setEditedCategory(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ spaced: { marginBottom: SPACING.md } });
