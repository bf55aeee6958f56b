import { useTranslation } from 'react-i18next';
import type { ImportFile } from '../../hooks/csv/useImportFile';
import { useImportReview } from '../../hooks/csv/useImportReview';
import { useSaveImport } from '../../hooks/csv/useSaveImport';
import { useFormExit } from '../../hooks/shared/useFormExit';
import type { ItemsById } from '../../modules/items/item';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { TitleBar } from '../ui/TitleBar';
import { ReviewList } from './ReviewList';

type ImportReviewProps = { file: ImportFile; existingItems: ItemsById; onImported(): void };

/** The second step of an import. Nothing is written until the user confirms. */
export function ImportReview({ file, existingItems, onImported }: ImportReviewProps) {
  const { t } = useTranslation();
  const review = useImportReview(file, existingItems);
  const saveImport = useSaveImport();
  const { submit } = useFormExit(review.hasChanges, onImported);
  const { items } = review.plan;
  return (
    <Screen
      header={<TitleBar variant="form" title={t('csv.review.title')} subtitle={file.name} />}
      footer={
        <Button
          label={
            items.length === 0
              ? t('csv.review.nothingToImport')
              : t('csv.review.confirm', { count: items.length })
          }
          disabled={items.length === 0}
          onPress={() => submit(() => saveImport(items))}
        />
      }
    >
      <ReviewList table={file.table} review={review} />
    </Screen>
  );
}
