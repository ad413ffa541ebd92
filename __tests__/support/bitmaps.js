import {PNG} from 'pngjs';

import {
  bitmapFromBytes,
  bytesOf,
  createBitmap,
  packColor,
} from '../../lib/pixels/bitmap';
import {cellColor} from '../../lib/pixels/sprite';

export const RED = cellColor('#ff0000');
export const BLUE = cellColor('#0000ff');
export const BLACK = cellColor('#000000');
export const WHITE = cellColor('#ffffff');
/** The colour that a new install starts with. */
export const INK = cellColor('#247ba0');

/** Numbers from 0 up to 1, the same for the same seed. */
export const seeded = (seed) => {
  let state = Math.imul(seed + 1, 0x9e3779b1) >>> 0;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return (Math.imul(state ^ (state >>> 15), 0x2c1b3c6d) >>> 0) / 2 ** 32;
  };
};

export const paintBitmap = (width, height, colorAt) => {
  const bitmap = createBitmap(width, height);
  bitmap.pixels.forEach((_, index) => {
    bitmap.pixels[index] = colorAt(index % width, Math.floor(index / width));
  });
  return bitmap;
};

/** Random colours, of every alpha unless one is given. */
export const noise = (width, height, seed, alpha) => {
  const random = seeded(seed);
  const byte = () => Math.floor(random() * 256);
  return paintBitmap(width, height, () =>
    packColor({r: byte(), g: byte(), b: byte(), a: alpha ?? byte()}),
  );
};

/** The cells that are not clear, as "x,y", row by row. */
export const paintedCells = ({width, pixels}) =>
  [...pixels].flatMap((color, index) =>
    color ? `${index % width},${Math.floor(index / width)}` : [],
  );

/** Short, and quick to compare, which a large typed array is not. */
export const digest = (bitmap) =>
  `${bitmap.width}x${bitmap.height} ${require('crypto').hash('md5', bytesOf(bitmap))}`;

/** Decodes with pngjs, which shares no code with the app. */
export const readPng = (bytes) => {
  const {width, height, data} = PNG.sync.read(Buffer.from(bytes));
  return bitmapFromBytes(width, height, data);
};

export const writePng = (bitmap) =>
  PNG.sync.write({...bitmap, data: Buffer.from(bytesOf(bitmap))});

/** A PNG codec for the store, where Skia is not loaded. */
export const png = {
  encode: (bitmap) => writePng(bitmap).toString('base64'),
  decode: (text) => readPng(Buffer.from(text, 'base64')),
};
