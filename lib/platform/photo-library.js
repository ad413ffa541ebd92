import * as fs from '@dr.pogodin/react-native-fs';
import ImageEditor from '@react-native-community/image-editor';
import {toByteArray} from 'base64-js';
import ImagePicker from 'react-native-image-crop-picker';

import {SKIA_FORMATS, decodeUri} from '../paint/decode';
import {PhotoError, downscaledSize, isOversized} from '../rules/photos';

// Only with these does the picker hand over the original bytes. Any other way
// re-encodes them as a JPEG, and loses alpha.
const ORIGINAL_BYTES = {
  multiple: true,
  maxFiles: 1,
  mediaType: 'photo',
  compressImageQuality: 1,
};

const decodeThroughSystem = async (uri, size) => {
  const converted = await ImageEditor.cropImage(uri, {
    offset: {x: 0, y: 0},
    size,
    displaySize: downscaledSize(size),
    resizeMode: 'stretch',
    format: 'png',
  });
  try {
    return await decodeUri(converted.uri);
  } finally {
    await fs.unlink(converted.path);
  }
};

const photoOf = ({path, size, width, height}) => ({
  size,
  read: async (offset, length) =>
    toByteArray(await fs.read(path, length, offset, 'base64')),
  measure: async () => {
    if (!(width > 0 && height > 0)) throw new PhotoError('unreadable');
    return {width, height};
  },
  decode: (format, sides) =>
    SKIA_FORMATS.includes(format) && !isOversized(sides)
      ? decodeUri(`file://${path}`)
      : decodeThroughSystem(`file://${path}`, sides),
  // Failing to tidy up is no reason to refuse the photo.
  release: () => ImagePicker.clean().catch(() => {}),
});

/** Resolves with the chosen photo, for `readPhoto`, or null on a cancel. */
export const choosePhoto = async () => {
  try {
    const [picked] = await ImagePicker.openPicker(ORIGINAL_BYTES);
    return photoOf(picked);
  } catch (error) {
    if (error.code === 'E_PICKER_CANCELLED') return null;
    throw error.code === 'E_NO_LIBRARY_PERMISSION'
      ? new PhotoError('denied')
      : error;
  }
};
