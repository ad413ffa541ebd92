import {createAutosave} from './autosave';
import {pixelsToText} from './pixel-text';

/**
 * Keeps each open drawing until it is safely saved, even after its editor has
 * gone, and knows when a touch is down on one.
 */
export const createOpenDrawings = ({save, stash}) => {
  const open = new Map();
  let quiet = Promise.resolve();
  let endTouch = null;
  let stashed = false;

  const setTouching = (touching) => {
    endTouch?.();
    endTouch = null;
    if (touching) {
      quiet = new Promise((resolve) => {
        endTouch = resolve;
      });
    }
  };

  const unsaved = () => [...open].filter(([autosave]) => !autosave.isSaved());

  const track = (id, {snapshot, onOutcome}) => {
    let closed = false;
    const autosave = createAutosave({
      snapshot,
      save: (bitmap) => save(id, bitmap),
      onOutcome: (outcome) => {
        if (closed && autosave.isSaved()) open.delete(autosave);
        if (stashed && unsaved().length === 0) {
          stash.clear();
          stashed = false;
        }
        onOutcome(outcome);
      },
    });
    open.set(autosave, id);
    const flush = () => {
      setTouching(false);
      return autosave.flush();
    };
    return {
      flush,
      changed: autosave.changed,
      isSaved: autosave.isSaved,
      hold: (touching) => {
        setTouching(touching);
        autosave.hold(touching);
      },
      close: () => {
        closed = true;
        if (autosave.isSaved()) open.delete(autosave);
        flush().catch(() => {});
      },
    };
  };

  const saveAll = () => {
    setTouching(false);
    return Promise.all(unsaved().map(([autosave]) => autosave.flush()));
  };

  const writeStash = async () => {
    const entries = unsaved().map(([autosave, id]) => {
      const bitmap = autosave.snapshot();
      const at = new Date().toISOString();
      return {...bitmap, pixels: pixelsToText(bitmap), id, at};
    });
    if (entries.length === 0) return;
    stashed = true;
    stash.write(JSON.stringify(entries));
  };

  /**
   * For when the app may stop at any moment. The stash is written before this
   * returns, and it resolves with whether everything was then saved.
   */
  const secure = async () => {
    const [, saving] = await Promise.allSettled([writeStash(), saveAll()]);
    return saving.status === 'fulfilled';
  };

  return {track, saveAll, secure, whenQuiet: () => quiet};
};
