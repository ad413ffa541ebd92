import {device, nativeError, pathOfUri} from './device';

const REFUSALS = {
  denied: 'E_PHOTO_LIBRARY_AUTH_DENIED',
  restricted: 'E_PHOTO_LIBRARY_AUTH_RESTRICTED',
};

export const CameraRoll = {
  saveAsset: async (uri) => {
    const {access, failure, saved} = device.photos;
    const path = pathOfUri(uri);
    if (access in REFUSALS) throw nativeError(REFUSALS[access]);
    if (failure || !device.files.has(path)) {
      const message = `The operation couldn’t be completed. (PHPhotosErrorDomain error ${failure ?? 3302}.)`;
      throw nativeError('E_UNABLE_TO_SAVE', {
        domain: 'PHPhotosErrorDomain',
        message,
      });
    }
    saved.push({path, bytes: device.files.get(path)});
    // It reads the photo back, which add-only access does not allow.
    if (access === 'addOnly')
      throw nativeError('E_UNABLE_TO_SAVE', {domain: 'RCTErrorDomain'});
    return {node: {}};
  },
};
