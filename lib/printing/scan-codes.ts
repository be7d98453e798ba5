import JsBarcode from 'jsbarcode';
import { getMarkerCells } from '../aruco/dictionary';
import { createElement, PRINT_COLORS } from './svg-elements';

/** 0.423 mm: exactly 5 dots at 300 dpi and 10 at 600 dpi, so a printer keeps the bar ratios. */
const BARCODE_MODULE_WIDTH = (254 / 300) * 5;

/** Path data with a rectangle of height 1 at `rowIndex` for each run of "1" in `bits`. */
function createRunsPath(bits: string, rowIndex: number): string {
  return [...bits.matchAll(/1+/g)]
    .map(({ 0: run, index }) => `M${index} ${rowIndex}h${run.length}v1h-${run.length}z`)
    .join('');
}

/** The caller keeps one cell (`size` / 6) around the marker white. */
export function drawMarker(
  markerId: number,
  { left, top, size }: { left: number; top: number; size: number },
): string {
  const cells = getMarkerCells(markerId);
  // One path for all black cells, because separate shapes leave hairlines between them.
  const pathData = cells
    .map((row) => row.map((isWhite) => (isWhite ? '0' : '1')).join(''))
    .map(createRunsPath)
    .join('');
  return createElement('path', {
    d: pathData,
    fill: PRINT_COLORS.black,
    transform: `translate(${left} ${top}) scale(${size / cells.length})`,
  });
}

/** Returns one character for each module: "1" for a bar and "0" for a space. */
function encodeCode128(text: string): string {
  const output: { encodings: { data: string }[] } = { encodings: [] };
  JsBarcode(output, text, { format: 'CODE128' });
  return output.encodings.map(({ data }) => data).join('');
}

/** The caller keeps ten modules (4.3 mm) white on the left and on the right of the barcode. */
export function drawBarcode(
  text: string,
  { centerX, top, height }: { centerX: number; top: number; height: number },
): string {
  const modules = encodeCode128(text);
  const left = centerX - (modules.length * BARCODE_MODULE_WIDTH) / 2;
  return createElement('path', {
    d: createRunsPath(modules, 0),
    fill: PRINT_COLORS.black,
    transform: `translate(${left} ${top}) scale(${BARCODE_MODULE_WIDTH} ${height})`,
  });
}
