import {ImageFormat, Skia} from '@shopify/react-native-skia';

import {bitmapFromBytes} from '../pixels/bitmap';
import {decodeData} from './decode';
import {imageOf} from './image';

/**
 * Encodes the exact bytes as a base64 PNG. No surface is involved, because
 * iOS premultiplies surfaces, which changes translucent colours.
 */
export const encodePng = (bitmap) => {
  const image = imageOf(bitmap);
  try {
    return image.encodeToBase64(ImageFormat.PNG, 100);
  } finally {
    image.dispose();
  }
};

/** Decodes a base64 PNG, or gives null. */
export const decodePng = (base64) => {
  const decoded = decodeData(Skia.Data.fromBase64(base64));
  return (
    decoded && bitmapFromBytes(decoded.width, decoded.height, decoded.bytes)
  );
};
