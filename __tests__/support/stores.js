import {createStore} from '../../lib/store/store';
import {digest, png} from './bitmaps';
import {createMemoryDisk} from './memory-disk';

export const idOf = (number) =>
  `00000000-0000-4000-9000-${String(number).padStart(12, '0')}`;

/** Launches a store. Its `events` are what it has reported. */
export const openStore = async (disk = createMemoryDisk()) => {
  const events = [];
  const reportEvent = async (name, payload) => {
    events.push({name, payload});
  };
  const store = createStore({disk, png, reportEvent});
  await store.open();
  return Object.assign(store, {events});
};

/**
 * The stored form of some artworks, given as {name: bitmap}, with ids from
 * `idOf(1)` up. `more(store)` can add other records.
 */
export const storedData = async (artworks, more = () => {}) => {
  const disk = createMemoryDisk();
  const store = await openStore(disk);
  for (const [index, [name, bitmap]] of Object.entries(artworks).entries()) {
    await store.createArtwork(idOf(index + 1), name, bitmap);
  }
  await more(store);
  return disk.dump();
};

/** Every artwork's name, size and pixels, and whether its thumbnail agrees. */
export const readGallery = async (store) => {
  const gallery = {};
  for (const {id, name} of store.artworks()) {
    const pixels = digest(await store.loadBitmap(id));
    const thumbnail = digest(await store.loadThumbnail(id));
    gallery[id] =
      `${name} ${pixels}${thumbnail === pixels ? '' : ', with a wrong thumbnail'}`;
  }
  return gallery;
};
