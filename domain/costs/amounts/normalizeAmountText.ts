/** Unicode encodes the decimal digits of every script as consecutive code points from 0 to 9. */
function convertToAsciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (/\p{Nd}/u.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return String(offset % 10);
}

/** Converts digits, spaces, apostrophes and dashes to ASCII, and removes invisible characters. */
export function normalizeAmountText(text: string): string {
  return (
    text
      .replace(/\p{Cf}/gu, '')
      .replace(/[’‘ʼ´`′\u066C]/g, "'")
      // Superscripts and fractions are excluded: NFKC would turn "10²" into "102".
      .replace(/\P{No}+/gu, (segment) => segment.normalize('NFKC'))
      .replace(/[\p{Pd}\u2212]/gu, '-')
      .replace(/\u060C/g, ',')
      .replace(/\p{Nd}/gu, convertToAsciiDigit)
      .trim()
  );
}
