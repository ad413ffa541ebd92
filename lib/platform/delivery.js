import * as fs from '@dr.pogodin/react-native-fs';
import {CameraRoll} from '@react-native-camera-roll/camera-roll';
import {Share} from 'react-native';

import {newId} from '../rules/ids';

const FOLDER = `${fs.TemporaryDirectoryPath}/exports`;
const SPARE_BYTES = 1e6;
const REFUSALS = [
  'E_PHOTO_LIBRARY_AUTH_DENIED',
  'E_PHOTO_LIBRARY_AUTH_RESTRICTED',
];
const PHOTOS_IS_FULL = /PHPhotosErrorDomain\D+3305/;

const tidy = (path) => fs.unlink(path).catch(() => {});

// Share may never settle, so nothing waits for it. The next export tidies up.
const share = ({uri, folder}) => {
  const done = () => tidy(folder);
  Share.share({url: uri}).then(done, done);
  return 'shared';
};

const saveToPhotos = async (file) => {
  try {
    await CameraRoll.saveAsset(file.uri, {type: 'photo'});
  } catch (error) {
    if (REFUSALS.includes(error.code)) return share(file);
    // With add-only access it saves, and then fails to read the photo back.
    if (error.code !== 'E_UNABLE_TO_SAVE' || error.domain !== 'RCTErrorDomain')
      throw error;
  }
  await tidy(file.folder);
  return 'saved';
};

const throughFile = (deliver) => async (name, base64) => {
  const folder = `${FOLDER}/${newId()}`;
  const path = `${folder}/${name}`;
  try {
    await tidy(FOLDER);
    await fs.mkdir(folder);
    await fs.writeFile(path, base64, 'base64');
    return await deliver({uri: encodeURI(`file://${path}`), folder});
  } catch (error) {
    // writeFile calls every failure ENOENT, so ask the disk.
    const {freeSpace} = await fs.getFSInfo();
    await tidy(folder);
    if (
      freeSpace < base64.length + SPARE_BYTES ||
      PHOTOS_IS_FULL.test(error.message)
    )
      return 'full';
    throw error;
  }
};

/**
 * The ways to hand over a PNG, by the name of their button. Each takes a file
 * name and base64, and resolves with saved, shared, downloaded or full.
 */
export const DELIVERIES = {
  Share: throughFile(share),
  Export: throughFile(saveToPhotos),
};
