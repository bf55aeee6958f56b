import { useServices } from '../../services/ServicesContext';
import type { ExportFile } from '../../services/services';
import { showErrorToast } from '../../store/toastStore';

/**
 * Returns a function that writes the file from `createFile` and opens the share sheet for it. It
 * resolves with whether the file was written, without waiting for the sheet, which may never
 * report back. Any failure shows `failureMessage`.
 */
export function useShareFile() {
  const { files, logError } = useServices();
  return async (
    createFile: () => Promise<ExportFile>,
    failureMessage: string,
  ): Promise<boolean> => {
    function reportFailure(error: unknown) {
      logError(error);
      showErrorToast(failureMessage);
    }
    try {
      const file = await createFile();
      const uri = await files.writeExport(file);
      files.openShareSheet(uri, file.mimeType).catch(reportFailure);
      return true;
    } catch (error) {
      reportFailure(error);
      return false;
    }
  };
}
