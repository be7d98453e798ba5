const MAX_COLUMN_COUNT = 4;
const MIN_COLUMN_WIDTH = 150;
/** The width that the longest word of a label needs, with its tile's margins, at font scale 1. */
const LABEL_COLUMN_WIDTH = 120;

export function getColumnCount(gridWidth: number, fontScale: number): number {
  const columnWidth = Math.max(MIN_COLUMN_WIDTH, LABEL_COLUMN_WIDTH * fontScale);
  return Math.min(MAX_COLUMN_COUNT, Math.max(1, Math.floor(gridWidth / columnWidth)));
}
