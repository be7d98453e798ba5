/**
 * An upper bound on the width of `text` in monospace columns. A character outside ASCII can come
 * from a wider fallback font, and the platform decides the width of a tab.
 */
export function countColumns(text: string): number {
  return text.replace(/[^\t -~]/g, 'xx').replaceAll('\t', 'xxxxxxxx').length;
}
