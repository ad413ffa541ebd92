import {useMemo} from 'react';
import {
  PointerType,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';

const KINDS = {[PointerType.STYLUS]: 'pencil', [PointerType.MOUSE]: 'mouse'};

/** Relies on the patch that reports each landing touch with its own type. */
export const kindOfTouch = ({pointerType}) => {
  'worklet';

  return KINDS[pointerType] ?? 'finger';
};

/** iOS sends all the fingers' moves together, and draws once a frame. */
export const showView = (shared, view) => {
  'worklet';

  shared.value = view;
};

/**
 * Adds a trackpad's scroll and pinch to the canvas's gesture. Fingers set off
 * these recognisers too, but the rules ignore them while any touch is down.
 */
export const useDeskInput = (touches, {feed}) => {
  const configs = useMemo(
    () => ({
      pan: {
        enableTrackpadTwoFingerGesture: true,
        cancelsJSResponder: false,
        onUpdate: ({x, y, changeX, changeY}) => {
          'worklet';

          feed({type: 'glide', x, y, dx: changeX, dy: changeY});
        },
      },
      pinch: {
        cancelsJSResponder: false,
        onUpdate: ({focalX, focalY, scaleChange}) => {
          'worklet';

          feed({type: 'glide', x: focalX, y: focalY, factor: scaleChange});
        },
      },
    }),
    [feed],
  );
  return useSimultaneousGestures(
    touches,
    usePanGesture(configs.pan),
    usePinchGesture(configs.pinch),
  );
};
