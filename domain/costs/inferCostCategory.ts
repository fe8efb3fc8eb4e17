import type { CostCategory } from './cost';

/** The first match wins: "Tips for the movers" is a tip, and "Truck fuel" is travel. */
const TITLE_PATTERNS: [CostCategory, RegExp][] = [
  ['tips', /\b(tips?|gratuity)\b/i],
  ['travel', /\b(fuel|tolls?|[hm]otels?|lodging|flights?|airfare|ferry|travel|trip)\b/i],
  ['supplies', /\b(box|boxes|tape|wrap|bins|markers?|straps|dolly|supplies)\b/i],
  ['movers', /\b(movers?|moving company|crew|truck|van|trailer|shipping)\b/i],
  ['deposits', /\bdeposits?\b/i],
  ['utilities', /\b(internet|wi-?fi|electric(ity)?|(gas|water|power) bill|utility|utilities)\b/i],
];

/** Returns the category that a new cost has until the user selects one. */
export function inferCostCategory(title: string): CostCategory {
  return TITLE_PATTERNS.find(([, pattern]) => pattern.test(title))?.[0] ?? 'other';
}
