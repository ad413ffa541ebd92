import {TABLES, restore} from '../rules/records';

/** The keyed records, mirrored in memory. Memory changes once a write holds. */
export const createTables = (records) => {
  const rows = Object.fromEntries(
    Object.keys(TABLES).map((table) => [table, new Map()]),
  );
  const lists = {};

  const remember = (table, id, record) => {
    if (record) rows[table].set(id, record);
    else rows[table].delete(id);
    lists[table] = null;
  };

  const persist = (key, record) =>
    record ? records.write(key, JSON.stringify(record)) : records.remove(key);

  const replace = async (table, id, record) => {
    const key = `${table}:${id}`;
    try {
      await persist(key, record);
    } catch (error) {
      // AsyncStorage keeps a failed write in memory and may persist it later.
      await persist(key, rows[table].get(id)).catch(() => {});
      throw error;
    }
    remember(table, id, record);
  };

  return {
    remember,
    get: (table, id) => rows[table].get(id),
    all: (table) => {
      lists[table] ??= [...rows[table].values()];
      return lists[table];
    },
    put: (table, record) => replace(table, TABLES[table].idOf(record), record),
    remove: (table, record) => replace(table, TABLES[table].idOf(record), null),

    /** Takes in stored text by key, and gives the keys of damaged records. */
    load: (stored) =>
      [...stored].flatMap(([key, text]) => {
        const [table] = key.split(':');
        if (!Object.hasOwn(TABLES, table)) return [];
        const record = restore(TABLES[table].schema, text);
        const id = record && TABLES[table].idOf(record);
        if (key !== `${table}:${id}`) return [key];
        remember(table, id, record);
        return [];
      }),
  };
};
