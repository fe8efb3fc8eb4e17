import {
  fitText,
  formatDate,
  getContentDimensions,
  html,
  MOVE_TYPE_LABELS,
  paginateSections,
  wrapText,
  type CalendarDate,
  type Html,
  type Move,
  type PaperSize,
  type SectionFragment,
} from '@boxturtle/domain';
import chunk from 'lodash/chunk';
import type { PrintDocument } from '../../../services/printing/printing';
import { buildPrintDocument } from './buildPrintDocument';
import { REPORT_METRICS, REPORT_STYLE_SHEET } from './reportStyles';

export interface ReportContext {
  move: Move;
  today: CalendarDate;
  paperSize: PaperSize;
}

export interface ReportRow {
  height: number;
  content: Html;
}

export interface ReportSection {
  heading: Html;
  summary: string;
  rows: ReportRow[];
}

interface Report {
  title: string;
  /** Values by caption. */
  figures: Record<string, string | number>;
  sections: ReportSection[];
}

interface ReportEntry {
  leading: Html;
  leadingWidth: number;
  /** Replaces `leading` in each row after the first. */
  continuationLeading?: Html;
  /** At least one. */
  lines: Html[];
  trailing: Html;
  /** The height of `leading` or `trailing`, whichever is greater. */
  minHeight: number;
}

const TITLE_AREA_HEIGHT = 40;
const TITLE_FONT_SIZE = 30;
/** Two rows of this many lines fill a page. */
const MAX_ROW_LINE_COUNT = 22;

export function renderLines(text: string, width: number, className = ''): Html[] {
  return wrapText(text, width, REPORT_METRICS.fontSize).map(
    (line) => html`<p class="${className}">${line}</p>`,
  );
}

/** Returns several rows when `entry.lines` could exceed a page. */
export function buildEntryRows(entry: ReportEntry): ReportRow[] {
  const { lineHeight, rowPadding } = REPORT_METRICS;
  return chunk(entry.lines, MAX_ROW_LINE_COUNT).map((lines, index) => {
    const isFirst = index === 0;
    const height =
      Math.max(lines.length * lineHeight, isFirst ? entry.minHeight : 0) + 2 * rowPadding;
    const leading = isFirst ? entry.leading : (entry.continuationLeading ?? false);
    const content = html`<div class="row" style="height: ${height}pt">
      <div style="width: ${entry.leadingWidth}pt">${leading}</div>
      <div class="content">${lines}</div>
      ${isFirst && entry.trailing}
    </div>`;
    return { height, content };
  });
}

function renderHeader({ title, figures }: Report, move: Move, width: number): Html {
  const name = fitText(move.name, { width, height: TITLE_AREA_HEIGHT }, TITLE_FONT_SIZE);
  return html`<header>
    <p class="tag">${title}</p>
    <h1 style="font-size: ${name.fontSize}pt">
      ${name.lines.map((line) => html`<span>${line}</span>`)}
    </h1>
    <p class="secondary">
      ${formatDate(move.movingDate, 'full')} · ${MOVE_TYPE_LABELS[move.moveType]}
    </p>
    <div class="figures">
      ${Object.entries(figures).map(([caption, value]) => html`<div><b>${value}</b>${caption}</div>`)}
    </div>
  </header>`;
}

function renderFragment({ section, rows, isContinuation }: SectionFragment<ReportSection>): Html {
  return html`<div class="heading">
      ${section.heading}
      <span class="summary secondary">${isContinuation ? 'continued' : section.summary}</span>
    </div>
    ${rows.map((row) => row.content)}`;
}

/** Paginates here, because WebKit has no page margins, page numbers or repeated headings. */
export function buildReport(
  report: Report,
  { move, today, paperSize }: ReportContext,
): PrintDocument {
  const { width, height } = getContentDimensions(paperSize);
  const pageHeight = height - REPORT_METRICS.footerHeight;
  const pageFragments = paginateSections(report.sections, { ...REPORT_METRICS, pageHeight });
  const pages = pageFragments.map(
    (fragments, pageIndex) => html`
      ${pageIndex === 0 && renderHeader(report, move, width)} ${fragments.map(renderFragment)}
      <footer class="secondary">
        <span>${move.name} · Made with Boxturtle on ${formatDate(today, 'monthDayYear')}</span>
        <span>Page ${pageIndex + 1} of ${pageFragments.length}</span>
      </footer>
    `,
  );
  const title = `${report.title} – ${move.name}`;
  return buildPrintDocument({ title, paperSize, pages, styleSheet: REPORT_STYLE_SHEET });
}
