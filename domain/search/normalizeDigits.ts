/** The code points of zero in Arabic, Persian, the Indic scripts, Thai, Lao, Burmese and Khmer. */
const ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0x1040,
  0x17e0,
];

/** Replaces the digits that a localized keyboard types with ASCII digits. */
export function normalizeDigits(text: string): string {
  return text.replace(/(?!\d)\p{Nd}/gu, (digit) => {
    const values = ZERO_CODE_POINTS.map((zero) => digit.charCodeAt(0) - zero);
    return values.find((value) => value >= 0 && value <= 9)?.toString() ?? digit.normalize('NFKC');
  });
}
