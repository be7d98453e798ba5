import { INDENT } from './generate-python';
import { tokenizePython, type Token } from './tokenize-python';

/** iOS draws nothing for a text view that is wider than the GPU's largest texture. */
export const MAX_ROW_LENGTH = 160;

export interface ListingRow {
  /** 1-based. The rows of a line that is longer than `MAX_ROW_LENGTH` share its number. */
  lineNumber: number;
  isContinuation: boolean;
  tokens: Token[];
  /** The tokens' texts, joined. */
  text: string;
}

function createRow(lineNumber: number, isContinuation: boolean): ListingRow {
  return { lineNumber, isContinuation, tokens: [], text: '' };
}

/** Moves `index` forward if it lies between the two halves of a surrogate pair. */
function alignToCodePoint(text: string, index: number): number {
  return (text.codePointAt(index - 1) ?? 0) > 0xffff ? index + 1 : index;
}

/** Lays `code` out as rows of tokens. A final line break does not add an empty row. */
export function createListingRows(code: string): ListingRow[] {
  const displayedCode = code.replace(/\r\n?/g, '\n').replace(/\n$/, '').replaceAll('\t', INDENT);
  let row = createRow(1, false);
  const rows = [row];

  function startRow(lineNumber: number, isContinuation: boolean): void {
    row = createRow(lineNumber, isContinuation);
    rows.push(row);
  }

  for (const { kind, text } of tokenizePython(displayedCode)) {
    text.split('\n').forEach((segment, segmentIndex) => {
      if (segmentIndex > 0) startRow(row.lineNumber + 1, false);
      let remainingText = segment;
      while (remainingText !== '') {
        if (row.text.length >= MAX_ROW_LENGTH) startRow(row.lineNumber, true);
        const endIndex = alignToCodePoint(remainingText, MAX_ROW_LENGTH - row.text.length);
        const rowText = remainingText.slice(0, endIndex);
        row.tokens.push({ kind, text: rowText });
        row.text += rowText;
        remainingText = remainingText.slice(endIndex);
      }
    });
  }
  return rows;
}
