import {shiftDate} from './dates';

const AVOIDED_DAYS = 7;

/**
 * The id of the artwork to feature on a day, or null if there is none.
 * `get(table, date)` gives a diary entry or a stored feature.
 */
export const pickFeature = ({today, artworks, get, random = Math.random}) => {
  const ids = artworks.filter(({damaged}) => !damaged).map(({id}) => id);
  const settled = ['diary', 'feature']
    .map((table) => get(table, today)?.artworkId)
    .find((id) => ids.includes(id));
  if (settled || ids.length === 0) return settled ?? null;

  const latestFirst = Array.from(
    {length: AVOIDED_DAYS},
    (_, back) => get('feature', shiftDate(today, {days: -1 - back}))?.artworkId,
  );
  const fresh = ids.filter((id) => !latestFirst.includes(id));
  return fresh.length > 0
    ? fresh[Math.floor(random() * fresh.length)]
    : ids.reduce((a, b) =>
        latestFirst.indexOf(b) > latestFirst.indexOf(a) ? b : a,
      );
};
