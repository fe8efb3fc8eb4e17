/** Unicode encodes the decimal digits of every script as consecutive code points from 0 to 9. */
function convertToAsciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (/\p{Nd}/u.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return String(offset % 10);
}

/** Replaces the digits that a localized keyboard types with ASCII digits. */
export function normalizeDigits(text: string): string {
  return text.replace(/(?!\d)\p{Nd}/gu, convertToAsciiDigit);
}
