import {DamagedArtworkError} from '../../lib/store/artworks';
import {createReporter} from '../../lib/store/diagnostics';
import {digest, noise} from '../support/bitmaps';
import {createMemoryDisk} from '../support/memory-disk';
import {idOf, openStore, readGallery, storedData} from '../support/stores';

const [CAT, DOG] = [1, 2].map(idOf);
const ART = {Cat: noise(16, 8, 1), Dog: noise(8, 8, 2)};

let data;
let whole;
beforeEach(async () => {
  data = await storedData(ART);
  whole = await readGallery(await openStore(createMemoryDisk(data)));
});

const launch = async () => {
  const disk = createMemoryDisk(data);
  return {disk, store: await openStore(disk)};
};

test('launch reads no pixel file and no thumbnail', async () => {
  expect((await launch()).disk.reads).toEqual(['format.json']);
});

test('the newest edit comes first, and a rename is no edit', async () => {
  jest.useFakeTimers({now: Date.now() + 1000});
  const {store} = await launch();
  await store.saveBitmap(CAT, ART.Dog);
  jest.advanceTimersByTime(1000);
  await store.renameArtwork(DOG, 'Pup');
  expect(store.artworks().map(({name}) => name)).toEqual(['Cat', 'Pup']);
  jest.useRealTimers();
});

describe('a slow old save', () => {
  const slowly = (disk) => {
    let writes = 0;
    disk.onWrite = () =>
      new Promise((resolve) => {
        setTimeout(resolve, writes++ < 3 ? 20 : 0);
      });
  };

  test('never lands on a newer one', async () => {
    const {disk, store} = await launch();
    slowly(disk);
    await Promise.all([
      store.saveBitmap(CAT, noise(8, 8, 7)),
      store.saveBitmap(CAT, noise(9, 9, 8)),
    ]);
    expect(digest(await (await openStore(disk)).loadBitmap(CAT))).toBe(
      digest(noise(9, 9, 8)),
    );
  });

  test('never revives a deleted artwork', async () => {
    const {disk, store} = await launch();
    slowly(disk);
    await Promise.all([
      store.saveBitmap(CAT, ART.Dog),
      store.deleteArtwork(CAT),
      store.saveBitmap(CAT, ART.Cat),
    ]);
    expect(JSON.stringify(disk.dump())).not.toContain(CAT);
  });
});

describe('damage', () => {
  test('with the records emptied, the drawings come back by name and size', async () => {
    data.records = {};
    expect(await readGallery((await launch()).store)).toEqual(whole);
  });

  test.each(['{"id":', 'null', '{"width":9999}'])(
    'the record %s is rebuilt from its copy',
    async (text) => {
      data.records[`art:${CAT}`] = text;
      const {store} = await launch();
      expect(await readGallery(store)).toEqual(whole);
      expect(store.events).toEqual([
        {name: 'damaged-records', payload: {keys: [`art:${CAT}`]}},
      ]);
    },
  );

  const DAMAGE = {
    'a short pixel file': ({files}) =>
      Object.assign(files, {[`art/${CAT}.rgba`]: 'AAAA'}),
    'an empty pixel file': ({files}) =>
      Object.assign(files, {[`art/${CAT}.rgba`]: ''}),
    'a missing pixel file': ({files}) => delete files[`art/${CAT}.rgba`],
    'pixels that nothing describes': ({files, records}) => {
      delete files[`art/${CAT}.json`];
      records[`art:${CAT}`] = '{';
    },
  };

  test.each(Object.keys(DAMAGE))(
    '%s says so, is kept as it is, and spares the rest',
    async (kind) => {
      DAMAGE[kind](data);
      const {disk, store} = await launch();
      await expect(store.loadBitmap(CAT)).rejects.toThrow(DamagedArtworkError);
      await expect(store.renameArtwork(CAT, 'Lynx')).rejects.toThrow(
        DamagedArtworkError,
      );
      expect(store.artwork(CAT).damaged).toBe(true);
      expect(digest(await store.loadBitmap(DOG))).toBe(digest(ART.Dog));
      expect(disk.dump()).toEqual(data);
    },
  );

  test('one bad setting falls back alone', async () => {
    data.records.settings = '{"gridVisible":false,"lastExportScale":3}';
    expect((await launch()).store.settings()).toMatchObject({
      gridVisible: false,
      lastExportScale: 8,
    });
  });

  test('the gallery opens on a disk that takes no writes', async () => {
    const disk = createMemoryDisk({files: data.files});
    disk.onWrite = () => Promise.reject(new Error('Disk full'));
    expect(await readGallery(await openStore(disk))).toEqual(whole);
  });
});

test.each([
  ['records', 'format'],
  ['files', 'format.json'],
])('newer data, by its %s, is left untouched', async (place, key) => {
  data.records = {};
  data[place][key] = '{"version":2}';
  const {disk, store} = await launch();
  expect(store.status()).toBe('newer');
  expect(disk.dump()).toEqual(data);
});

test('a future day cannot be filled', async () => {
  const {store} = await launch();
  await expect(store.setDiaryEntry('2999-01-01', CAT)).rejects.toThrow(
    'future',
  );
});

test('diagnostics keep the last 500 events, and drop one that cannot be written', async () => {
  const disk = createMemoryDisk();
  const reportEvent = createReporter(disk.records);
  await Promise.all(
    Array.from({length: 502}, (_, index) => reportEvent('tick', {index})),
  );
  disk.onWrite = () => Promise.reject(new Error('Disk full'));
  await reportEvent('dropped', {});
  const events = JSON.parse(disk.dump().records.diagnostics);
  expect([events.length, events[0].payload, events[499].payload]).toEqual([
    500,
    {index: 2},
    {index: 501},
  ]);
});
