import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { createDevicePrinter } from '@/adapters/printer';

/** File contents by URI. */
const mockFiles = new Map();

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///font.ttf' }) }) },
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(...segments) {
      this.uri = segments.join('/');
    }
    async base64() {
      return btoa(mockFiles.get(this.uri));
    }
    async move(destination, options) {
      if (mockFiles.has(destination.uri) && !options?.overwrite) throw new Error('File exists.');
      mockFiles.set(destination.uri, mockFiles.get(this.uri));
      mockFiles.delete(this.uri);
    }
  },
}));

const PDF_URI = 'file:///cache/cards.pdf';
const DOCUMENT = {
  html: '<p>cards</p>',
  pageSize: { widthPoints: 595, heightPoints: 842 },
  fileName: 'cards.pdf',
};
const printer = createDevicePrinter();

const createCodedError = (code) => Object.assign(new Error(code), { code });

beforeEach(() => {
  mockFiles.clear();
  printAsync.mockReset();
  printToFileAsync.mockImplementation(async ({ html }) => {
    const uri = `file:///cache/Print/${mockFiles.size}.pdf`;
    mockFiles.set(uri, html);
    return { uri };
  });
});

describe('the device printer', () => {
  it('reads the bundled font as base64', async () => {
    mockFiles.set('file:///font.ttf', 'glyphs');
    expect(await printer.loadCardFont()).toBe(btoa('glyphs'));
  });

  it('renders at the page size of the document, without text zoom', async () => {
    await printer.printDocument(DOCUMENT);
    expect(printToFileAsync).toHaveBeenLastCalledWith({
      html: DOCUMENT.html,
      width: 595,
      height: 842,
      textZoom: 100,
    });
  });

  it('prints the rendered PDF instead of the HTML', async () => {
    expect(await printer.printDocument(DOCUMENT)).toBe('submitted');
    expect(printAsync).toHaveBeenCalledWith({ uri: PDF_URI });
  });

  it('reports a closed iOS print dialog as cancelled', async () => {
    printAsync.mockRejectedValue(createCodedError('ERR_PRINT_INCOMPLETE'));
    expect(await printer.printDocument(DOCUMENT)).toBe('cancelled');
  });

  it('rejects when the print job fails', async () => {
    printAsync.mockRejectedValue(createCodedError('ERR_PRINTING_JOB_FAILED'));
    await expect(printer.printDocument(DOCUMENT)).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
  });

  it('shares the PDF under the name of the document', async () => {
    await printer.shareDocument(DOCUMENT);
    expect(shareAsync).toHaveBeenCalledWith(
      PDF_URI,
      expect.objectContaining({ mimeType: 'application/pdf' }),
    );
  });

  it('keeps only the latest PDF in the cache', async () => {
    await printer.shareDocument(DOCUMENT);
    await printer.shareDocument({ ...DOCUMENT, html: '<p>latest</p>' });
    expect([...mockFiles]).toEqual([[PDF_URI, '<p>latest</p>']]);
  });
});
