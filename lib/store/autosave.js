export const IDLE_MS = 1000;
export const STEADY_MS = 10000;

/**
 * Saves an open drawing a second after its last change, and between strokes
 * once a change has waited ten. `snapshot` copies the bitmap as it stands.
 */
export const createAutosave = ({snapshot, save, onOutcome}) => {
  let changes = 0;
  let savedChanges = 0;
  let waitingSince = null;
  let latest = {changes: 0, done: Promise.resolve()};
  let held = false;
  let timer;

  const write = async (covered) => {
    try {
      await save(snapshot());
      savedChanges = covered;
      onOutcome({failed: false});
    } catch (error) {
      if (latest?.changes === covered) latest = null;
      onOutcome({failed: true});
      throw error;
    }
  };

  /** Saves now if anything is unsaved, and settles when that is on disk. */
  const flush = () => {
    clearTimeout(timer);
    waitingSince = null;
    if (latest?.changes !== changes) latest = {changes, done: write(changes)};
    return latest.done;
  };

  const schedule = () => {
    clearTimeout(timer);
    if (held || waitingSince === null) return;
    const left = waitingSince + STEADY_MS - Date.now();
    // `onOutcome` has already shown a failure.
    const flushQuietly = () => flush().catch(() => {});
    if (left <= 0) flushQuietly();
    else timer = setTimeout(flushQuietly, Math.min(IDLE_MS, left));
  };

  return {
    flush,
    snapshot,
    isSaved: () => savedChanges === changes,
    changed: () => {
      changes += 1;
      waitingSince ??= Date.now();
      schedule();
    },
    /** Holds the timer while a touch is down. */
    hold: (isHeld) => {
      held = isHeld;
      schedule();
    },
  };
};
