import { html, PAPER_DIMENSIONS, type Html, type PaperSize } from '@boxturtle/domain';
import type { PrintDocument } from '../../../services/printing/printing';
import { PRINT_COLORS, PRINT_FONT_FAMILY } from '../../../shared/theme/printPalette';

interface DocumentContent {
  title: string;
  paperSize: PaperSize;
  pages: Html[];
  styleSheet?: Html;
}

/** In points. An element as tall as the paper can overflow by rounding and add a blank page. */
const PAGE_HEIGHT_TOLERANCE = 16;

/** Each of `pages` starts at the paper's top left corner, because iOS ignores `@page` margins. */
export function buildPrintDocument({
  title,
  paperSize,
  pages,
  styleSheet,
}: DocumentContent): PrintDocument {
  const { width, height } = PAPER_DIMENSIONS[paperSize];
  const { markup } = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        <style>
          @page {
            margin: 0;
          }
          * {
            box-sizing: border-box;
            margin: 0;
          }
          body {
            color: ${PRINT_COLORS.text};
            font-family: ${PRINT_FONT_FAMILY};
            -webkit-print-color-adjust: exact;
            -webkit-text-size-adjust: none;
          }
          .page {
            position: relative;
            width: ${width}pt;
            height: ${height - PAGE_HEIGHT_TOLERANCE}pt;
            overflow: hidden;
          }
          .page + .page {
            page-break-before: always;
          }
        </style>
        ${styleSheet ?? false}
      </head>
      <body>
        ${pages.map((page) => html`<div class="page">${page}</div>`)}
      </body>
    </html>`;
  return { html: markup, pageWidth: width, pageHeight: height };
}
