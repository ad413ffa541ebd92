import {ImageFormat, Skia} from '@shopify/react-native-skia';

import {bitmapFromBytes} from '../pixels/bitmap';
import {imageOf, straightRgba} from './image';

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

/** Decodes a base64 PNG for display, or gives null. Faint colours may round. */
export const decodePng = (base64) => {
  const data = Skia.Data.fromBase64(base64);
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) return null;
  const [width, height] = [image.width(), image.height()];
  const bytes = image.readPixels(0, 0, straightRgba(width, height));
  image.dispose();
  return bytes && bitmapFromBytes(width, height, bytes);
};
