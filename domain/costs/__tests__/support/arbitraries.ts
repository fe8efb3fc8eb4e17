import fc from 'fast-check';
import { MAX_AMOUNT_CENTS } from '../..';

export const PROPERTY_OPTIONS = { seed: 20_270_108, numRuns: 300 };

/** Favors whole amounts with one grouping separator, whose text is ambiguous. */
export const centsArbitrary = fc.oneof(
  fc.constant(0),
  fc.integer({ min: 0, max: MAX_AMOUNT_CENTS }),
  fc.nat(999_999),
  fc.nat(999_999).map((units) => units * 100),
);

export const separatorArbitrary = fc.constantFrom('.', ',');
