import {FORMAT_VERSION, formatSchema, restore} from '../rules/records';

const KEY = 'format';
const PATH = 'format.json';

/**
 * The version is kept with the records and with the files, since either can
 * outlive the other. `stamp` writes it wherever it is missing.
 */
export const readFormat = async ({records, files}, stored) => {
  const [ofRecords, ofFiles] = [
    stored.get(KEY),
    await files.read(PATH, 'utf8'),
  ].map((text) => restore(formatSchema, text)?.version);
  const text = JSON.stringify({version: FORMAT_VERSION});
  return {
    isNewer: ofRecords > FORMAT_VERSION || ofFiles > FORMAT_VERSION,
    stamp: async () => {
      if (!ofRecords) await records.write(KEY, text);
      if (!ofFiles) await files.write(PATH, text, 'utf8');
    },
  };
};
