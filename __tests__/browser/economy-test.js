import {createBitmap} from '../../lib/pixels/bitmap';
import {RED} from '../support/bitmaps';
import {expectShows, pause, withBrowser} from '../support/browser';
import {openInEditor, spread} from '../support/browser-canvas';
import {addProbes, countsDuring, readCounts} from '../support/probes';
import {idOf, storedData} from '../support/stores';

// These count work, and time nothing. `npm run bench` has the timings.

const launch = withBrowser();

const PROBED = {density: 1, prepare: addProbes};
const AT_REST = {renders: 0, images: 0, frames: 0, timers: 0};

const atRest = async (app) => {
  // Long enough for an autosave to start and finish.
  await pause(3000);
  return countsDuring(app.page, () => pause(1000));
};

test('a stroke and a pinch render no React, make an image a frame at most, and then all rests', async () => {
  const app = await openInEditor(launch, createBitmap(128, 128), PROBED);
  await app.press('Color');
  await atRest(app);
  const stroke = await countsDuring(app.page, async () => {
    await Promise.all([
      app.hands.land([{x: 300, y: 200}]),
      app.hands.slide([{x: 320, y: 200}]),
    ]);
    for (let step = 0; step < 40; step++)
      await app.hands.slide([{x: 330 + 10 * step, y: 200 + 7 * step}]);
  });
  expect(stroke).toMatchObject({renders: 0, mostImagesInAFrame: 1});
  expect(stroke.liveImages).toBeLessThan(10);
  await app.hands.lift();
  expect(await atRest(app)).toMatchObject(AT_REST);

  await app.hands.land(spread({x: 500, y: 400}, 100));
  await app.frames();
  const pinch = await countsDuring(app.page, async () => {
    for (let step = 0; step < 20; step++)
      await app.hands.slide(spread({x: 500, y: 400}, 110 + 9 * step));
  });
  expect(pinch).toMatchObject({renders: 0, images: 0});
});

test('a scene renders no React and makes no image, and stops when closed', async () => {
  const app = await launch(PROBED);
  await app.press('Worlds', 'Space');
  const playing = await atRest(app);
  expect(playing).toMatchObject({renders: 0, images: 0});
  expect(playing.frames).toBeGreaterThan(0);
  await app.press('Close');
  expect(await atRest(app)).toMatchObject(AT_REST);
});

test('launch reads no pixel file, and a diary month only its own thumbnails', async () => {
  const artworks = Object.fromEntries(
    Array.from({length: 120}, (_, index) => [
      `Day ${index}`,
      createBitmap(8, 8, RED),
    ]),
  );
  const stored = await storedData(artworks, async (store) => {
    await store.setDiaryEntry('2024-02-01', idOf(1));
    await store.setDiaryEntry('2024-02-29', idOf(2));
    await store.setDiaryEntry('2024-01-31', idOf(3));
  });
  // The oldest, so that the gallery has not shown them already.
  [1, 2, 3]
    .map((number) => `art:${idOf(number)}`)
    .forEach((key) => {
      stored.records[key] = JSON.stringify({
        ...JSON.parse(stored.records[key]),
        updatedAt: '2020-01-01T00:00:00.000Z',
      });
    });
  const app = await launch({
    ...PROBED,
    stored,
    prepare: (page) =>
      addProbes(page).then(() =>
        page.clock.setFixedTime('2024-02-29T12:00:00'),
      ),
  });
  await expectShows(app, null, RED);
  await pause(1000);
  expect(
    (await readCounts(app.page)).reads.filter((path) => path.endsWith('.rgba')),
  ).toEqual([]);
  const {reads} = await countsDuring(app.page, async () => {
    await app.press('Diary');
    await expectShows(app, 'February 29, 2024', RED);
  });
  expect(reads).toEqual([1, 2].map((number) => `thumbs/${idOf(number)}.png`));
});
