import {Skia} from '@shopify/react-native-skia';

import {straightRgba} from './image';

/** What Skia can decode. It turns a JPEG upright itself. */
export const SKIA_FORMATS = ['png', 'jpeg', 'gif', 'webp', 'bmp'];

/** Decodes Skia data, and disposes of it. Gives {width, height, bytes}, or null. */
export const decodeData = (data) => {
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) return null;
  const [width, height] = [image.width(), image.height()];
  const bytes = image.readPixels(0, 0, straightRgba(width, height));
  image.dispose();
  return bytes && {width, height, bytes};
};

/** An image file as a source of rows, for `buildAreaTable`. */
export const decodeUri = async (uri) => {
  const decoded = decodeData(await Skia.Data.fromURI(uri));
  if (!decoded) throw new Error('Skia could not decode the image');
  const {width, height, bytes} = decoded;
  const readRows = (top, count) =>
    bytes.subarray(4 * width * top, 4 * width * (top + count));
  return {width, height, readRows};
};
