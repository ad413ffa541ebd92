import {useRef} from 'react';

import {draggable} from '../platform/controls';

/**
 * The props and style of a view that is dragged. `onDrag` gets where the touch is within
 * the view and how far it has come. Its children must ignore pointer events.
 */
export const useDrag = ({onStart, onDrag, onEnd}) => {
  const start = useRef(null);
  const drag = ({nativeEvent: {pageX, pageY}}) => {
    const [dx, dy] = [pageX - start.current.pageX, pageY - start.current.pageY];
    onDrag({x: start.current.locationX + dx, dx, dy});
  };
  const props = {
    ...draggable.props,
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: (event) => {
      const {pageX, pageY, locationX} = event.nativeEvent;
      start.current = {pageX, pageY, locationX};
      onStart?.();
      drag(event);
      // Keeps a scroll view around it from taking the touch.
      return true;
    },
    onResponderMove: drag,
    onResponderRelease: () => onEnd?.(),
    onResponderTerminate: () => onEnd?.(),
  };
  return {props, style: draggable.style};
};
