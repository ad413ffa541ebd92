import {CLEAR, packColor} from '../pixels/bitmap';
import {withCell} from '../rules/color';

/*
 * Pressing a tool gives one use of it: {move, release, cancel}, and `interrupt`
 * if stopping short should keep its work.
 */

const stroke = ({drawing, pixelPerfect, painted}, cell, color) => {
  drawing.beginStroke(cell, {color, pixelPerfect});
  const release = () => drawing.endStroke() && color !== CLEAR && painted();
  return {
    move: drawing.extendStroke,
    release,
    interrupt: release,
    cancel: drawing.cancelStroke,
  };
};

export const TOOLS = {
  pencil: {
    name: 'Pencil',
    canHold: true,
    press: (context, cell) => stroke(context, cell, packColor(context.color)),
  },

  eraser: {
    name: 'Eraser',
    canHold: false,
    press: (context, cell) => stroke(context, cell, CLEAR),
  },

  fill: {
    name: 'Fill',
    canHold: true,
    press: ({drawing, color, painted}) => ({
      move: () => {},
      release: (cell) => drawing.fill(cell, packColor(color)) && painted(),
      cancel: () => {},
    }),
  },

  picker: {
    name: 'Color picker',
    canHold: false,
    press: ({drawing, color, showSample, picked}, start) => {
      const move = (cell) => {
        const sample = drawing.colorAt(cell);
        showSample(sample === undefined ? null : {...cell.point, sample});
      };
      move(start);
      return {
        move,
        release: (cell) => {
          const sample = drawing.colorAt(cell);
          showSample(null);
          if (sample !== undefined) picked(withCell(color, sample));
        },
        cancel: () => showSample(null),
      };
    },
  },
};
