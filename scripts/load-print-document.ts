import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { createPrintDocument } from '../lib/printing/create-print-document';
import type { PrintOptions } from '../lib/printing/print-options';

const FONT_PATH = require.resolve('@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf');

/** Shows the document that the app prints in a Chromium `page`. */
export async function loadPrintDocument(page: Page, options: PrintOptions): Promise<void> {
  const { html } = createPrintDocument(options, await readFile(FONT_PATH, 'base64'));
  await page.setContent(html);
}
