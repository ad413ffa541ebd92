import {useCallback, useState} from 'react';

/** A view's size in whole points, or null before layout, and its `onLayout`. */
export const useSize = () => {
  const [size, setSize] = useState(null);
  const onLayout = useCallback(({nativeEvent: {layout}}) => {
    const [width, height] = [
      Math.floor(layout.width),
      Math.floor(layout.height),
    ];
    // In a browser, a covered screen measures as nothing.
    if (width === 0 || height === 0) return;
    setSize((last) =>
      last?.width === width && last.height === height ? last : {width, height},
    );
  }, []);
  return [size, onLayout];
};
