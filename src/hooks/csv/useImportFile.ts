import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getDeviceDateOrder } from '../../modules/csv/dateCell';
import type { DraftOptions, ImportDraft } from '../../modules/csv/importDraft';
import { MAX_CSV_MEGABYTES, parseImportFile } from '../../modules/csv/importFile';
import type { Table } from '../../modules/csv/table';
import { useServices } from '../../services/ServicesContext';
import { useReadPickedFile } from '../files/useReadPickedFile';
import { useSingleFlight } from '../shared/useSingleFlight';
import { formatTableError } from './formatTableError';
import { useCreateDraft } from './useCreateDraft';

/** A chosen file, read with the default options. */
export type ImportFile = { name: string; table: Table; options: DraftOptions; draft: ImportDraft };

/** `chooseFile` opens the picker, and ends by setting either `file` or `rejection`. */
export function useImportFile() {
  const { t } = useTranslation();
  const { clock, locale } = useServices();
  const readPickedFile = useReadPickedFile();
  const createDraft = useCreateDraft();
  const [file, setFile] = useState<ImportFile | null>(null);
  const [rejection, setRejection] = useState<string | null>(null);

  const chooseFile = useSingleFlight(async () => {
    const result = await readPickedFile('csv', MAX_CSV_MEGABYTES, parseImportFile);
    if (result.status === 'cancelled') {
      return;
    }
    if (result.status === 'refused') {
      setRejection(result.message);
      return;
    }
    const { table, columns, error } = result.parsed;
    if (error) {
      setRejection(formatTableError(t, error));
      return;
    }
    const options = { columns, dateOrder: getDeviceDateOrder(locale), today: clock.getToday() };
    setFile({ name: result.name, table, options, draft: await createDraft(table, options) });
  });

  return { file, rejection, chooseFile };
}
