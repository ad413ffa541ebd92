// Shorter runs are painted quicker cell by cell than by a call.
const LONG_RUN = 8;

// A span of one row packs into an integer: its start, its end, and a flag.
const UPWARD = 1 << 15;
const END_BITS = UPWARD - 1;

let counting = new Uint16Array(0);

/**
 * Fills the 4-connected area of one exact colour, and gives its patch, or null
 * if nothing changes.
 *
 * Hermes interprets, so this reads few cells and calls little. It takes a run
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
  if (counting.length < count)
    counting = new Uint16Array(count).map((_, index) => index);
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
        while (left > rowStart && cells[left - 1] === target) left--;
        do right++;
        while (right < rowEnd && cells[right] === target);

        const run = (left << 16) + right;
        const overhangs = left < from || right > end;
        if (overhangs || !(span & UPWARD)) spans[pending++] = run + down;
        if ((overhangs || span & UPWARD) && rowStart > 0)
          spans[pending++] = run - down + UPWARD;

        if (right - left > LONG_RUN) {
          cells.fill(paint, left, right);
          indices.set(counting.subarray(left, right), filled);
          filled += right - left;
        } else {
          do {
            cells[left] = paint;
            indices[filled++] = left++;
          } while (left < right);
        }
      }
    }
  }

  return {
    indices: indices.slice(0, filled),
    before: new Uint32Array(filled).fill(old),
    after: new Uint32Array(filled).fill(color),
  };
};
