import {usagesOf} from '../rules/usages';
import {thumbnailPath} from './artwork-files';

export class DamagedArtworkError extends Error {}

/**
 * The steps that change an artwork's record and files together. The caller
 * runs them one at a time. `whenQuiet` holds back work that would delay ink.
 */
export const createArtworks = ({tables, files, whenQuiet}) => {
  // A failed commit may still reach the disk, so its number is never reused.
  const lastRevisions = new Map();
  // Artworks whose thumbnail may be older than their record.
  const uninstalled = new Set();

  const find = (id) => {
    const record = tables.get('art', id);
    return record?.deleted ? undefined : record;
  };

  const install = async (record) => {
    uninstalled.add(record.id);
    await files.install(record);
    uninstalled.delete(record.id);
  };

  const write = async (fields, bitmap) => {
    const {id} = fields;
    const {width, height} = bitmap;
    const revision =
      Math.max(lastRevisions.get(id) ?? 0, fields.revision ?? 0) + 1;
    lastRevisions.set(id, revision);
    const record = {
      ...fields,
      width,
      height,
      thumbnailPath: thumbnailPath(id),
      deleted: false,
      damaged: undefined,
      revision,
    };
    try {
      await files.stage(record, bitmap);
    } catch (error) {
      await files.discard(record).catch(() => {});
      throw error;
    }
    await tables.put('art', record);
    await install(record);
    await whenQuiet();
    await files.writeThumbnail(id, bitmap);
  };

  const read = async (id) => {
    const record = find(id);
    const bitmap =
      record && !record.damaged && (await files.readPixels(record));
    if (bitmap) return bitmap;
    if (record && !record.damaged) {
      tables.remember('art', id, {...record, damaged: true});
    }
    throw new DamagedArtworkError(`The pixels of ${id} cannot be read`);
  };

  /** Needs no turn in the queue: a file caught mid-change reads as absent. */
  const cachedThumbnail = (id) =>
    uninstalled.has(id) ? null : files.readThumbnail(id).catch(() => null);

  const rebuildThumbnail = async (id) => {
    const bitmap = await read(id);
    // Only a cache: the picture is shown even if it cannot be kept.
    await files.writeThumbnail(id, bitmap).catch(() => {});
    return bitmap;
  };

  const finishDelete = async (record) => {
    for (const usage of usagesOf(record.id, tables.all)) {
      if (usage.cleared) await tables.put(usage.table, usage.cleared);
      else await tables.remove(usage.table, usage.record);
    }
    await files.erase(record.id);
    await tables.remove('art', record);
  };

  const remove = async (id) => {
    const record = tables.get('art', id);
    if (!record) return;
    await tables.put('art', {...record, deleted: true});
    await finishDelete(record);
  };

  return {
    find,
    write,
    read,
    cachedThumbnail,
    rebuildThumbnail,
    install,
    remove,
    finishDelete,
  };
};
