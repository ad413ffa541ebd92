import {execFileSync} from 'child_process';

import {findMagick} from '../../scripts/programs';
import {readPng} from './bitmaps';

/*
 * ImageMagick is the independent decoder, and plays the system's decoders in
 * the stand-ins.
 */

/** Runs it on an image's first frame, turned upright. */
export const magick = (bytes, args) =>
  execFileSync(findMagick(), ['-[0]', '-auto-orient', '+repage', ...args], {
    input: bytes,
    maxBuffer: 2 ** 28,
    stdio: 'pipe',
  });

/** Its pixels as they are stored, with no gamma applied. */
export const decodeIndependently = (bytes) =>
  readPng(
    magick(bytes, ['-colorspace', 'sRGB', '-strip', '-depth', '8', 'png32:-']),
  );

/** What UIImage would measure: nothing, if it cannot read the file. */
export const systemSizeOf = (bytes) => {
  try {
    const [width, height] = String(magick(bytes, ['-format', '%w %h', 'info:']))
      .split(' ')
      .map(Number);
    return {width, height};
  } catch {
    return {width: 0, height: 0};
  }
};
