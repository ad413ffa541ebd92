import {unpackColor} from '../../lib/pixels/bitmap';
import {cellColor} from '../../lib/pixels/sprite';
import {BLACK, WHITE, paintBitmap} from '../support/bitmaps';
import {eventually, withBrowser} from '../support/browser';
import {
  cellOfColor,
  changedCells,
  mapArt,
  openInEditor,
  pixelAt,
  readView,
  runsAlong,
  spread,
  zoomShown,
} from '../support/browser-canvas';

const launch = withBrowser();

const ART = mapArt(128);
const SMALL = {width: 744, height: 600};
const FOCUS = {x: 350, y: 290};
const DESK = cellColor('#ecf0f1');
const OUTLINE = cellColor('#8c999e');

const strangers = ({screen}, density) => {
  const bar = 76 * density * screen.width;
  const colors = new Set(
    screen.pixels.subarray(bar, screen.pixels.length - bar),
  );
  return [...colors].filter(
    (color) => !cellOfColor(color) && color !== DESK && color !== OUTLINE,
  );
};

describe.each([1, 2, 3])('on a %i× screen', (density) => {
  test('no pixel is a blend mid-pinch, and cells are equal once the fingers lift', async () => {
    const app = await openInEditor(launch, ART, {density, size: SMALL});
    const start = await readView(app, FOCUS);
    await app.hands.land(spread(FOCUS, 30));
    for (const distance of [2, 13.3, 47.7, 700, 171.3]) {
      await app.hands.slide(spread(FOCUS, distance));
      const seen = await readView(app, FOCUS);
      const scale = Math.min(
        64 * density,
        Math.max(density, (start.view.scale * distance) / 30),
      );
      expect(strangers(seen, density)).toEqual([]);
      expect(seen.sizes).toEqual([
        ...new Set([Math.floor(scale), Math.ceil(scale)]),
      ]);
    }
    await app.hands.lift();
    const settled = await readView(app, FOCUS);
    expect(settled.sizes).toEqual([
      Math.round((start.view.scale * 171.3) / 30),
    ]);
    expect(strangers(settled, density)).toEqual([]);
    const spot = ({view}) => (FOCUS.x * density - view.x) / view.scale;
    expect(
      Math.abs(spot(settled) - spot(start)) * settled.view.scale,
    ).toBeLessThanOrEqual(0.51);
  });

  test("a cell's first and last device pixel both paint that cell", async () => {
    const app = await openInEditor(launch, ART, {density, size: SMALL});
    const {x, y, scale} = (await readView(app)).view;
    const touch = (column, row, offset) =>
      app.hands.tap({
        x: (x + column * scale + offset + 0.5) / density,
        y: (y + row * scale + offset + 0.5) / density,
      });
    await touch(0, 0, 0);
    await touch(127, 1, 0);
    await touch(64, 64, scale - 1);
    await touch(0, 126, scale - 1);
    await touch(127, 127, scale - 1);
    await touch(127, 9, scale);
    await touch(0, 9, -1);
    expect(changedCells(ART, await app.leave('Art'))).toEqual([
      '0,0',
      '127,1',
      '64,64',
      '0,126',
      '127,127',
    ]);
  });

  test('grid lines are all there, one device pixel wide, on black and on white', async () => {
    const halves = paintBitmap(16, 16, (x) => (x < 8 ? BLACK : WHITE));
    const app = await openInEditor(launch, halves, {
      density,
      size: SMALL,
      settings: {gridVisible: true},
    });
    const screen = await app.look();
    const row = runsAlong(0, screen.width, (x) =>
      pixelAt(screen, x, FOCUS.y * density),
    ).slice(2, -2);
    const lines = row.filter(({color}) => color !== BLACK && color !== WHITE);
    const scale = (await zoomShown(app)) * density;
    expect(
      lines.map(({start, length}) => [start - row[0].start, length]),
    ).toEqual(
      Array.from({length: 15}, (_, line) => [
        (line + 1) * Math.round(scale),
        1,
      ]),
    );
    lines.forEach(({color}) => {
      expect(unpackColor(color).r).toBeGreaterThan(50);
      expect(unpackColor(color).r).toBeLessThan(205);
    });
  });
});

test('the grid fades out over small cells, and its switch survives a restart', async () => {
  const app = await openInEditor(
    launch,
    paintBitmap(16, 16, () => BLACK),
    {
      size: SMALL,
      settings: {gridVisible: true},
    },
  );
  const shades = async () => {
    const screen = await app.look();
    const y = screen.height / 2 + 1;
    return runsAlong(0, screen.width, (x) => pixelAt(screen, x, y)).slice(2, -2)
      .length;
  };
  expect(await shades()).toBe(31);
  const middle = {x: 372, y: 300};
  await app.hands.land(spread(middle, 300));
  await app.hands.slide(spread(middle, 25));
  await app.hands.lift();
  expect(await shades()).toBe(1);

  await app.press('Fit to screen', 'Grid');
  await eventually(async () => expect(await shades()).toBe(1));
  await app.restart();
  await app.open('Art');
  expect(await app.isSelected('Grid')).toBe(false);
  expect(await shades()).toBe(1);
});

test('clear cells show a checkerboard that lines up with the cells', async () => {
  const app = await openInEditor(
    launch,
    paintBitmap(16, 16, () => 0),
    {size: SMALL},
  );
  const screen = await app.look();
  const squares = runsAlong(0, screen.width, (x) =>
    pixelAt(screen, x, 601),
  ).slice(2, -2);
  expect(squares.map(({length}) => length)).toEqual(
    Array(16).fill(2 * (await zoomShown(app))),
  );
  expect(new Set(squares.map(({color}) => color)).size).toBe(2);
});

test('the preview shows each stroke at real size, and can be hidden', async () => {
  const app = await openInEditor(launch, mapArt(32), {
    density: 1,
    settings: {previewVisible: true},
  });
  const {at} = await readView(app);
  const preview = app.page.getByTestId('preview');
  const {x, y} = await preview.boundingBox();
  await app.hands.tap(at(5, 7));
  const screen = await app.look();
  const shown = paintBitmap(32, 32, (column, row) =>
    pixelAt(screen, x + 4 + column, y + 4 + row),
  );
  expect(changedCells(mapArt(32), shown)).toEqual(['5,7']);
  await app.press('Preview');
  await preview.waitFor({state: 'detached'});
  expect(pixelAt(await app.look(), x + 10, y + 10)).toBe(DESK);
});
