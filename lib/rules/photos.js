export const MAX_PHOTO_BYTES = 200e6;
export const MAX_PHOTO_PIXELS = 120e6;

/** A photo with a longer side than this is scaled down before it is read. */
export const MAX_DECODED_SIDE = 4096;
const DOWNSCALED_SIDE = 2048;

export const PHOTO_PROBLEMS = {
  denied: 'Allow photo access in Settings to import',
  unreadable: "This image can't be imported",
  tooHeavy: `This file is over the limit of ${MAX_PHOTO_BYTES / 1e6} MB`,
  tooLarge: `This image is over the limit of ${MAX_PHOTO_PIXELS / 1e6} megapixels`,
  noHeic: "This browser can't read HEIC photos. Save it as a JPEG or PNG first",
};

/** A problem with a message for the person, named as in PHOTO_PROBLEMS. */
export class PhotoError extends Error {
  constructor(problem) {
    super(PHOTO_PROBLEMS[problem]);
    this.problem = problem;
  }
}

export const isOversized = ({width, height}) =>
  Math.max(width, height) > MAX_DECODED_SIDE;

export const downscaledSize = ({width, height}) => {
  const scale = Math.min(1, DOWNSCALED_SIDE / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
};
