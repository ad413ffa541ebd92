import {createConverter} from '../../lib/importing/converter';
import {readPhoto} from '../../lib/importing/read-photo';
import {encodePng} from '../../lib/paint/png';
import {scaleNearest} from '../../lib/pixels/bitmap';
import {choosePhoto} from '../../lib/platform/photo-library';
import {digest, noise, paintedCells, writePng} from '../support/bitmaps';
import {
  allImages,
  describeWithImages,
  differenceOf,
  expectedFit,
  finish,
  imageBytes,
  visibleColors,
} from '../support/images';
import {magick} from '../support/magick';
import {device, filesOutsideDocuments} from '../support/stand-ins/device';

const importBytes = async (chosen, options, isWanted = () => true) => {
  device.photos.chosen = chosen;
  const table = await readPhoto(await choosePhoto(), {isWanted});
  return (
    table &&
    finish(
      createConverter(table)({
        mode: 'fit',
        threshold: 0,
        width: 64,
        height: 64,
        ...options,
      }),
    )
  );
};

afterEach(() => expect(filesOutsideDocuments()).toEqual([]));

describeWithImages('ordinary files, through the native path', () => {
  test.each(allImages())('%s matches an independent decoder', async (name) => {
    const {worst, mean} = differenceOf(
      await importBytes({bytes: imageBytes(name)}),
      expectedFit(name, 64),
    );
    // Decoders of lossy formats differ a little in how they rebuild colour.
    const lossy = /jpg|heic|lossy/.test(name);
    // Near black, one level of 16-bit linear light rounded away is 13 of sRGB.
    expect(worst).toBeLessThanOrEqual(lossy || /16\.png/.test(name) ? 13 : 4);
    expect(mean).toBeLessThan(lossy ? 1 : 0.5);
  });

  test('the fish has 142 clear cells and 6 colours', async () => {
    const fish = await importBytes(
      {bytes: imageBytes('sprites/fish.png')},
      {width: 16, height: 16, threshold: 128},
    );
    expect([256 - paintedCells(fish).length, visibleColors(fish).size]).toEqual(
      [142, 6],
    );
  });

  test('1800×1200 into 64×64 is 64×43, centred', async () => {
    const cells = paintedCells(
      await importBytes({bytes: imageBytes('exif/Landscape_6.jpg')}),
    );
    expect([cells.length, cells[0], cells.at(-1)]).toEqual([
      64 * 43,
      '0,10',
      '63,52',
    ]);
  });
});

test.each([
  [128, 128, 8],
  [128, 128, 16],
  [65, 9, 8],
  [127, 100, 16],
  [8, 8, 1],
])(
  '%i×%i exported at ×%i imports as the same bytes',
  async (width, height, scale) => {
    const art = noise(width, height, scale);
    const bytes = Buffer.from(
      encodePng(scaleNearest(art, width * scale, height * scale)),
      'base64',
    );
    expect(digest(await importBytes({bytes}, {width, height}))).toBe(
      digest(art),
    );
  },
);

describe('bad files', () => {
  const picture = writePng(noise(64, 64, 1, 255));
  const encoded = (format) => magick(picture, [`${format}:-`]);
  // iOS reads the size from the header, even of a file that is cut short.
  const sized = (bytes) => ({bytes, width: 64, height: 64});

  test.each(['png', 'jpeg', 'gif', 'webp', 'bmp'])(
    'a %s that is cut short is refused',
    async (format) => {
      const bytes = encoded(format);
      expect(paintedCells(await importBytes({bytes}))).toHaveLength(64 * 64);
      await expect(
        importBytes(sized(bytes.subarray(0, bytes.length * 0.7))),
      ).rejects.toThrow("This image can't be imported");
    },
  );

  test.each(['', 'Dear diary, today I drew a fish.'])(
    'a file holding "%s" is refused',
    async (text) => {
      await expect(importBytes({bytes: Buffer.from(text)})).rejects.toThrow(
        "This image can't be imported",
      );
    },
  );

  test('a JPEG with a long trailer, as a motion photo has, is whole', async () => {
    const bytes = encoded('jpeg');
    const padded = Buffer.concat([bytes, Buffer.alloc(200000, 7)]);
    expect(digest(await importBytes({bytes: padded}))).toBe(
      digest(await importBytes({bytes})),
    );
  });

  test.each([
    [{size: 200e6 + 1}, '200 MB'],
    [{width: 12001, height: 10000}, '120 megapixels'],
  ])('%j is refused by name, before decoding', async (claims, limit) => {
    const decode = jest.spyOn(globalThis, 'fetch').mockClear();
    await expect(importBytes({bytes: picture, ...claims})).rejects.toThrow(
      limit,
    );
    expect(decode).not.toHaveBeenCalled();
  });

  test('a cancel gives nothing, at the picker or while reading', async () => {
    expect(await choosePhoto()).toBeNull();
    expect(await importBytes({bytes: picture}, {}, () => false)).toBeNull();
  });
});
