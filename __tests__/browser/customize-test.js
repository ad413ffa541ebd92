import {createBitmap} from '../../lib/pixels/bitmap';
import {cellColor} from '../../lib/pixels/sprite';
import {BUILT_IN_SCENES} from '../../lib/rules/scenes';
import {SLOT_NAMES} from '../../lib/rules/slots';
import {INK, paintedCells} from '../support/bitmaps';
import {expectShows, withBrowser} from '../support/browser';
import {readRecords} from '../support/browser-storage';
import {idOf, storedData} from '../support/stores';

const launch = withBrowser();

const LIME = cellColor('#00ff00');
const SKIN = {Lime: createBitmap(8, 8, LIME)};

test('a skinned tool shows the art through a restart, until the artwork is deleted', async () => {
  const app = await launch({
    density: 1,
    stored: await storedData({...SKIN, Blank: createBitmap(8, 8)}),
  });
  await app.press('Customize', 'Fill icon', 'Lime');
  await expectShows(app, 'Fill icon', LIME);
  await app.restart();
  await app.press('Blank', 'Fill');
  await expectShows(app, 'Fill', LIME);
  await app.press('Back');
  await app.menuOf('Lime');
  await app.press('Delete', 'Delete', 'Blank');
  await expectShows(app, 'Fill', LIME, false);
  await expectShows(app, 'Fill', INK);
});

test('each of the 15 slots is shown where it belongs', async () => {
  const slots = Object.keys(SLOT_NAMES);
  const colorOf = (slotKey) => LIME + 1 + slots.indexOf(slotKey);
  const stored = await storedData(
    Object.fromEntries(
      slots.map((slotKey) => [slotKey, createBitmap(8, 8, colorOf(slotKey))]),
    ),
    (store) =>
      Promise.all(
        slots.map((slotKey, index) =>
          store.put('skin', {slotKey, artworkId: idOf(index + 1)}),
        ),
      ),
  );
  const app = await launch({density: 1, stored});
  expect(slots).toHaveLength(15);
  for (const tab of ['Diary', 'Worlds', 'Customize', 'Gallery']) {
    await app.press(tab);
    await expectShows(app, tab, colorOf(`tab.${tab.toLowerCase()}`));
    if (tab !== 'Customize')
      await expectShows(app, null, colorOf(`bg.${tab.toLowerCase()}`));
    if (tab === 'Worlds') {
      await expectShows(app, null, colorOf('decor.banner'));
      await expectShows(app, null, colorOf('decor.empty'));
    }
  }
  await app.open('bg.diary');
  await app.hands.tap({x: 500, y: 400});
  await app.hands.tap({x: 700, y: 400});
  await app.press('Undo');
  for (const name of [
    'Pencil',
    'Eraser',
    'Fill',
    'Color picker',
    'Undo',
    'Redo',
  ]) {
    await expectShows(
      app,
      name,
      colorOf(`tool.${name.split(' ').at(-1).toLowerCase()}`),
    );
  }
});

test('a slot can be reset, and "Reset all" asks first', async () => {
  const app = await launch({density: 1, stored: await storedData(SKIN)});
  const skins = async () =>
    (await readRecords(app.page, 'skin')).map(({slotKey}) => slotKey);
  await app.press(
    'Customize',
    'Undo icon',
    'Lime',
    'Header banner',
    'Lime',
    'Diary tab icon',
    'Lime',
  );
  await app.press('Undo icon', 'Reset to default', 'Reset all', 'Cancel');
  expect(await skins()).toEqual(['decor.banner', 'tab.diary']);
  await app.press('Reset all', 'Reset');
  await expectShows(app, null, LIME, false);
  expect(await skins()).toEqual([]);
});

test('"Use as…" assigns with one tap, and the undo history is there on return', async () => {
  const app = await launch({
    density: 1,
    stored: await storedData({Blank: createBitmap(8, 8)}),
  });
  await app.open('Blank');
  await app.hands.tap({x: 600, y: 420});
  await app.press('Menu', 'Use as…', 'Eraser icon');
  await expectShows(app, 'Eraser icon', INK);
  await app.press('Back');
  await expectShows(app, 'Eraser', INK);
  await app.press('Undo');
  await expectShows(app, 'Eraser', INK, false);
  await app.hands.tap({x: 500, y: 420});
  expect(paintedCells(await app.leave('Blank'))).toEqual(['2,4']);
});

test('deleting an artwork lists every use, and clears them', async () => {
  const [sea, pond] = BUILT_IN_SCENES;
  const artworkId = idOf(1);
  const stored = await storedData(SKIN, async (store) => {
    await store.put('skin', {slotKey: 'tab.diary', artworkId});
    await store.put('scene', {...sea, backgroundArtworkId: artworkId});
    await store.put('role', {
      sceneId: pond.id,
      roleKey: 'koi',
      artworkId,
      count: 2,
      speed: 2,
    });
    await store.setDiaryEntry('2024-02-29', artworkId);
    await store.put('feature', {date: '2024-03-01', artworkId});
  });
  const app = await launch({density: 1, stored});
  await app.menuOf('Lime');
  await app.press('Delete');
  expect(await app.text(/Koi in Pond/).innerText()).toBe(
    "Diary tab icon\nBackground of Sea\nKoi in Pond\nDiary: February 29, 2024\nToday's Artwork: March 1, 2024",
  );
  await app.press('Delete');
  await app.text('No drawings yet').waitFor();
  await expectShows(app, null, LIME, false);
  const left = await Promise.all(
    ['art', 'skin', 'scene', 'role', 'diary', 'feature'].map((table) =>
      readRecords(app.page, table),
    ),
  );
  expect(left.flat()).toEqual([
    sea,
    {sceneId: pond.id, roleKey: 'koi', artworkId: null, count: 2, speed: 2},
  ]);
});
