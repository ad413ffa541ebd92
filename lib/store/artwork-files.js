import {TABLES, restore} from '../rules/records';
import {pixelsFromText, pixelsToText} from './pixel-text';

export const FOLDERS = ['art', 'thumbs', 'staged'];

const pixelPath = (id) => `art/${id}.rgba`;
const copyPath = (id) => `art/${id}.json`;
const stagedPath = ({id, revision}, type) => `staged/${id}.${revision}.${type}`;
export const thumbnailPath = (id) => `thumbs/${id}.png`;

// How a PNG's last chunk reads in base64, at each of the three alignments.
const PNG_END = /(SUVORK5CYII=|RU5ErkJggg==|TkSuQmCC)$/;

/**
 * An artwork's files. No write is atomic on iOS, so a revision is staged
 * whole under its own name and then moved into place. docs/storage.md has the
 * order, and why each interruption is safe.
 */
export const createArtworkFiles = (files, png) => {
  const readRecord = async (path) =>
    restore(TABLES.art.schema, await files.read(path, 'utf8'));

  const listStaged = async () => {
    const names = await files.list('staged');
    const stems = new Set(names.map((name) => name.replace(/\.\w+$/, '')));
    return [...stems].map((stem) => {
      const [id, revision] = stem.split('.');
      return {id, revision: Number(revision)};
    });
  };

  // The record goes first: a whole staged record vouches for its pixels.
  const discard = async (staged) => {
    await files.remove(stagedPath(staged, 'json'));
    await files.remove(stagedPath(staged, 'rgba'));
  };

  return {
    listStaged,
    discard,
    readCopy: (id) => readRecord(copyPath(id)),
    readStagedCopy: (staged) => readRecord(stagedPath(staged, 'json')),

    listIds: async () =>
      (await files.list('art'))
        .filter((name) => name.endsWith('.rgba'))
        .map((name) => name.slice(0, -'.rgba'.length)),

    stage: async (record, bitmap) => {
      await files.write(
        stagedPath(record, 'rgba'),
        pixelsToText(bitmap),
        'base64',
      );
      await files.write(
        stagedPath(record, 'json'),
        JSON.stringify(record),
        'utf8',
      );
    },

    /** Moves a committed revision into place. Safe to repeat. */
    install: async (record) => {
      const move = async (type, path) => {
        const staged = stagedPath(record, type);
        if (await files.exists(staged)) await files.move(staged, path);
      };
      await files.remove(thumbnailPath(record.id));
      await move('rgba', pixelPath(record.id));
      await move('json', copyPath(record.id));
    },

    /** The record's own revision, wherever it now is, or null if damaged. */
    readPixels: async (record) =>
      pixelsFromText(
        (await files.read(stagedPath(record, 'rgba'), 'base64')) ??
          (await files.read(pixelPath(record.id), 'base64')),
        record,
      ),

    writeThumbnail: (id, bitmap) =>
      files.write(thumbnailPath(id), png.encode(bitmap), 'base64'),

    // Skia decodes a torn PNG in part, with no error, so look for its end.
    readThumbnail: async (id) => {
      const text = await files.read(thumbnailPath(id), 'base64');
      return text && PNG_END.test(text.slice(-12)) ? png.decode(text) : null;
    },

    erase: async (id) => {
      for (const staged of await listStaged()) {
        if (staged.id === id) await discard(staged);
      }
      for (const path of [pixelPath, copyPath, thumbnailPath]) {
        await files.remove(path(id));
      }
    },
  };
};
