import {MIN_SIDE} from '../rules/limits';
import {restore, stashSchema} from '../rules/records';
import {thumbnailPath} from './artwork-files';
import {pixelsFromText} from './pixel-text';

/** Stands for pixels that nothing describes, so that they are seen and kept. */
const unknownArtwork = (id) => ({
  id,
  name: 'Unknown drawing',
  width: MIN_SIDE,
  height: MIN_SIDE,
  createdAt: new Date(0).toISOString(),
  updatedAt: new Date(0).toISOString(),
  thumbnailPath: thumbnailPath(id),
  deleted: false,
  revision: 0,
  damaged: true,
});

/**
 * At launch, finishes whatever was interrupted and rebuilds lost records from
 * the files. A repair that fails is reported and left for the next launch, so
 * a full disk never keeps people from their drawings.
 */
export const recover = async ({
  tables,
  files,
  artworks,
  stash,
  reportEvent,
}) => {
  const repair = (work) =>
    work.catch((error) =>
      reportEvent('repair-failed', {message: error.message}),
    );

  const adopt = (record) => {
    tables.remember('art', record.id, record);
    return repair(tables.put('art', record));
  };

  const staged = (await files.listStaged()).sort(
    (a, b) => b.revision - a.revision,
  );
  const placed = new Set(await files.listIds());

  const unrecorded = [...placed, ...staged.map(({id}) => id)].filter(
    (id) => !tables.get('art', id),
  );
  for (const id of new Set(unrecorded)) {
    const copies = await Promise.all([
      files.readCopy(id),
      ...staged.filter((each) => each.id === id).map(files.readStagedCopy),
    ]);
    const [newest] = copies
      .filter((copy) => copy?.id === id)
      .sort((a, b) => b.revision - a.revision);
    if (newest) await adopt(newest);
    else if (placed.has(id)) tables.remember('art', id, unknownArtwork(id));
  }

  for (const each of staged) {
    const record = artworks.find(each.id);
    const committed = record?.revision === each.revision;
    if (!record?.damaged) {
      await repair(committed ? artworks.install(record) : files.discard(each));
    }
  }

  for (const record of tables.all('art').filter(({deleted}) => deleted)) {
    await repair(artworks.finishDelete(record));
  }

  const applyStash = async () => {
    const entries = restore(stashSchema, stash.read());
    if (!entries) return;
    for (const entry of entries) {
      const record = artworks.find(entry.id);
      const bitmap = pixelsFromText(entry.pixels, entry);
      if (record && bitmap && entry.at >= record.updatedAt) {
        await artworks.write({...record, updatedAt: entry.at}, bitmap);
      }
    }
    stash.clear();
  };
  await repair(applyStash());
};
