import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sampleColumn } from '../../modules/csv/columnMapping';
import type { ColumnMapping } from '../../modules/csv/columnMapping';
import { IMPORT_FIELDS } from '../../modules/csv/headers';
import type { ImportField } from '../../modules/csv/headers';
import type { Table } from '../../modules/csv/table';
import { joinDetails } from '../../modules/text/text';
import { ListCard } from '../ui/Card';
import { OptionSheet } from '../ui/OptionSheet';
import type { Option } from '../ui/OptionSheet';
import { Text } from '../ui/Text';
import { ChoiceRow } from './ChoiceRow';

const EXAMPLE_COUNT = 2;

type ColumnListProps = {
  table: Table;
  columns: ColumnMapping;
  onChange(field: ImportField, columnIndex: number | null): void;
};

/** Shows which column feeds each field, with example values, and lets the user change it. */
export function ColumnList({ table, columns, onChange }: ColumnListProps) {
  const { t } = useTranslation();
  const [editedField, setEditedField] = useState<ImportField | null>(null);
  const columnOptions = useMemo(
    () =>
      table.headers.flatMap<Option<number | null>>((header, columnIndex) => {
        const detail = joinDetails(...sampleColumn(table, columnIndex, EXAMPLE_COUNT));
        const label = header || t('csv.columns.unnamed', { columnNumber: columnIndex + 1 });
        return header || detail ? { value: columnIndex, label, detail } : [];
      }),
    [table, t],
  );
  const noColumnOption = { value: null, label: t('csv.columns.none') };
  const usedIndexes = Object.values(columns);
  const unusedHeaders = columnOptions
    .filter(option => !usedIndexes.includes(option.value))
    .map(option => option.label);

  return (
    <>
      <ListCard>
        {IMPORT_FIELDS.map(field => {
          const option = columnOptions.find(({ value }) => value === columns[field]);
          return (
            <ChoiceRow
              key={field}
              title={t(`csv.fields.${field}`)}
              detail={option?.detail ?? undefined}
              value={(option ?? noColumnOption).label}
              isUnset={option === undefined}
              onPress={() => setEditedField(field)}
            />
          );
        })}
      </ListCard>
      {unusedHeaders.length > 0 && (
        <Text variant="caption" color="mutedText" numberOfLines={4} isCentered>
          {t('csv.columns.unused', { headers: unusedHeaders.join(', ') })}
        </Text>
      )}
      {editedField && (
        <OptionSheet
          title={t('csv.columns.sheetTitle', { field: t(`csv.fields.${editedField}`) })}
          options={editedField === 'name' ? columnOptions : [noColumnOption, ...columnOptions]}
          selectedValue={columns[editedField]}
          onSelect={columnIndex => onChange(editedField, columnIndex)}
          onClose={() => setEditedField(null)}
        />
      )}
    </>
  );
}
