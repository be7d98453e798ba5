import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { PrintDocument, PrinterService, PrintResult } from '@/lib/printing/printer-service';

// iOS rejects with this code when the print dialog is closed without printing.
const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

async function loadCardFont(): Promise<string> {
  const { localUri } = await Asset.fromModule(Nunito_800ExtraBold).downloadAsync();
  if (!localUri) throw new Error('The Nunito_800ExtraBold asset has no localUri.');
  return new File(localUri).base64();
}

/** Returns the PDF's URI. Each call replaces the previous PDF, so the cache holds only one. */
async function renderPdf({ html, pageSize, fileName }: PrintDocument): Promise<string> {
  const { uri } = await printToFileAsync({
    html,
    width: pageSize.widthPoints,
    height: pageSize.heightPoints,
    // Android's WebView otherwise applies the system font scale to the cards' text.
    textZoom: 100,
  });
  const namedFile = new File(Paths.cache, fileName);
  await new File(uri).move(namedFile, { overwrite: true });
  return namedFile.uri;
}

async function printDocument(document: PrintDocument): Promise<PrintResult> {
  // Given HTML instead of a PDF, Android would lay it out again for the printer's default paper.
  const uri = await renderPdf(document);
  try {
    await printAsync({ uri });
    return 'submitted';
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === PRINT_CANCELLED_CODE) {
      return 'cancelled';
    }
    throw error;
  }
}

async function shareDocument(document: PrintDocument): Promise<void> {
  await shareAsync(await renderPdf(document), {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
}

export function createDevicePrinter(): PrinterService {
  return { loadCardFont, printDocument, shareDocument };
}
