import {CLEAR} from '../pixels/bitmap';
import {createDrawing} from '../pixels/editing';
import {colorOfCell, withRecent} from '../rules/color';
import {createSignal} from '../store/signal';
import {TOOLS} from './tools';

/**
 * One artwork open in the editor, with no React in it. `state` is what the
 * controls show, and they hear of changes only between gestures.
 */
export const createSession = ({store, id, bitmap}) => {
  const changed = createSignal();
  const repainted = createSignal();
  const sampled = createSignal();
  const touched = createSignal();
  let state = {
    tool: 'pencil',
    color: colorOfCell(store.settings().recentColors[0] ?? CLEAR),
    columns: bitmap.width,
    rows: bitmap.height,
    canUndo: false,
    canRedo: false,
    saveFailed: false,
    zoom: null,
  };
  let drawingTool = 'pencil';
  let use = null;
  let busy = false;
  let metPencil = false;
  let saver;

  const update = (patch) => {
    state = {...state, ...patch};
    if (!busy) changed.emit();
  };

  const drawing = createDrawing(bitmap, {
    onRepaint: repainted.emit,
    onEdit: () => {
      const {width, height} = drawing.bitmap();
      saver.changed();
      update({
        columns: width,
        rows: height,
        canUndo: drawing.canUndo(),
        canRedo: drawing.canRedo(),
      });
    },
  });

  const press = (tool, cell) => {
    const {color} = state;
    use = TOOLS[tool].press(
      {
        drawing,
        color,
        pixelPerfect: store.settings().pixelPerfect,
        showSample: sampled.emit,
        picked: (next) => update({color: next, tool: drawingTool}),
        painted: () => {
          const {recentColors} = store.settings();
          const next = withRecent(recentColors, color);
          if (next !== recentColors) store.noteSettings({recentColors: next});
        },
      },
      cell,
    );
  };

  const finish = (how, cell) => {
    const ending = use;
    use = null;
    if (ending) (ending[how] ?? ending.cancel)(cell);
  };

  const setBusy = (next) => {
    busy = next;
    saver.hold(next);
    if (busy) return;
    if (metPencil) store.noteSettings({pencilOnly: true, pencilSeen: true});
    metPencil = false;
    changed.emit();
  };

  const commands = {
    press: ({cell}) => press(state.tool, cell),
    move: ({cell}) => use?.move(cell),
    release: ({cell}) => finish('release', cell),
    cancel: () => finish('cancel'),
    interrupt: () => finish('interrupt'),
    hold: ({cell}) => {
      if (!use) return;
      finish('cancel');
      press('picker', cell);
    },
    undo: () => (use ? finish('cancel') : drawing.undo()),
    redo: drawing.redo,
    pencil: () => {
      metPencil = true;
    },
    busy: () => {
      touched.emit();
      setBusy(true);
    },
    idle: () => setBusy(false),
    zoomed: ({zoom}) => update({zoom}),
  };

  return {
    id,
    state: () => state,
    subscribe: changed.listen,
    onRepaint: repainted.listen,
    onSample: sampled.listen,
    onTouch: touched.listen,
    bitmap: drawing.bitmap,
    snapshot: drawing.snapshot,
    resize: drawing.resize,
    undo: commands.undo,
    redo: commands.redo,
    run: (list) => list.forEach((command) => commands[command.type](command)),
    setColor: (color) => update({color}),
    setTool: (tool) => {
      if (tool !== 'picker') drawingTool = tool;
      update({tool});
    },
    isSaved: () => saver.isSaved() && !use,
    save: () => {
      finish('interrupt');
      return saver.flush();
    },

    /** Starts autosaving, and gives the function that ends the session. */
    start: () => {
      saver = store.track(id, {
        snapshot: drawing.snapshot,
        onOutcome: ({failed}) =>
          failed !== state.saveFailed && update({saveFailed: failed}),
      });
      return saver.close;
    },
  };
};
