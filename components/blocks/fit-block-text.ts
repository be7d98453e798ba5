const BASE_FONT_SIZE = 19;
const MIN_FONT_SIZE = 13;
const MAX_VALUE_FONT_SIZE = 24;
/** The width of a character of Nunito ExtraBold, in em, averaged over the widest labels. */
const CHARACTER_WIDTH = 0.58;
const MAX_PILL_WIDTH_FRACTION = 0.72;
const MAX_PILL_LINE_COUNT = 2;

/** In em. iOS clips Nunito's ascenders below 1.1. */
export const LINE_HEIGHT = 1.15;
/** On each side of the value, in em. */
export const PILL_PADDING = 0.6;
/** The width that a color swatch adds to the pill, in em. */
export const SWATCH_WIDTH = 1.4;

interface BlockText {
  label: string;
  /** Empty for a block without a pill. */
  value: string;
  hasSwatch: boolean;
}

interface Size {
  width: number;
  height: number;
}

interface BlockTextLayout {
  labelFontSize: number;
  valueFontSize: number;
  maxPillWidth: number;
}

/** Returns Infinity if one word of `text` is wider than `width`. */
function countLines(text: string, fontSize: number, width: number): number {
  const columnCount = width / (fontSize * CHARACTER_WIDTH);
  let lineCount = 0;
  let lineLength = Infinity;
  for (const word of text.split(' ')) {
    if (word.length > columnCount) return Infinity;
    lineLength += 1 + word.length;
    if (lineLength > columnCount) {
      lineCount += 1;
      lineLength = word.length;
    }
  }
  return lineCount;
}

function getValueFontSize(labelFontSize: number): number {
  return Math.min(Math.max(Math.round(labelFontSize * 0.85), MIN_FONT_SIZE), MAX_VALUE_FONT_SIZE);
}

function canFitText({ label, value, hasSwatch }: BlockText, fontSize: number, size: Size): boolean {
  const valueFontSize = getValueFontSize(fontSize);
  const pillInset = (2 * PILL_PADDING + (hasSwatch ? SWATCH_WIDTH : 0)) * valueFontSize;
  const maxValueWidth = size.width * MAX_PILL_WIDTH_FRACTION - pillInset;
  const valueWidth = Math.min(value.length * CHARACTER_WIDTH * valueFontSize, maxValueWidth);
  const labelWidth = value === '' ? size.width : size.width - valueWidth - pillInset;
  return (
    countLines(value, valueFontSize, maxValueWidth) <= MAX_PILL_LINE_COUNT &&
    countLines(label, fontSize, labelWidth) * fontSize * LINE_HEIGHT <= size.height
  );
}

/**
 * Finds the largest font sizes, up to those of `fontScale`, at which the label and the value fit
 * side by side in `size` without breaking a word. `adjustsFontSizeToFit` does break words, and on
 * iOS it can shrink text that has a line height to 4 pt.
 */
export function fitBlockText(text: BlockText, size: Size, fontScale: number): BlockTextLayout {
  let fontSize = Math.round(BASE_FONT_SIZE * fontScale);
  while (fontSize > MIN_FONT_SIZE && !canFitText(text, fontSize, size)) fontSize -= 1;
  return {
    labelFontSize: fontSize,
    valueFontSize: getValueFontSize(fontSize),
    maxPillWidth: size.width * MAX_PILL_WIDTH_FRACTION,
  };
}
