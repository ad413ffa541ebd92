import fc from 'fast-check';

import {CLEAR, copyBitmap, createBitmap} from '../../lib/pixels/bitmap';
import {HISTORY_STEPS, createDrawing} from '../../lib/pixels/editing';
import {floodFill} from '../../lib/pixels/fill';
import {parseSprite} from '../../lib/pixels/sprite';
import {
  BLUE,
  RED,
  digest,
  paintBitmap,
  paintedCells,
  seeded,
} from '../support/bitmaps';

const sprite = (text) =>
  parseSprite(text, {r: '#ff0000', b: '#0000ff', q: '#ff0000fe'});

const open = (bitmap) =>
  createDrawing(bitmap, {onRepaint: () => {}, onEdit: () => {}});

const draw = (drawing, points, options) => {
  const [first, ...rest] = points.map(([x, y]) => ({x, y}));
  drawing.beginStroke(first, {color: RED, ...options});
  rest.forEach(drawing.extendStroke);
  return drawing.endStroke();
};

describe('a stroke', () => {
  test('joins any two samples with connected cells, both ends included', () => {
    const side = fc.integer({min: 0, max: 39});
    fc.assert(
      fc.property(side, side, side, side, (x0, y0, x1, y1) => {
        const drawing = open(createBitmap(40, 40));
        draw(drawing, [
          [x0, y0],
          [x1, y1],
        ]);
        const cells = paintedCells(drawing.bitmap());
        expect(cells).toHaveLength(
          Math.max(Math.abs(x1 - x0), Math.abs(y1 - y0)) + 1,
        );
        expect(cells).toEqual(
          expect.arrayContaining([`${x0},${y0}`, `${x1},${y1}`]),
        );
        const spots = cells.map((cell) => cell.split(',').map(Number));
        const touching = ([x, y]) =>
          spots.filter(
            ([a, b]) => Math.max(Math.abs(a - x), Math.abs(b - y)) === 1,
          ).length;
        expect(
          spots.filter((spot) => touching(spot) < 2).length,
        ).toBeLessThanOrEqual(2);
      }),
    );
  });

  test('is clipped where it leaves, and neither smears nor wraps', () => {
    const drawing = open(createBitmap(4, 4));
    draw(drawing, [
      [2, 0],
      [7, 0],
      [7, 3],
      [2, 3],
    ]);
    expect(drawing.bitmap()).toEqual(sprite('..rr .... .... ..rr'));
  });

  test('replaces cells without blending', () => {
    const drawing = open(sprite('bb'));
    draw(drawing, [[0, 0]], {color: sprite('q').pixels[0]});
    expect(drawing.bitmap()).toEqual(sprite('qb'));
  });

  test('stays out of a snapshot until it ends', () => {
    const drawing = open(sprite('b.'));
    drawing.beginStroke({x: 0, y: 0}, {color: RED});
    expect(drawing.snapshot()).toEqual(sprite('b.'));
    drawing.endStroke();
    expect(drawing.snapshot()).toEqual(sprite('r.'));
  });

  test.each([
    [
      'an L',
      'bbb bbb bbb',
      [
        [0, 0],
        [2, 0],
        [2, 2],
      ],
      'rrb bbr bbr',
    ],
    [
      'stairs',
      '... ... ...',
      [
        [0, 0],
        [1, 0],
        [1, 1],
        [2, 1],
        [2, 2],
      ],
      'r.. .r. ..r',
    ],
    [
      'a turn on its own line',
      '... ... ...',
      [
        [0, 1],
        [2, 1],
        [1, 0],
        [1, 1],
        [0, 1],
      ],
      '.r. rrr ...',
    ],
  ])('pixel perfect drops the corners of %s', (name, before, points, after) => {
    const drawing = open(sprite(before));
    draw(drawing, points, {pixelPerfect: true});
    expect(drawing.bitmap()).toEqual(sprite(after));
    drawing.undo();
    expect(drawing.bitmap()).toEqual(sprite(before));
  });
});

describe('fill', () => {
  const plainFill = ({width, height, pixels}, start) => {
    const area = new Set([start]);
    for (const index of area) {
      const [x, y] = [index % width, Math.floor(index / width)];
      [
        x > 0 && index - 1,
        x < width - 1 && index + 1,
        y > 0 && index - width,
        y < height - 1 && index + width,
      ]
        .filter((near) => near !== false && pixels[near] === pixels[start])
        .forEach((near) => area.add(near));
    }
    return [...area].sort((a, b) => a - b);
  };

  test('reaches exactly the cells that a plain search does', () => {
    for (let seed = 0; seed < 400; seed++) {
      const random = seeded(seed);
      const side = () => (seed % 20 ? 8 + Math.floor(random() * 30) : 128);
      const walls = random() * 0.6;
      const bitmap = paintBitmap(side(), side(), () =>
        random() < walls ? BLUE : CLEAR,
      );
      const start = Math.floor(random() * bitmap.pixels.length);
      const area = plainFill(bitmap, start);
      const expected = copyBitmap(bitmap);
      area.forEach((index) => expected.pixels.set([RED], index));
      expect(floodFill(bitmap, start, RED).indices.sort().join()).toBe(
        area.join(),
      );
      expect(digest(bitmap)).toBe(digest(expected));
    }
  });

  test('stops at diagonals, and at one level of alpha', () => {
    const drawing = open(sprite('rrq r.r .rr'));
    drawing.fill({x: 0, y: 0}, BLUE);
    expect(drawing.bitmap()).toEqual(sprite('bbq b.r .rr'));
  });
});

describe('history', () => {
  test('an edit that changes nothing adds no step and keeps redo', () => {
    const drawing = open(sprite('r.'));
    draw(drawing, [[1, 0]]);
    drawing.undo();
    draw(drawing, [[0, 0]]);
    draw(drawing, [[9, 9]]);
    drawing.fill({x: 0, y: 0}, RED);
    drawing.fill({x: -1, y: 0}, BLUE);
    drawing.resize(2, 1);
    expect([drawing.canUndo(), drawing.canRedo()]).toEqual([false, true]);
    drawing.fill({x: 0, y: 0}, BLUE);
    expect([drawing.canUndo(), drawing.canRedo()]).toEqual([true, false]);
  });

  test('keeps the last 100 steps', () => {
    const drawing = open(createBitmap(128, 8));
    for (let x = 0; x < HISTORY_STEPS + 5; x++) draw(drawing, [[x, 0]]);
    while (drawing.canUndo()) drawing.undo();
    expect(paintedCells(drawing.bitmap())).toHaveLength(5);
    while (drawing.canRedo()) drawing.redo();
    expect(paintedCells(drawing.bitmap())).toHaveLength(105);
  });

  test('undoing a resize brings back the cropped cells', () => {
    const drawing = open(sprite('rb br'));
    drawing.resize(1, 3);
    draw(drawing, [[0, 2]]);
    expect(drawing.bitmap()).toEqual(sprite('r b r'));
    drawing.undo();
    drawing.undo();
    expect(drawing.bitmap()).toEqual(sprite('rb br'));
    drawing.redo();
    expect(drawing.bitmap()).toEqual(sprite('r b .'));
  });
});
