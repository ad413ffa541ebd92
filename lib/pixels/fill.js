// A span of one row packs into an integer: its start, its end, and a flag.
const UPWARD = 1 << 15;
const END_BITS = UPWARD - 1;

/**
 * Fills the 4-connected area of one exact colour, and gives its patch, or null
 * if nothing changes.
 *
 * Hermes interprets, so this reads few cells and calls nothing. It takes a run
 * of a row at a time, goes on to the next row, and looks back at the last one
 * only where the run overhangs the span that led to it.
 */
export const floodFill = ({width, pixels}, start, color) => {
  const old = pixels[start];
  if (old === color) return null;

  // Signed, an opaque colour is a small integer, and needs no boxing.
  const cells = new Int32Array(pixels.buffer);
  const target = old | 0;
  const paint = color | 0;
  const count = cells.length;
  const indices = new Uint16Array(count);
  const spans = new Int32Array(2 * count + 2);
  let filled = 0;
  let pending = 0;
  // A span below the last row needs no guard, as no cell there matches.
  const down = (width << 16) + width;
  spans[pending++] = (start << 16) + start + 1;
  if (start >= width) spans[pending++] = spans[0] - down + UPWARD;

  for (let next = 0; next < pending; next++) {
    const span = spans[next];
    const from = span >> 16;
    const end = span & END_BITS;
    for (let right = from; right < end; right++) {
      if (cells[right] === target) {
        const rowStart = right - (right % width);
        const rowEnd = rowStart + width;
        let left = right;
        do {
          cells[right] = paint;
          indices[filled++] = right++;
        } while (cells[right] === target && right < rowEnd);
        // Further in, the cell before this run has already failed to match.
        if (left === from) {
          while (cells[left - 1] === target && left > rowStart) {
            cells[--left] = paint;
            indices[filled++] = left;
          }
        }

        const run = (left << 16) + right;
        const overhangs = left < from || right > end;
        if (overhangs || !(span & UPWARD)) spans[pending++] = run + down;
        if ((overhangs || span & UPWARD) && rowStart > 0)
          spans[pending++] = run - down + UPWARD;
      }
    }
  }

  return {
    indices: indices.slice(0, filled),
    before: new Uint32Array(filled).fill(old),
    after: new Uint32Array(filled).fill(color),
  };
};
