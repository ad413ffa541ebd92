import fc from 'fast-check';

import {CLEAR, packColor} from '../../lib/pixels/bitmap';
import {
  colorOfCell,
  hexOf,
  withCell,
  withChannel,
  withHex,
  withRecent,
} from '../../lib/rules/color';
import {BLUE, INK, RED} from '../support/bitmaps';

const set = (color, channels) =>
  Object.entries(channels).reduce(
    (next, [channel, value]) => withChannel(next, channel, value),
    color,
  );

const ink = colorOfCell(INK);

test.each([
  [120, 100, 50, '#00FF00'],
  [120, 100, 1, '#000500'],
  [120, 1, 50, '#7E817E'],
  [360, 100, 50, '#FF0000'],
  [200, 60, 50, '#3399CC'],
])('H%i S%i L%i is %s', (h, s, l, hex) => {
  expect(hexOf(set(ink, {h, s, l}))).toBe(hex);
});

test('hue and saturation survive black, white and grey', () => {
  const blue = set(ink, {h: 200, s: 60, l: 50});
  expect(hexOf(set(set(blue, {l: 0}), {l: 50}))).toBe('#3399CC');
  expect(hexOf(set(set(blue, {s: 0}), {s: 60}))).toBe('#3399CC');
  expect(hexOf(set(withHex(blue, 'fff'), {l: 50}))).toBe('#3399CC');
});

test('a picked colour paints exactly the same cell', () => {
  fc.assert(
    fc.property(fc.integer({min: 0x01000000, max: 0xffffffff}), (cell) => {
      expect(packColor(withCell(ink, cell))).toBe(cell);
    }),
  );
});

test.each([
  ['#0f8', '#00FF88', 255],
  ['  00ff88 ', '#00FF88', 255],
  ['#C8643203', '#C86432', 3],
])('the hex "%s" is %s with alpha %i', (text, hex, alpha) => {
  const color = withHex(ink, text);
  expect([hexOf(color), color.a]).toEqual([hex, alpha]);
});

test.each(['', 'red', '#00FF', '12345', '#00FF88 1', '##000'])(
  '"%s" is no hex',
  (text) => {
    expect(withHex(ink, text)).toBeNull();
  },
);

test('choosing a colour after a clear cell brings alpha back, and otherwise keeps it', () => {
  const clear = withCell(ink, CLEAR);
  expect(
    [clear, set(clear, {h: 9}), set(clear, {r: 9}), withHex(clear, '123')].map(
      ({a}) => a,
    ),
  ).toEqual([0, 255, 255, 255]);
  expect(withHex(set(ink, {a: 40}), '123456').a).toBe(40);
});

test('the recent row holds 16, with no duplicates and no reordering', () => {
  const row = [BLUE, RED];
  expect(withRecent(row, colorOfCell(RED))).toBe(row);
  expect(withRecent(row, colorOfCell(CLEAR))).toBe(row);
  const full = Array.from({length: 16}, (_, index) => BLUE + index);
  expect(withRecent(full, ink)).toEqual([INK, ...full.slice(0, 15)]);
});
