import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Db } from '../../db/db';
import { useServices } from '../../services/ServicesContext';
import { recordDatabaseError } from '../../store/databaseHealthStore';
import { showToast } from '../../store/toastStore';
import { refreshQueries } from './queryCache';
import type { ChangeScope } from './queryCache';
import { useConnection } from './useConnection';

type Change<Result> = {
  write(db: Db): Promise<Result>;
  scope: ChangeScope | ((result: Result) => ChangeScope);
  /** Runs after the commit and before the screens receive the new data. */
  onCommit?(result: Result): void;
  /** For a write that Undo started: the failure toast offers Undo again, and calls this. */
  retryUndo?(): void;
};

/**
 * The one path for database writes. The returned function resolves with `{ result }` once the
 * cache is refreshed, or with null after it has told the user that the write failed.
 */
export function useSaveChange() {
  const { t } = useTranslation();
  const { logError } = useServices();
  const queryClient = useQueryClient();
  const getDb = useConnection();

  return useCallback(
    async <Result>({ write, scope, onCommit, retryUndo }: Change<Result>) => {
      let db: Db;
      let result: Result;
      try {
        db = await getDb();
        result = await write(db);
      } catch (error) {
        logError(error);
        recordDatabaseError(error);
        showToast({ message: t('common.saveFailed'), isError: true, onUndo: retryUndo });
        return null;
      }
      onCommit?.(result);
      await refreshQueries(queryClient, db, typeof scope === 'function' ? scope(result) : scope);
      return { result };
    },
    [getDb, logError, queryClient, t],
  );
}
