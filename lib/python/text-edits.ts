import { INDENT } from './generate-python';

/** UTF-16 indices into the text, as `TextInput` reports them. */
export interface TextSelection {
  start: number;
  end: number;
}

export interface EditorText {
  text: string;
  selection: TextSelection;
}

function getLineStart(text: string, index: number): number {
  return text.slice(0, index).lastIndexOf('\n') + 1;
}

/** The 0-based line and column of `index`. */
export function getCaretLocation(
  text: string,
  index: number,
): { lineIndex: number; columnIndex: number } {
  return {
    lineIndex: text.slice(0, index).split('\n').length - 1,
    columnIndex: index - getLineStart(text, index),
  };
}

/** Replaces the whole text and keeps the caret's index, as far as `text` reaches. */
export function replaceText({ selection }: EditorText, text: string): EditorText {
  const caretIndex = Math.min(selection.start, text.length);
  return { text, selection: { start: caretIndex, end: caretIndex } };
}

/** Replaces the selection with `insertedText` and puts the caret after it. */
export function insertText({ text, selection }: EditorText, insertedText: string): EditorText {
  const caretIndex = selection.start + insertedText.length;
  return {
    text: text.slice(0, selection.start) + insertedText + text.slice(selection.end),
    selection: { start: caretIndex, end: caretIndex },
  };
}

/** Adds `statement` as a new line below the caret's line, or in that line if it is blank. */
export function insertStatement({ text, selection }: EditorText, statement: string): EditorText {
  const lineStart = getLineStart(text, selection.end);
  const [line = ''] = text.slice(lineStart).split('\n', 1);
  const lineEnd = lineStart + line.length;
  const atLineEnd = { text, selection: { start: lineEnd, end: lineEnd } };
  if (line.trim() === '') return insertText(atLineEnd, statement);

  const indentation = line.slice(0, line.length - line.trimStart().length);
  const opensBody = /^[^#]*:\s*(#|$)/.test(line);
  return insertText(atLineEnd, `\n${indentation}${opensBody ? INDENT : ''}${statement}`);
}

/** Applies `editLine` to each selected line. The selection stays on the same characters. */
function editSelectedLines(
  { text, selection }: EditorText,
  editLine: (line: string) => string,
): EditorText {
  const firstLineStart = getLineStart(text, selection.start);
  // A selection that ends just after a line break does not include the next line.
  const lastSelectedIndex = Math.max(selection.start, selection.end - 1);
  const lineBreakIndex = text.indexOf('\n', lastSelectedIndex);
  const lastLineEnd = lineBreakIndex === -1 ? text.length : lineBreakIndex;

  const lines = text.slice(firstLineStart, lastLineEnd).split('\n');
  const editedText =
    text.slice(0, firstLineStart) + lines.map(editLine).join('\n') + text.slice(lastLineEnd);
  const [firstLine = ''] = lines;
  const firstLineGrowth = editLine(firstLine).length - firstLine.length;
  const start = Math.max(firstLineStart, selection.start + firstLineGrowth);
  const end = Math.max(start, selection.end + editedText.length - text.length);
  return { text: editedText, selection: { start, end } };
}

export function indentLines(editorText: EditorText): EditorText {
  return editSelectedLines(editorText, (line) => INDENT + line);
}

export function outdentLines(editorText: EditorText): EditorText {
  return editSelectedLines(editorText, (line) => line.replace(/^( {1,4}|\t)/, ''));
}
