import { useTranslation } from 'react-i18next';
import { FileChooser } from '../../components/csv/FileChooser';
import { ImportReview } from '../../components/csv/ImportReview';
import { FallbackScreen } from '../../components/ui/QueryFallback';
import { TitleBar } from '../../components/ui/TitleBar';
import { useImportFile } from '../../hooks/csv/useImportFile';
import { useItems } from '../../hooks/items/useItems';
import type { RouteProps } from '../../navigation/routes';

export function ImportScreen({ navigation }: RouteProps<'Import'>) {
  const { t } = useTranslation();
  const itemsQuery = useItems();
  const { file, rejection, chooseFile } = useImportFile();
  if (file === null) {
    return <FileChooser rejection={rejection} onChoose={chooseFile} />;
  }
  if (itemsQuery.data === undefined) {
    return (
      <FallbackScreen header={<TitleBar title={t('common.importCsv')} />} query={itemsQuery} />
    );
  }
  return (
    <ImportReview
      file={file}
      existingItems={itemsQuery.data}
      onImported={() => navigation.popTo('Home', { screen: 'Wardrobe' })}
    />
  );
}
