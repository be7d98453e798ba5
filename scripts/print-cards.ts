// Writes the card deck as a PDF: A4, double-sided, one of each card.
import path from 'node:path';
import { chromium } from '@playwright/test';
import { DEFAULT_PRINT_OPTIONS } from '../lib/printing/print-options';
import { findChromium } from './find-chromium';
import { loadPrintDocument } from './load-print-document';

async function writeCardsPdf(outputFile: string): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    await loadPrintDocument(page, DEFAULT_PRINT_OPTIONS);
    await page.pdf({ path: outputFile, preferCSSPageSize: true });
  } finally {
    await browser.close();
  }
}

async function main(): Promise<void> {
  const [outputFile, ...extraArguments] = process.argv.slice(2);
  if (!outputFile || extraArguments.length > 0) {
    throw new Error('Expected one argument. Usage: npm run print:cards -- <outputFile>');
  }
  await writeCardsPdf(outputFile);
  console.log(`Wrote ${path.resolve(outputFile)}`);
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
