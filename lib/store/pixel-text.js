import {fromByteArray, toByteArray} from 'base64-js';

import {bitmapFromBytes, bytesOf} from '../pixels/bitmap';

export const pixelsToText = (bitmap) => fromByteArray(bytesOf(bitmap));

/** The bitmap in that base64, or null unless it has exactly that size. */
export const pixelsFromText = (text, {width, height}) => {
  const bytes = text && text.length % 4 === 0 ? toByteArray(text) : [];
  return bytes.length > 0 && bytes.length === width * height * 4
    ? bitmapFromBytes(width, height, bytes)
    : null;
};
