import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/ServicesContext';
import { runWithProgress } from '../../store/progressStore';

const BYTES_PER_MEGABYTE = 1024 * 1024;

type FileResult<Parsed> =
  | { status: 'read'; name: string; parsed: Parsed }
  | { status: 'refused'; message: string }
  | { status: 'cancelled' };

/**
 * Returns a function that opens the file picker and passes the file's text to `parse`, behind a
 * progress overlay. A file above `maxMegabytes` is refused before it is read.
 */
export function useReadPickedFile() {
  const { t } = useTranslation();
  const { filePicker, logError } = useServices();
  return async <Parsed>(
    fileType: 'csv' | 'json',
    maxMegabytes: number,
    parse: (text: string) => Parsed,
  ): Promise<FileResult<Parsed>> => {
    const maxByteCount = maxMegabytes * BYTES_PER_MEGABYTE;
    const sizeRefusal = {
      status: 'refused',
      message: t('common.fileTooLarge', { maxMegabytes }),
    } as const;
    try {
      const file = await filePicker.pickFile(fileType);
      if (file === null) {
        return { status: 'cancelled' };
      }
      if (file.byteCount !== null && file.byteCount > maxByteCount) {
        return sizeRefusal;
      }
      return await runWithProgress(t('common.readingFile'), async onProgress => {
        const text = await file.readText();
        onProgress(0.5);
        return text.length > maxByteCount
          ? sizeRefusal
          : { status: 'read', name: file.name, parsed: parse(text) };
      });
    } catch (error) {
      logError(error);
      return { status: 'refused', message: t('common.fileUnreadable') };
    }
  };
}
