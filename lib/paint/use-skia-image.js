import {useEffect, useMemo} from 'react';

import {disposeLate, imageOf} from './image';

/** A Skia image of a bitmap that does not change, freed after its last use. */
export const useSkiaImage = (bitmap) => {
  const image = useMemo(() => imageOf(bitmap), [bitmap]);
  useEffect(() => () => disposeLate([image]), [image]);
  return image;
};
