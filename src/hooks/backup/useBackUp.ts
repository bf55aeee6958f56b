import { useTranslation } from 'react-i18next';
import { readSnapshot } from '../../db/snapshotRepository';
import { serializeBackup } from '../../modules/backup/backupFile';
import { useServices } from '../../services/ServicesContext';
import { runWithProgress } from '../../store/progressStore';
import { useConnection } from '../data/useConnection';
import { useShareFile } from '../files/useShareFile';
import { useDefaultSettings, useUpdateSettings } from '../settings/useSettings';
import { useSingleFlight } from '../shared/useSingleFlight';

/** Returns the action that writes a backup file, shares it and records when it was made. */
export function useBackUp(): () => Promise<void> {
  const { t } = useTranslation();
  const { clock } = useServices();
  const getDb = useConnection();
  const shareFile = useShareFile();
  const defaultSettings = useDefaultSettings();
  const updateSettings = useUpdateSettings();

  async function createBackupFile(createdAt: string, onProgress: (fraction: number) => void) {
    const snapshot = await readSnapshot(await getDb(), defaultSettings);
    onProgress(0.6);
    const settings = { ...snapshot.settings, lastBackupAt: createdAt };
    return {
      name: `wearworth-backup-${clock.getToday()}.json`,
      mimeType: 'application/json',
      content: serializeBackup({ createdAt, ...snapshot, settings }),
      encoding: 'utf8' as const,
    };
  }

  return useSingleFlight(async () => {
    const createdAt = clock.getTimestamp();
    const isWritten = await runWithProgress(t('backup.backingUp'), onProgress =>
      shareFile(() => createBackupFile(createdAt, onProgress), t('backup.backUpFailed')),
    );
    if (isWritten) {
      await updateSettings({ lastBackupAt: createdAt });
    }
  });
}
