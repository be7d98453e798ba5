import { i18n } from '../i18n/i18n';
import { createPages } from './create-sheets';
import { createPageSvg } from './page-artwork';
import { PAGE_SIZES, type PrintOptions } from './print-options';
import type { PageSize, PrintDocument } from './printer-service';
import { CARD_FONT_FAMILY } from './svg-elements';

// Each page is sized as 100 % of the paper's width, never in mm. WebKit prints a CSS pixel as
// 0.8 pt instead of 0.75 pt, so on iOS a card of "63mm" would come out 67 mm wide.
function createStyleSheet({ widthPoints, heightPoints }: PageSize, fontBase64: string): string {
  return `
    @font-face {
      font-family: ${CARD_FONT_FAMILY};
      font-display: swap;
      src: url(data:font/ttf;base64,${fontBase64});
    }
    @page { size: ${widthPoints}pt ${heightPoints}pt; margin: 0; }
    body { margin: 0; text-rendering: geometricPrecision; }
    svg { display: block; width: 100%; }
    section + section { break-before: page; }
  `;
}

export function createPrintDocument(options: PrintOptions, fontBase64: string): PrintDocument {
  const pageSize = PAGE_SIZES[options.paper];
  const pages = createPages(options).map(
    (page) => `<section>${createPageSvg(page, pageSize)}</section>`,
  );
  const title = i18n.t('printing.documentTitle');
  const html = `<!doctype html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8">
        <title>${title}</title>
        <style>${createStyleSheet(pageSize, fontBase64)}</style>
      </head>
      <body>${pages.join('')}</body>
    </html>`;
  // A file name without spaces needs no escaping in the file URI.
  return { html, pageSize, fileName: `${title.replaceAll(' ', '-')}.pdf` };
}
