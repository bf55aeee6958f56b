import { readFile, unlink } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import type { DocumentPickerResponse } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { FilePicker, PickedFile } from '../services';

function getAcceptedTypes(fileType: 'csv' | 'json'): string[] {
  if (Platform.OS === 'ios') {
    const csvTypes = [types.csv, 'public.tab-separated-values-text', types.plainText].flat();
    return fileType === 'csv' ? csvTypes : [types.json];
  }
  // Android file providers label these files inconsistently, and disable any type not listed.
  const csvTypes = [types.csv, 'text/tab-separated-values', types.xls].flat();
  const genericTypes = [types.plainText, 'application/octet-stream'];
  return [...(fileType === 'csv' ? csvTypes : [types.json]), ...genericTypes];
}

async function readDocument({ uri, size }: DocumentPickerResponse): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    // Android reports the copy of an empty file as a failure.
    if (size === 0) {
      return '';
    }
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  const path = decodeURIComponent(copy.localUri);
  const copyDirectory = path.slice(0, path.lastIndexOf('/'));
  try {
    return await readFile(path, 'utf8');
  } finally {
    await unlink(copyDirectory).catch(() => undefined);
  }
}

function toPickedFile(document: DocumentPickerResponse, fallbackName: string): PickedFile {
  // On iOS `keepLocalCopy` moves the source, so the document can be read only once.
  let text: Promise<string> | undefined;
  return {
    name: document.name ?? fallbackName,
    byteCount: document.size,
    readText: () => (text ??= readDocument(document)),
  };
}

/** IN_PROGRESS rejects the second call of a double tap, while the first call's picker stays open. */
function isCancellation(error: unknown): boolean {
  return (
    isErrorWithCode(error) &&
    (error.code === errorCodes.OPERATION_CANCELED || error.code === errorCodes.IN_PROGRESS)
  );
}

export const filePicker: FilePicker = {
  async pickFile(fileType) {
    try {
      const [document] = await pick({ type: getAcceptedTypes(fileType) });
      return toPickedFile(document, `file.${fileType}`);
    } catch (error) {
      if (isCancellation(error)) {
        return null;
      }
      throw error;
    }
  },
};
