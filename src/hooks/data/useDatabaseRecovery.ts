import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/ServicesContext';
import { resetDatabaseHealth } from '../../store/databaseHealthStore';
import { showDialog } from '../../store/dialogStore';
import { QUERY_KEYS } from './queryCache';
import { useSingleFlight } from '../shared/useSingleFlight';
import { showErrorToast } from '../../store/toastStore';

export function useDatabaseRecovery() {
  const { t } = useTranslation();
  const { database, logError } = useServices();
  const queryClient = useQueryClient();

  async function reopenDatabase() {
    queryClient.removeQueries({ queryKey: QUERY_KEYS.connection });
    resetDatabaseHealth();
    await queryClient.resetQueries();
  }

  /** Moves the damaged file aside. Resolves with false after reporting a failure. */
  async function quarantineDatabase(): Promise<boolean> {
    try {
      await database.quarantine();
      queryClient.removeQueries({ queryKey: QUERY_KEYS.connection });
      return true;
    } catch (error) {
      logError(error);
      showErrorToast(t('common.saveFailed'));
      return false;
    }
  }

  const startEmpty = useSingleFlight(async () => {
    const choice = await showDialog({
      title: t('recovery.startEmptyTitle'),
      message: t('recovery.startEmptyMessage'),
      choices: [{ value: 'startEmpty', label: t('recovery.startEmptyConfirm') }],
    });
    if (choice && (await quarantineDatabase())) {
      await reopenDatabase();
    }
  });

  return { reopenDatabase, quarantineDatabase, startEmpty };
}
