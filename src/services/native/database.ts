import {
  DocumentDirectoryPath,
  exists,
  moveFile,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { NitroSQLite } from 'react-native-nitro-sqlite';
import type { NitroSQLiteConnection } from 'react-native-nitro-sqlite';
import type { DatabaseService } from '../services';
import { createId } from './ids';
import { createNitroDb } from './nitroDb';

const DATABASE_NAME = 'wearworth.db';
const QUARANTINE_PREFIX = 'damaged-';

function openConnection(): NitroSQLiteConnection {
  try {
    return NitroSQLite.open({ name: DATABASE_NAME });
  } catch (error) {
    if (!String(error).includes('already open')) {
      throw error;
    }
    // The native handle outlives a JavaScript reload.
    NitroSQLite.native.close(DATABASE_NAME);
    return NitroSQLite.open({ name: DATABASE_NAME });
  }
}

async function closeConnection(connection: NitroSQLiteConnection): Promise<void> {
  // `close` throws while operations are queued. This statement settles after all of them.
  await connection.executeAsync('SELECT 1').catch(() => undefined);
  connection.close();
}

async function renameDatabaseFiles(newName: string): Promise<void> {
  // The journal moves first, because SQLite deletes a journal that it finds beside a new database.
  for (const suffix of ['-journal', '']) {
    const path = `${DocumentDirectoryPath}/${DATABASE_NAME}${suffix}`;
    if (await exists(path)) {
      await moveFile(path, `${DocumentDirectoryPath}/${newName}${suffix}`);
    }
  }
}

export function createDatabaseService(): DatabaseService {
  let connection: NitroSQLiteConnection | null = null;
  return {
    async open() {
      connection ??= openConnection();
      return createNitroDb(connection, DATABASE_NAME);
    },
    async quarantine() {
      if (connection) {
        await closeConnection(connection);
        connection = null;
      }
      await renameDatabaseFiles(`${QUARANTINE_PREFIX}${createId()}.db`);
    },
    async deleteQuarantinedFiles() {
      const fileNames = await readdir(DocumentDirectoryPath);
      for (const fileName of fileNames.filter(name => name.startsWith(QUARANTINE_PREFIX))) {
        await unlink(`${DocumentDirectoryPath}/${fileName}`);
      }
    },
  };
}
