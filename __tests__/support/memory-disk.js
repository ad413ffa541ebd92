/**
 * The store's disk, in memory. `onWrite(tear)` runs before each write, and may
 * throw to fail it. `tear` first leaves half of a file behind.
 */
export const createMemoryDisk = (saved = {}) => {
  const records = new Map(Object.entries(saved.records ?? {}));
  const files = new Map(Object.entries(saved.files ?? {}));
  let stash = null;

  const disk = {
    reads: [],
    onWrite: () => {},
    dump: () => ({
      records: Object.fromEntries(records),
      files: Object.fromEntries(files),
    }),
    claim: async () => {},
    stash: {
      read: () => stash,
      write: (text) => {
        stash = text;
      },
      clear: () => {
        stash = null;
      },
    },
  };

  const write = async (change, tear = () => {}) => {
    await disk.onWrite(tear);
    change();
  };

  disk.records = {
    readAll: async () => new Map(records),
    read: async (key) => records.get(key) ?? null,
    write: (key, text) => write(() => records.set(key, text)),
    remove: (key) => write(() => records.delete(key)),
  };
  disk.files = {
    exists: async (path) => files.has(path),
    makeFolder: async () => {},
    list: async (folder) =>
      [...files.keys()]
        .filter((path) => path.startsWith(`${folder}/`))
        .map((path) => path.slice(folder.length + 1)),
    read: async (path) => {
      disk.reads.push(path);
      return files.get(path) ?? null;
    },
    write: (path, text) =>
      write(
        () => files.set(path, text),
        () => files.set(path, text.slice(0, (text.length >> 3) << 2)),
      ),
    remove: (path) => write(() => files.delete(path)),
    move: (from, to) =>
      write(() => {
        files.set(to, files.get(from));
        files.delete(from);
      }),
  };
  return disk;
};
