import type { BlockRole } from '@/lib/program/analyze-structure';
import { getIndent } from './block-metrics';

export const TAB_HEIGHT = 7;
const TAB_OFFSET = 14;
const TAB_WIDTH = 30;
const CORNER_RADIUS = 7;
const CAP_RADIUS = 20;

export interface OutlineOptions {
  role: BlockRole;
  isStart: boolean;
  depth: number;
  width: number;
  height: number;
}

interface BlockOutline {
  /** The closed shape. */
  fillPath: string;
  /** The same shape, open where it joins the spine of its own body. */
  strokePath: string;
}

/** The notch and the tab are one curve, drawn rightward (`sign` 1) or leftward (`sign` -1). */
function createTabCurve(sign: 1 | -1): string {
  const slopeWidth = sign * 9;
  const controlX = slopeWidth / 2;
  const createSlope = (deltaY: number): string =>
    `c${controlX} 0 ${controlX} ${deltaY} ${slopeWidth} ${deltaY}`;
  return `${createSlope(TAB_HEIGHT)}h${sign * TAB_WIDTH - 2 * slopeWidth}${createSlope(-TAB_HEIGHT)}`;
}

/** SVG paths of one block. The tab extends `TAB_HEIGHT` below `height`, into the next row's notch. */
export function createBlockOutline({
  role,
  isStart,
  depth,
  width,
  height,
}: OutlineOptions): BlockOutline {
  const isProgramEnd = role === 'program-end';
  const left = getIndent(depth);
  const topLeft = role === 'else' || role === 'closer' ? getIndent(depth + 1) : left;
  const bottomLeft = role === 'else' || role === 'opener' ? getIndent(depth + 1) : left;
  const topRadius = isStart ? CAP_RADIUS : CORNER_RADIUS;
  const bottomRadius = isProgramEnd ? CAP_RADIUS : CORNER_RADIUS;

  const topEdge = isStart
    ? `Q${left} 0 ${left + CAP_RADIUS} 0`
    : `H${topLeft + TAB_OFFSET}${createTabCurve(1)}`;
  const rightEdge =
    `H${width - topRadius}Q${width} 0 ${width} ${topRadius}` +
    `V${height - bottomRadius}Q${width} ${height} ${width - bottomRadius} ${height}`;
  const bottomEdge = isProgramEnd
    ? `H${left + CAP_RADIUS}Q${left} ${height} ${left} ${height - CAP_RADIUS}`
    : `H${bottomLeft + TAB_OFFSET + TAB_WIDTH}${createTabCurve(-1)}H${bottomLeft}`;

  const startY = isStart ? CAP_RADIUS : 0;
  const endY = isProgramEnd ? height - CAP_RADIUS : height;
  const edges = `M${topLeft} ${startY}${topEdge}${rightEdge}${bottomEdge}`;
  return {
    fillPath: `${edges}H${left}V${startY}Z`,
    strokePath: `${edges}M${left} ${endY}V${startY}`,
  };
}
