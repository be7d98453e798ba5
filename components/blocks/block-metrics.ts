import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '@/components/ui/text';

const BASE_ROW_HEIGHT = 58;
// Each level is narrower than the last, so that a label and its value fit at depth 8 on 320 dp.
const INDENT_BY_DEPTH = [0, 18, 31, 40, 47, 53, 58, 62, 66];
const MAX_ROW_WIDTH = 560;

export const GUTTER_WIDTH = 44;
export const RIGHT_MARGIN = 14;
export const LIST_TOP_PADDING = 10;

export function getIndent(depth: number): number {
  return INDENT_BY_DEPTH[Math.min(depth, INDENT_BY_DEPTH.length - 1)]!;
}

export function getRowWidth(listWidth: number): number {
  return Math.min(listWidth, MAX_ROW_WIDTH);
}

export function useFontScale(): number {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
}

/** Every row has this height, so that a row index and a scroll offset convert without measuring. */
export function useRowHeight(): number {
  return Math.round(BASE_ROW_HEIGHT * (1 + (useFontScale() - 1) * 0.75));
}
