import {useEffect} from 'react';

import {listen} from './listen.web';

const NOTCH_FACTOR = 1.25;
const PINCH_RATE = 0.01;
const SCROLL_RUN_MS = 150;

// Gesture Handler keeps only the first pointer's type, so the newest is noted
// here, just before it hears of the same event.
let landed = 'finger';

export const kindOfTouch = () => landed;

const waitingViews = new Map();

/** A browser sends each finger's move by itself, and Skia would draw for each. */
export const showView = (shared, view) => {
  if (!waitingViews.has(shared)) {
    requestAnimationFrame(() => {
      shared.value = waitingViews.get(shared);
      waitingViews.delete(shared);
    });
  }
  waitingViews.set(shared, view);
};

const kindOf = ({pointerType, button}, spaceHeld) => {
  if (pointerType === 'touch') return 'finger';
  if (spaceHeld || (pointerType === 'mouse' && button !== 0)) return 'grab';
  return pointerType === 'pen' ? 'pencil' : 'mouse';
};

// Browsers do not say which device scrolled. A trackpad gives pixels, with
// wheelDelta at three times their count; a wheel gives clicks.
const isNotch = ({deltaMode, deltaX, deltaY, wheelDeltaY}) =>
  deltaMode !== 0 || (deltaX === 0 && Math.abs(wheelDeltaY + 3 * deltaY) > 3);

const listenToWheel = (element, feed) => {
  let scrolledAt = -Infinity;
  let safariScale = 1;
  const at = ({clientX, clientY}) => ({x: clientX, y: clientY});
  return listen(
    element,
    {
      wheel: (event) => {
        event.preventDefault();
        const notch =
          isNotch(event) && event.timeStamp - scrolledAt > SCROLL_RUN_MS;
        const {ctrlKey, deltaX, deltaY} = event;
        if (ctrlKey && event.deltaMode === 0 && Math.abs(deltaY) < 50) {
          feed({
            type: 'glide',
            ...at(event),
            factor: Math.exp(-deltaY * PINCH_RATE),
          });
        } else if (notch || ctrlKey) {
          feed({
            type: 'notch',
            ...at(event),
            factor: NOTCH_FACTOR ** -Math.sign(deltaY),
          });
        } else {
          scrolledAt = event.timeStamp;
          feed({type: 'glide', ...at(event), dx: -deltaX, dy: -deltaY});
        }
      },
      // Safari reports a trackpad pinch by these instead of by the wheel.
      gesturestart: (event) => {
        event.preventDefault();
        safariScale = 1;
      },
      gesturechange: (event) => {
        feed({type: 'glide', ...at(event), factor: event.scale / safariScale});
        safariScale = event.scale;
      },
    },
    {passive: false},
  );
};

/** Adds the wheel, the trackpad and the keyboard. The canvas fills the page. */
export const useDeskInput = (touches, {surface, feed, undo, redo}) => {
  useEffect(() => {
    const element = surface.current;
    let spaceHeld = false;
    let pen = -1;
    const holdSpace = (held) => {
      spaceHeld = held;
      element.style.cursor = held ? 'grab' : 'crosshair';
    };
    const takesKeys = ({target}) =>
      element.offsetParent &&
      !element.closest('[inert]') &&
      target.tagName !== 'INPUT';
    // The canvas reads pointer events. Its touch events would only start a
    // fling that swallows the next tap, and cost React time on every move.
    const keepFromPage = (event) => {
      if (event.target !== element) return;
      if (event.cancelable) event.preventDefault();
      event.stopPropagation();
    };
    holdSpace(false);

    const stops = [
      listenToWheel(element, feed),
      listen(
        window,
        {
          pointerdown: (event) => {
            landed = kindOf(event, spaceHeld);
            if (landed === 'pencil') pen = event.pointerId;
          },
          // Gesture Handler cancels every pointer with any one of them. A palm
          // that the system rejects must not take the Pencil's stroke with it.
          pointercancel: (event) => {
            const {target, pointerType} = event;
            if (pointerType !== 'touch' || !target.hasPointerCapture(pen))
              return;
            event.stopPropagation();
            target.dispatchEvent(new PointerEvent('pointerup', event));
          },
          touchstart: keepFromPage,
          touchmove: keepFromPage,
          touchend: keepFromPage,
          keydown: (event) => {
            if (!takesKeys(event)) return;
            if (event.key === ' ') {
              holdSpace(true);
              // With the pointer on the canvas, space is not for the last button used.
              if (element.matches(':hover')) {
                event.stopPropagation();
                event.target.blur();
              }
            }
            if (
              (event.metaKey || event.ctrlKey) &&
              event.key.toLowerCase() === 'z'
            ) {
              event.preventDefault();
              (event.shiftKey ? redo : undo)();
            }
          },
          keyup: ({key}) => key === ' ' && holdSpace(false),
        },
        {capture: true, passive: false},
      ),
      listen(window, {blur: () => holdSpace(false)}),
    ];
    return () => stops.forEach((stop) => stop());
  }, [surface, feed, undo, redo]);

  return touches;
};
