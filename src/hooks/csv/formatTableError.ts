import type { TFunction } from 'i18next';
import type { TableError } from '../../modules/csv/table';

export function formatTableError(t: TFunction, error: TableError): string {
  switch (error.kind) {
    case 'tooManyRows':
      return t('csv.rejections.tooManyRows', { maxRowCount: error.maxRowCount });
    case 'unclosedQuote':
      return t('csv.rejections.unclosedQuote', { rowNumber: error.rowNumber });
    default:
      return t(`csv.rejections.${error.kind}`);
  }
}
