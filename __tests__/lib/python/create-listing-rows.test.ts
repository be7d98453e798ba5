import { createListingRows, MAX_ROW_LENGTH } from '@/lib/python/create-listing-rows';

const getRowTexts = (code) => createListingRows(code).map((row) => row.text);

describe('createListingRows', () => {
  it('numbers every line, including blank ones', () => {
    expect(createListingRows('import car\n\npass\n')).toMatchObject([
      { lineNumber: 1, text: 'import car' },
      { lineNumber: 2, text: '' },
      { lineNumber: 3, text: 'pass' },
    ]);
  });

  it('counts CRLF as one line break', () => {
    expect(getRowTexts('a\r\nb\r\n')).toEqual(['a', 'b']);
  });

  it('keeps the color of a string that spans lines', () => {
    expect(createListingRows('"""a\nif"""')[1].tokens).toEqual([{ kind: 'string', text: 'if"""' }]);
  });

  it('continues a very long line on rows with the same line number', () => {
    expect(createListingRows(`${'x'.repeat(MAX_ROW_LENGTH)}yz\npass`)).toMatchObject([
      { lineNumber: 1, isContinuation: false },
      { lineNumber: 1, isContinuation: true, text: 'yz' },
      { lineNumber: 2, isContinuation: false },
    ]);
  });

  it('does not split an emoji between rows', () => {
    const firstRow = `${'x'.repeat(MAX_ROW_LENGTH - 1)}🚗`;
    expect(getRowTexts(`${firstRow}y`)).toEqual([firstRow, 'y']);
  });
});
