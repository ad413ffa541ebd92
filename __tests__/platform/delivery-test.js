import {Share} from 'react-native';

import {encodePng} from '../../lib/paint/png';
import {packColor, scaleNearest} from '../../lib/pixels/bitmap';
import {DELIVERIES} from '../../lib/platform/delivery';
import {EXPORT_SCALES} from '../../lib/rules/limits';
import {digest, paintBitmap, readPng} from '../support/bitmaps';
import {
  device,
  filesOutsideDocuments,
  pathOfUri,
} from '../support/stand-ins/device';

const NAME = 'My café-2027-03-14.png';
const EVERY_ALPHA = paintBitmap(16, 16, (x, y) =>
  packColor({r: 200, g: 100, b: 50, a: 16 * y + x}),
);
const PNG = encodePng(EVERY_ALPHA);

let shared;
let dismiss;
beforeEach(() => {
  shared = [];
  jest.spyOn(Share, 'share').mockImplementation(({url}) => {
    shared.push(device.files.get(pathOfUri(url)).toString('base64'));
    return new Promise((resolve) => {
      dismiss = resolve;
    });
  });
});

test.each(EXPORT_SCALES)(
  'at ×%i, an independent decoder reads every alpha back exactly',
  (scale) => {
    const side = 16 * scale;
    const decoded = readPng(
      Buffer.from(encodePng(scaleNearest(EVERY_ALPHA, side, side)), 'base64'),
    );
    const cell = (at) => Math.floor(at / scale);
    expect(digest(decoded)).toBe(
      digest(
        paintBitmap(
          side,
          side,
          (x, y) => EVERY_ALPHA.pixels[16 * cell(y) + cell(x)],
        ),
      ),
    );
  },
);

test.each(['full', 'addOnly'])(
  'with %s access, the save is a success and leaves no file',
  async (access) => {
    device.photos.access = access;
    expect(await DELIVERIES.Export(NAME, PNG)).toBe('saved');
    expect(device.photos.saved).toEqual([
      {
        path: expect.stringContaining(`/${NAME}`),
        bytes: Buffer.from(PNG, 'base64'),
      },
    ]);
    expect([shared, filesOutsideDocuments()]).toEqual([[], []]);
  },
);

test.each(['denied', 'restricted'])(
  'with access %s, the share sheet takes over',
  async (access) => {
    device.photos.access = access;
    expect(await DELIVERIES.Export(NAME, PNG)).toBe('shared');
    expect(shared).toEqual([PNG]);
    dismiss();
    await new Promise(setImmediate);
    expect(filesOutsideDocuments()).toEqual([]);
  },
);

test('a share that never settles blocks nothing, and the next export tidies up', async () => {
  await DELIVERIES.Share(NAME, PNG);
  expect(await DELIVERIES.Export(NAME, PNG)).toBe('saved');
  expect(filesOutsideDocuments()).toEqual([]);
});

test.each([
  ['disk', () => Object.assign(device, {freeSpace: 10})],
  ['photo library', () => Object.assign(device.photos, {failure: 3305})],
])('a full %s is told as such', async (name, fill) => {
  fill();
  expect(await DELIVERIES.Export(NAME, PNG)).toBe('full');
  expect(filesOutsideDocuments()).toEqual([]);
});

test('a real failure of Photos is no success', async () => {
  device.photos.failure = 3302;
  await expect(DELIVERIES.Export(NAME, PNG)).rejects.toThrow('3302');
  expect(filesOutsideDocuments()).toEqual([]);
});
