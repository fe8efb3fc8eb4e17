import { html, PAGE_MARGIN } from '@boxturtle/domain';
import { PRINT_COLORS } from '../../../shared/theme/printPalette';

/** In points. The style sheet and the pagination both derive from these. */
export const REPORT_METRICS = {
  titleHeight: 150,
  headingHeight: 42,
  footerHeight: 16,
  fontSize: 10,
  lineHeight: 14,
  rowPadding: 5,
  columnGap: 10,
  thumbnailSize: 56,
  thumbnailGap: 4,
};

export const REPORT_STYLE_SHEET = html`<style>
  .page {
    padding: ${PAGE_MARGIN}pt ${PAGE_MARGIN}pt 0;
    font-size: ${REPORT_METRICS.fontSize}pt;
    line-height: ${REPORT_METRICS.lineHeight}pt;
    white-space: nowrap;
  }
  header {
    height: ${REPORT_METRICS.titleHeight}pt;
  }
  h1 {
    display: flex;
    flex-direction: column;
    justify-content: center;
    height: 44pt;
    line-height: 1.1;
  }
  p {
    height: ${REPORT_METRICS.lineHeight}pt;
  }
  .tag {
    color: ${PRINT_COLORS.accent};
    font-size: 8pt;
    font-weight: bold;
    letter-spacing: 0.6pt;
    text-transform: uppercase;
  }
  header .tag {
    font-size: 10pt;
  }
  .figures {
    display: flex;
    margin-top: 14pt;
    padding: 12pt 16pt 10pt;
    border-radius: 10pt;
    background: ${PRINT_COLORS.accentContainer};
  }
  .figures div {
    flex: 1;
  }
  .figures b {
    display: block;
    font-size: 20pt;
    line-height: 24pt;
  }
  .heading {
    display: flex;
    align-items: center;
    gap: 7pt;
    height: ${REPORT_METRICS.headingHeight}pt;
    padding-top: 14pt;
    border-bottom: 1.5pt solid;
  }
  h2 {
    font-size: 13pt;
  }
  .heading .summary {
    margin-left: auto;
  }
  .row {
    display: flex;
    gap: ${REPORT_METRICS.columnGap}pt;
    padding-top: ${REPORT_METRICS.rowPadding}pt;
    border-bottom: 0.75pt solid ${PRINT_COLORS.divider};
  }
  .row .content {
    flex: 1;
    min-width: 0;
  }
  .box-number {
    font-size: 14pt;
    font-weight: bold;
  }
  .due-date {
    width: 64pt;
    text-align: right;
  }
  .thumbnails {
    display: flex;
    gap: ${REPORT_METRICS.thumbnailGap}pt;
  }
  img {
    width: ${REPORT_METRICS.thumbnailSize}pt;
    height: ${REPORT_METRICS.thumbnailSize}pt;
    border-radius: 4pt;
    object-fit: cover;
  }
  svg {
    flex: none;
  }
  footer {
    position: absolute;
    right: ${PAGE_MARGIN}pt;
    bottom: 12pt;
    left: ${PAGE_MARGIN}pt;
    display: flex;
    justify-content: space-between;
    font-size: 8pt;
  }
  .secondary {
    color: ${PRINT_COLORS.secondaryText};
  }
  .fragile {
    color: ${PRINT_COLORS.fragile};
  }
</style>`;
