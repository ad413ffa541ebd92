import {magick} from '../magick';
import {device, pathOfUri} from './device';

export default {
  /** Turns the image upright, crops, scales, and leaves a file in the caches. */
  cropImage: async (
    uri,
    {offset, size, displaySize = size, format = 'jpeg'},
  ) => {
    const path = `/container/Library/Caches/cropped.${format}`;
    const bytes = magick(device.files.get(pathOfUri(uri)), [
      ...['-crop', `${size.width}x${size.height}+${offset.x}+${offset.y}`],
      ...['-scale', `${displaySize.width}x${displaySize.height}!`],
      '-strip',
      `${format}:-`,
    ]);
    device.files.set(path, bytes);
    return {path, uri: `file://${path}`};
  },
};
