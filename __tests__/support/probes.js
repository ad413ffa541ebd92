/** Runs in the page before the app, and counts what the app does. */
const countWork = () => {
  const counts = {
    renders: 0,
    images: 0,
    liveImages: 0,
    mostImagesInAFrame: 0,
    frames: 0,
    timers: 0,
    reads: [],
  };
  window.counts = counts;

  // eslint-disable-next-line no-underscore-dangle -- React's own hook
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: () => counts.renders++,
  };

  const wrap = (owner, name, wrapper) => {
    const real = owner[name];
    owner[name] = function wrapped(...args) {
      return wrapper((...passed) => real.apply(this, passed), ...args);
    };
  };
  let frame = {};
  wrap(window, 'requestAnimationFrame', (real, callback) =>
    real((time) => {
      if (time !== frame.time) {
        frame = {time, images: 0};
        counts.frames++;
      }
      callback(time);
    }),
  );
  ['setTimeout', 'setInterval'].forEach((name) =>
    wrap(window, name, (real, callback, ...rest) =>
      real(
        (...args) => {
          counts.timers++;
          callback(...args);
        },
        ...rest,
      ),
    ),
  );
  wrap(IDBObjectStore.prototype, 'get', (real, key) => {
    counts.reads.push(key);
    return real(key);
  });

  let kit;
  Object.defineProperty(window, 'CanvasKit', {
    get: () => kit,
    set: (loaded) => {
      kit = loaded;
      wrap(kit, 'MakeImage', (real, ...args) => {
        const image = real(...args);
        counts.images++;
        counts.liveImages++;
        counts.mostImagesInAFrame = Math.max(
          counts.mostImagesInAFrame,
          ++frame.images || 0,
        );
        wrap(image, 'delete', (free) => {
          counts.liveImages--;
          free();
        });
        return image;
      });
    },
  });
};

export const addProbes = (page) => page.addInitScript(countWork);

export const readCounts = (page) => page.evaluate(() => window.counts);

/** What the app did during some work. */
export const countsDuring = async (page, work) => {
  await page.evaluate(() =>
    Object.assign(window.counts, {
      renders: 0,
      images: 0,
      mostImagesInAFrame: 0,
      frames: 0,
      timers: 0,
      reads: [],
    }),
  );
  await work();
  return readCounts(page);
};
