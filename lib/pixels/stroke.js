import {indexOfCell} from './bitmap';
import {stepLine} from './line';

const isCorner = (a, b, c) =>
  Math.abs(a.x - c.x) === 1 &&
  Math.abs(a.y - c.y) === 1 &&
  (a.x === b.x || a.y === b.y);

/**
 * Paints a line of one colour as it is drawn, and remembers what it covered.
 * `onChange` is called for each cell that takes another colour.
 */
export const startStroke = (bitmap, start, {color, pixelPerfect, onChange}) => {
  const {pixels} = bitmap;
  const covered = new Map();
  let beforeLast = null;
  let last = null;

  const visit = (x, y) => {
    const index = indexOfCell(bitmap, x, y);
    const cell = {x, y, index, fresh: index >= 0 && pixels[index] !== color};
    if (pixelPerfect && beforeLast && isCorner(beforeLast, last, cell)) {
      // A cell that this stroke had already crossed keeps its paint.
      if (last.fresh) {
        pixels[last.index] = covered.get(last.index);
        covered.delete(last.index);
        onChange();
      }
    } else {
      beforeLast = last;
    }
    last = cell;
    if (cell.fresh) {
      covered.set(index, pixels[index]);
      pixels[index] = color;
      onChange();
    }
  };

  visit(start.x, start.y);

  return {
    extend: (cell) => stepLine(last, cell, visit),
    /** What it has changed so far, or null if that is nothing. */
    patch: () =>
      covered.size === 0
        ? null
        : {
            indices: Uint16Array.from(covered.keys()),
            before: Uint32Array.from(covered.values()),
            after: new Uint32Array(covered.size).fill(color),
          },
  };
};
