import {listen} from './listen.web';

export const onLeaving = (listener) =>
  listen(window, {
    beforeunload: () => listener(),
    pagehide: () => listener(),
    visibilitychange: () => document.hidden && listener(),
  });

export const onUncaughtError = (listener) =>
  listen(window, {
    error: ({error, message}) => listener(error ?? message),
    unhandledrejection: ({reason}) => listener(reason),
  });
