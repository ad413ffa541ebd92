import {MARGIN} from './theme';

export const TILE_SPACING = 12;

/** How many tiles of about that width go across a screen, and how wide each is. */
export const tilingOf = (width, leastTile, leastColumns = 2) => {
  const room = width - 2 * MARGIN + TILE_SPACING;
  const columns = Math.max(
    leastColumns,
    Math.floor(room / (leastTile + TILE_SPACING)),
  );
  return {columns, tile: Math.floor(room / columns) - TILE_SPACING};
};

export const tileStyles = {
  page: {padding: MARGIN, paddingTop: 8, gap: MARGIN},
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: TILE_SPACING},
};
