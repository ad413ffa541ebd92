import {disk} from '../../lib/platform/disk';
import {BUILT_IN_SCENES} from '../../lib/rules/scenes';
import {usagesOf} from '../../lib/rules/usages';
import {noise} from '../support/bitmaps';
import {
  DOCUMENTS,
  device,
  killProcess,
  resetDevice,
} from '../support/stand-ins/device';
import {idOf, openStore, readGallery} from '../support/stores';

const [CAT, DOG, NEW] = [1, 2, 3].map(idOf);
const [, POND] = BUILT_IN_SCENES;

const CHANGES = {
  create: (store) => store.createArtwork(NEW, 'Owl', noise(8, 8, 3)),
  save: (store) => store.saveBitmap(CAT, noise(16, 8, 4)),
  // The same number of bytes, so only the record can tell the two apart.
  resize: (store) => store.saveBitmap(CAT, noise(8, 16, 5)),
  grow: (store) => store.saveBitmap(CAT, noise(20, 20, 6)),
  rename: (store) => store.renameArtwork(CAT, 'Lynx'),
  duplicate: (store) => store.duplicateArtwork(CAT, NEW, 'Cat copy'),
  delete: (store) => store.deleteArtwork(CAT),
};

const install = async () => {
  resetDevice();
  const store = await openStore(disk);
  await store.createArtwork(CAT, 'Cat', noise(16, 8, 1));
  await store.createArtwork(DOG, 'Dog', noise(8, 8, 2));
  await store.put('skin', {slotKey: 'tool.fill', artworkId: CAT});
  await store.put('scene', {...POND, backgroundArtworkId: CAT});
  await store.put('role', {
    sceneId: POND.id,
    roleKey: 'koi',
    artworkId: CAT,
    count: 3,
    speed: 1,
  });
  await store.put('feature', {date: '2020-02-29', artworkId: CAT});
  await store.setDiaryEntry('2020-02-29', CAT);
  return store;
};

const relaunch = () => {
  killProcess();
  return openStore(disk);
};

const stateOf = async (store) => ({
  gallery: await readGallery(store),
  uses: usagesOf(CAT, store.all).length,
});

/** Runs some work until its nth write, which never ends. Tells if it got there. */
const killAt = (point, torn, work) =>
  new Promise((resolve) => {
    let writes = 0;
    device.onWrite = (tear) => {
      if (writes++ < point) return null;
      if (torn) tear();
      resolve(true);
      return new Promise(() => {});
    };
    work().then(() => resolve(false));
  });

const outcomesOf = async (change) => {
  const store = await install();
  const before = await stateOf(store);
  let writes = 0;
  device.onWrite = () => writes++;
  await change(store);
  const count = writes;
  return {before, after: await stateOf(store), writes: count};
};

const stagedFiles = () =>
  [...device.files.keys()].filter((path) =>
    path.startsWith(`${DOCUMENTS}/staged/`),
  );

let kills = 0;
afterAll(() => process.stdout.write(`Killed the process at ${kills} points\n`));

describe.each(Object.entries(CHANGES))('%s', (name, change) => {
  test('killed at any write, and again at any write of the recovery, is old or new', async () => {
    const {before, after, writes} = await outcomesOf(change);
    expect(after).not.toEqual(before);
    for (let point = 0; point < 2 * writes; point++) {
      let recoveryKilled = true;
      for (let second = 0; recoveryKilled; second++) {
        const store = await install();
        expect(await killAt(point >> 1, point % 2, () => change(store))).toBe(
          true,
        );
        killProcess();
        recoveryKilled = await killAt(second, true, () => openStore(disk));
        expect([before, after]).toContainEqual(await stateOf(await relaunch()));
        expect(stagedFiles()).toEqual([]);
        kills += 1;
      }
    }
  });

  test('killed at any write, with the records then lost, comes back old or new', async () => {
    const {before, after, writes} = await outcomesOf(change);
    for (let point = 0; point < 2 * writes; point++) {
      const store = await install();
      await killAt(point >> 1, point % 2, () => change(store));
      device.manifest.clear();
      expect([before.gallery, after.gallery]).toContainEqual(
        await readGallery(await relaunch()),
      );
      kills += 1;
    }
  });

  test.each(['once', 'from then on'])(
    'with each write failing %s, rejects, loses nothing, and retries',
    async (how) => {
      const {before, after, writes} = await outcomesOf(change);
      for (let point = 0; point < 2 * writes; point++) {
        let store = await install();
        let count = 0;
        device.onWrite = (tear) => {
          const distance = count++ - (point >> 1);
          if (distance < 0 || (distance > 0 && how === 'once')) return;
          tear();
          throw new Error('Disk full');
        };
        await expect(change(store)).rejects.toThrow();
        expect(store.events.map((event) => event.name)).toEqual([
          'save-failed',
        ]);
        expect([before.gallery, after.gallery]).toContainEqual(
          await readGallery(store),
        );

        device.onWrite = () => {};
        if (point % 2) {
          // Any later write persists whatever the failed one left in memory.
          await store.updateSettings({gridVisible: false});
          store = await relaunch();
          expect([before, after]).toContainEqual(await stateOf(store));
        }
        await change(store);
        expect(await stateOf(await relaunch())).toEqual(after);
      }
    },
  );
});
