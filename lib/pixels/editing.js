import {copyBitmap, indexOfCell, resizeBitmap} from './bitmap';
import {floodFill} from './fill';
import {startStroke} from './stroke';

export const HISTORY_STEPS = 100;

const applyPatch = ({pixels}, patch, side) => {
  const {indices, [side]: colors} = patch;
  for (let at = indices.length - 1; at >= 0; at--)
    pixels[indices[at]] = colors[at];
};

/**
 * The open drawing and its history. An edit commits whole or rolls back.
 * A step is a patch {indices, before, after}, or for a resize, two bitmaps.
 * `onRepaint` follows any change to the pixels, and `onEdit` a lasting one.
 */
export const createDrawing = (initial, {onRepaint, onEdit}) => {
  let bitmap = copyBitmap(initial);
  let stroke = null;
  const done = [];
  const undone = [];

  const commit = (step) => {
    if (!step) return false;
    if (done.push(step) > HISTORY_STEPS) done.shift();
    undone.length = 0;
    onEdit();
    return true;
  };

  const replay = (from, to, side) => {
    if (stroke || from.length === 0) return;
    const step = from.pop();
    to.push(step);
    if (step.indices) applyPatch(bitmap, step, side);
    else bitmap = copyBitmap(step[side]);
    onRepaint();
    onEdit();
  };

  const takeStroke = () => {
    const patch = stroke?.patch();
    stroke = null;
    return patch;
  };

  const cancelStroke = () => {
    const patch = takeStroke();
    if (!patch) return;
    applyPatch(bitmap, patch, 'before');
    onRepaint();
  };

  return {
    bitmap: () => bitmap,
    canUndo: () => done.length > 0,
    canRedo: () => undone.length > 0,

    /** A copy without the stroke in progress, which may yet be rolled back. */
    snapshot: () => {
      const copy = copyBitmap(bitmap);
      const patch = stroke?.patch();
      if (patch) applyPatch(copy, patch, 'before');
      return copy;
    },

    /** Undefined outside the artwork. */
    colorAt: ({x, y}) => bitmap.pixels[indexOfCell(bitmap, x, y)],

    beginStroke: (cell, options) => {
      cancelStroke();
      stroke = startStroke(bitmap, cell, {...options, onChange: onRepaint});
    },
    extendStroke: (cell) => stroke?.extend(cell),
    endStroke: () => commit(takeStroke()),
    cancelStroke,

    fill: ({x, y}, color) => {
      const index = indexOfCell(bitmap, x, y);
      const patch = index >= 0 && floodFill(bitmap, index, color);
      if (patch) onRepaint();
      return commit(patch);
    },

    resize: (width, height) => {
      cancelStroke();
      if (width === bitmap.width && height === bitmap.height) return;
      const step = {before: bitmap, after: resizeBitmap(bitmap, width, height)};
      bitmap = copyBitmap(step.after);
      onRepaint();
      commit(step);
    },

    undo: () => replay(done, undone, 'before'),
    redo: () => replay(undone, done, 'after'),
  };
};
