export function formatAmount(cents: number, currency: string, languageTag: string): string {
  return new Intl.NumberFormat(languageTag, { style: 'currency', currency }).format(cents / 100);
}
