import {decodeUri} from '../paint/decode';
import {PhotoError, downscaledSize, isOversized} from '../rules/photos';

// The browser decodes off the thread, but its canvas rounds faint colours.
// So art that may have alpha, up to the largest export, goes to Skia instead.
const EXACT_FORMATS = ['png', 'gif', 'webp', 'bmp'];
const LARGEST_EXACT = 2048 * 2048;

const decodeInBrowser = async (file, size) => {
  const wanted = isOversized(size) && downscaledSize(size);
  const image = await createImageBitmap(file, {
    ...(wanted && {
      resizeWidth: wanted.width,
      resizeHeight: wanted.height,
      resizeQuality: 'medium',
    }),
  });
  const {width, height} = image;
  let context;
  const readRows = (top, count) => {
    context ??= new OffscreenCanvas(width, count).getContext('2d', {
      willReadFrequently: true,
    });
    context.globalCompositeOperation = 'copy';
    context.drawImage(image, 0, -top);
    return context.getImageData(0, 0, width, count).data;
  };
  return {width, height, readRows, close: () => image.close()};
};

const photoOf = (file) => {
  const url = URL.createObjectURL(file);
  return {
    size: file.size,
    read: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    // An image that is never shown has only its header read.
    measure: (format) =>
      new Promise((resolve, reject) => {
        const image = new Image();
        image.onload = () =>
          resolve({width: image.naturalWidth, height: image.naturalHeight});
        image.onerror = () =>
          reject(new PhotoError(format === 'heic' ? 'noHeic' : 'unreadable'));
        image.src = url;
      }),
    decode: (format, size) =>
      EXACT_FORMATS.includes(format) &&
      size.width * size.height <= LARGEST_EXACT &&
      !isOversized(size)
        ? decodeUri(url)
        : decodeInBrowser(file, size),
    release: () => URL.revokeObjectURL(url),
  };
};

export const choosePhoto = () =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*,.heic',
      onchange: () => resolve(photoOf(input.files[0])),
      oncancel: () => resolve(null),
    });
    input.click();
  });
