export interface PageMetrics {
  pageHeight: number;
  /** Reserved at the top of the first page. */
  titleHeight: number;
  /** Reserved above the rows of a section, on each page that has some. */
  headingHeight: number;
}

interface MeasuredSection {
  rows: { height: number }[];
}

/** The rows of `section` that are on one page. */
export interface SectionFragment<Section extends MeasuredSection> {
  section: Section;
  rows: Section['rows'][number][];
  isContinuation: boolean;
}

/** Returns at least one page. A row is never split, and a heading is never last on its page. */
export function paginateSections<Section extends MeasuredSection>(
  sections: Section[],
  { pageHeight, titleHeight, headingHeight }: PageMetrics,
): SectionFragment<Section>[][] {
  let page: SectionFragment<Section>[] = [];
  const pages = [page];
  let usedHeight = titleHeight;

  for (const section of sections) {
    for (const [rowIndex, row] of section.rows.entries()) {
      const requiredHeight = row.height + (rowIndex === 0 ? headingHeight : 0);
      if (usedHeight + requiredHeight > pageHeight) {
        page = [];
        pages.push(page);
        usedHeight = 0;
      }
      if (page.at(-1)?.section !== section) {
        page.push({ section, rows: [], isContinuation: rowIndex > 0 });
        usedHeight += headingHeight;
      }
      page.at(-1)?.rows.push(row);
      usedHeight += row.height;
    }
  }
  return pages;
}
