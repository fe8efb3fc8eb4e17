export interface Dimensions {
  width: number;
  height: number;
}

export type PaperSize = 'letter' | 'a4';

/** In points (1/72 in). A4 is rounded, because Android takes integer page sizes. */
export const PAPER_DIMENSIONS: Record<PaperSize, Dimensions> = {
  letter: { width: 612, height: 792 },
  a4: { width: 595, height: 842 },
};

/** In points; wider than the unprintable border of a home printer. */
export const PAGE_MARGIN = 36;

/** The regions whose `paperSize` is US-Letter in Unicode CLDR. */
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getDefaultPaperSize(regionCode: string | null): PaperSize {
  return regionCode === null || LETTER_REGION_CODES.includes(regionCode) ? 'letter' : 'a4';
}

/** Returns the area of `paperSize` inside `PAGE_MARGIN`. */
export function getContentDimensions(paperSize: PaperSize): Dimensions {
  const { width, height } = PAPER_DIMENSIONS[paperSize];
  return { width: width - 2 * PAGE_MARGIN, height: height - 2 * PAGE_MARGIN };
}
