import {digest, noise} from '../support/bitmaps';
import {createMemoryDisk} from '../support/memory-disk';
import {idOf, openStore, storedData} from '../support/stores';

const ID = idOf(1);

let disk;
let store;
let saver;
let bitmap;
let outcomes;

const edit = (seed) => {
  bitmap = noise(8, 8, seed);
  saver.changed();
};
const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
const saves = () => store.artwork(ID).revision - 1;
const afterRelaunch = async () =>
  digest(await (await openStore(disk)).loadBitmap(ID));
const failWrites = (failing) => {
  disk.onWrite = () => failing && Promise.reject(new Error('Disk full'));
};

beforeEach(async () => {
  jest.useFakeTimers();
  disk = createMemoryDisk(await storedData({Cat: noise(8, 8, 0)}));
  store = await openStore(disk);
  outcomes = [];
  saver = store.track(ID, {
    snapshot: () => bitmap,
    onOutcome: ({failed}) => outcomes.push(failed),
  });
});
afterEach(() => jest.useRealTimers());

test('saves a second after the last change, and then keeps no timer', async () => {
  edit(1);
  await wait(900);
  edit(2);
  await wait(999);
  expect(saves()).toBe(0);
  await wait(1);
  expect([saves(), jest.getTimerCount()]).toEqual([1, 0]);
  expect(await afterRelaunch()).toBe(digest(bitmap));
});

test('never starts while a touch is down, but does between strokes every 10 s', async () => {
  for (let stroke = 0; stroke < 24; stroke++) {
    saver.hold(true);
    const before = saves();
    await wait(900);
    expect(saves()).toBe(before);
    edit(stroke);
    saver.hold(false);
    await wait(100);
  }
  expect(saves()).toBe(2);
});

test('a save that ends during a touch tells the screens only after it', async () => {
  const listener = jest.fn();
  store.subscribe(listener);
  edit(1);
  jest.advanceTimersByTime(1000);
  saver.hold(true);
  await wait(5000);
  expect([saves(), listener.mock.calls.length]).toEqual([1, 0]);
  saver.hold(false);
  await wait(0);
  expect(listener).toHaveBeenCalled();
});

test('a failure is told, and a retry saves the same canvas', async () => {
  failWrites(true);
  edit(1);
  await wait(1000);
  failWrites(false);
  await saver.flush();
  expect(outcomes).toEqual([true, false]);
  expect(await afterRelaunch()).toBe(digest(bitmap));
});

test('a drawing whose editor has gone is kept until it is saved', async () => {
  failWrites(true);
  edit(1);
  saver.close();
  expect(await store.secure()).toBe(false);
  failWrites(false);
  expect(digest(await store.loadBitmap(ID))).toBe(digest(bitmap));
});

test('the stash carries an edit past a process that stops at once', async () => {
  disk.onWrite = () => new Promise(() => {});
  edit(1);
  store.secure();
  await wait(0);
  failWrites(false);
  expect(await afterRelaunch()).toBe(digest(bitmap));
  expect(disk.stash.read()).toBeNull();
});

test('an old stash never replaces a later save', async () => {
  edit(1);
  const secured = store.secure();
  const old = disk.stash.read();
  await secured;
  edit(2);
  await wait(1000);
  disk.stash.write(old);
  expect(await afterRelaunch()).toBe(digest(bitmap));
});
