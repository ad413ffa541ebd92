import {longDate} from './dates';
import {listScenes, roleName} from './scenes';
import {SLOT_NAMES} from './slots';

/**
 * Every record that refers to an artwork, as {table, record, label, cleared}.
 * `cleared` is that record without the artwork, or null if the record goes.
 * `all(table)` lists a table's records.
 */
export const usagesOf = (artworkId, all) => {
  const scenes = listScenes(all('scene'));
  const roleLabel = (role) => {
    const scene = scenes.find(({id}) => id === role.sceneId);
    return scene && `${roleName(scene, role)} in ${scene.name}`;
  };
  const find = (table, labelOf, {field = 'artworkId', kept = false} = {}) =>
    all(table)
      .filter((record) => record[field] === artworkId)
      .map((record) => ({
        table,
        record,
        label: labelOf(record),
        cleared: kept ? {...record, [field]: null} : null,
      }));

  return [
    ...find('skin', ({slotKey}) => SLOT_NAMES[slotKey]),
    ...find('scene', ({name}) => `Background of ${name}`, {
      field: 'backgroundArtworkId',
      kept: true,
    }),
    ...find('role', roleLabel, {kept: true}),
    ...find('diary', ({date}) => `Diary: ${longDate(date)}`),
    ...find('feature', ({date}) => `Today's Artwork: ${longDate(date)}`),
  ];
};
