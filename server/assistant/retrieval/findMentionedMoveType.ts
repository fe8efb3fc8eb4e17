import type { MoveType } from '@boxturtle/domain';
import { extractTerms } from './extractTerms';

const MOVE_TYPE_TERMS: [MoveType, string[]][] = [
  [
    'military',
    extractTerms(['military', 'pcs', 'ppm', 'hhg', 'dla', 'tle', 'bah', 'scra', 'tricare', 'efmp']),
  ],
  ['college', extractTerms(['college', 'dorm', 'campus', 'freshman'])],
];

/** Returns the move type that `terms` name, as in a dorm question asked from a house move. */
export function findMentionedMoveType(terms: string[]): MoveType | undefined {
  return MOVE_TYPE_TERMS.find(([, typeTerms]) =>
    typeTerms.some((term) => terms.includes(term)),
  )?.[0];
}
