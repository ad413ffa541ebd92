/** Adds DOM listeners by event name, and gives a function that removes them. */
export const listen = (target, listeners, options) => {
  const controller = new AbortController();
  Object.entries(listeners).forEach(([name, listener]) =>
    target.addEventListener(name, listener, {
      ...options,
      signal: controller.signal,
    }),
  );
  return () => controller.abort();
};
