export type SqlValue = string | number | null;

export type SqlExecutor = {
  /** Runs exactly one statement and returns its rows. */
  execute<Row = never>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
};

/** A connection that runs statements and transactions one at a time, in call order. */
export type Db = SqlExecutor & {
  /**
   * Commits when `work` resolves; otherwise rolls back and rejects with the original error.
   * `work` must use only `transaction`: awaiting the connection inside it deadlocks.
   */
  transaction<Result>(work: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
};

/** The source of ids and timestamps for new rows. `Services` satisfies it. */
export type WriteContext = { createId(): string; clock: { getTimestamp(): string } };

/** Receives the completed fraction of a long operation, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;
