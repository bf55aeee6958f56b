import { CachesDirectoryPath, mkdir, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import type { ExportFile } from '../services';
import { createId } from './ids';

/** On Android, react-native-share can serve files only from the internal cache directory. */
function getExportRoot(): string {
  return `${CachesDirectoryPath}/exports`;
}

export async function writeExport({ name, content, encoding }: ExportFile): Promise<string> {
  // A receiving app may still be reading an earlier export of the same name.
  const directory = `${getExportRoot()}/${createId()}`;
  const path = `${directory}/${name}`;
  await mkdir(directory);
  await writeFile(path, content, encoding);
  return `file://${path}`;
}

export async function clearExports(): Promise<void> {
  // `unlink` rejects when the directory does not exist.
  await unlink(getExportRoot()).catch(() => undefined);
}
