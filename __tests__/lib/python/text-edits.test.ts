import {
  getCaretLocation,
  indentLines,
  insertStatement,
  insertText,
  outdentLines,
} from '@/lib/python/text-edits';

/** In `markedText`, one "|" is the caret and two enclose the selection. */
function parseMarkedText(markedText) {
  const start = markedText.indexOf('|');
  const end = Math.max(start, markedText.lastIndexOf('|') - 1);
  return { text: markedText.replaceAll('|', ''), selection: { start, end } };
}

describe('insertText', () => {
  it.each([
    ['inserts at the caret', 'a|b', 'a(|b'],
    ['replaces the selection', 'a|bc|d', 'a(|d'],
  ])('%s', (_, before, after) => {
    expect(insertText(parseMarkedText(before), '(')).toEqual(parseMarkedText(after));
  });
});

describe('insertStatement', () => {
  it.each([
    ['adds a line below the caret', 'a|a\nb', 'aa\nbeep()|\nb'],
    ['fills a blank line', 'a\n    |\nb', 'a\n    beep()|\nb'],
    ['keeps the indentation', '    a|', '    a\n    beep()|'],
    ['indents below a line that opens a body', '|if a:  # b', 'if a:  # b\n    beep()|'],
    ['ignores a colon in a comment', 'a  # note:|', 'a  # note:\nbeep()|'],
  ])('%s', (_, before, after) => {
    expect(insertStatement(parseMarkedText(before), 'beep()')).toEqual(parseMarkedText(after));
  });
});

describe('indentLines', () => {
  it.each([
    ['indents the line of the caret', 'a\nb|b\nc', 'a\n    b|b\nc'],
    ['indents an empty first line', '|\na', '    |\na'],
    ['indents every selected line', 'a|a\nb|b\nc', '    a|a\n    b|b\nc'],
    ['leaves the line after a selected line break', '|a\n|b', '    |a\n|b'],
  ])('%s', (_, before, after) => {
    expect(indentLines(parseMarkedText(before))).toEqual(parseMarkedText(after));
  });
});

describe('outdentLines', () => {
  it.each([
    ['removes one level', '        a|', '    a|'],
    ['keeps the caret on its line', 'a\n|    b', 'a\n|b'],
    ['leaves a line with no indentation', 'a|', 'a|'],
  ])('%s', (_, before, after) => {
    expect(outdentLines(parseMarkedText(before))).toEqual(parseMarkedText(after));
  });
});

describe('getCaretLocation', () => {
  it('counts lines and columns from zero', () => {
    expect(getCaretLocation('ab\ncde', 5)).toEqual({ lineIndex: 1, columnIndex: 2 });
  });
});
