import initSqlJs from 'sql.js';
import { filesByPath } from './nativeModules';

let sqlJs;
const enginesByName = new Map();

/** Stands in for nitro-sqlite's C++ object. A database is written to its file on `close`. */
export const nativeSqlite = {
  open(name) {
    if (enginesByName.has(name)) {
      throw new Error(`Database ${name} is already open.`);
    }
    enginesByName.set(name, new sqlJs.Database(filesByPath.get(`/documents/${name}`)?.slice()));
  },
  close(name) {
    const engine = enginesByName.get(name);
    enginesByName.delete(name);
    try {
      filesByPath.set(`/documents/${name}`, engine.export());
    } catch {
      // sql.js cannot export a damaged database, so its file keeps the original bytes.
    }
  },
  execute(name, sql, parameters) {
    const [{ columns, values } = { values: [] }] = enginesByName.get(name).exec(sql, parameters);
    const toRow = row => Object.fromEntries(columns.map((column, index) => [column, row[index]]));
    return { results: values.map(toRow) };
  },
  executeAsync: async (name, sql, parameters) => nativeSqlite.execute(name, sql, parameters),
};

export const hybridObjects = { NitroSQLite: nativeSqlite, NitroSQLiteOnLoad: { init() {} } };

beforeAll(async () => {
  sqlJs = await initSqlJs();
});

beforeEach(() => enginesByName.clear());
