import type { Services } from '../services';
import { setSystemAppearance } from './appearance';
import { clock } from './clock';
import { createDatabaseService } from './database';
import { datePicker } from './datePicker';
import { clearExports, writeExport } from './exportCache';
import { filePicker } from './filePicker';
import { haptics } from './haptics';
import { createId } from './ids';
import { getDeviceLocale } from './locale';
import { openShareSheet } from './shareSheet';
import { viewCapture } from './viewCapture';

// Metro evaluates a named import at its first use, and a default import with the importing module.
export const nativeServices: Services = {
  database: createDatabaseService(),
  clock,
  createId,
  locale: getDeviceLocale(),
  haptics,
  files: {
    writeExport,
    clearExports,
    // The wrapper keeps react-native-share, a default import, from loading at launch.
    openShareSheet: (uri, mimeType) => openShareSheet(uri, mimeType),
  },
  filePicker,
  viewCapture,
  datePicker,
  setSystemAppearance,
  logError: error => console.error(error),
};
