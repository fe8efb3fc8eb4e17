import type { MoveType } from '../moves';

/** `moves` counts per account; the others count per move. */
export const FREE_LIMITS = { moves: 1, customTasks: 5, boxes: 20, costs: 10 } as const;
export type LimitedResource = keyof typeof FREE_LIMITS;

export type PremiumFeature =
  | LimitedResource
  | 'moveTypes'
  | 'inactiveMove'
  | 'moveDay'
  | 'budgetReport'
  | 'newHome'
  | 'assistant'
  | 'shareCard';

export function isPremiumMoveType(moveType: MoveType): boolean {
  return moveType !== 'apartment' && moveType !== 'house';
}

export function isFreeLimitReached(resource: LimitedResource, recordCount: number): boolean {
  return recordCount >= FREE_LIMITS[resource];
}

export class PremiumRequiredError extends Error {
  constructor(readonly feature: PremiumFeature) {
    super(`feature "${feature}" requires a premium entitlement`);
    this.name = 'PremiumRequiredError';
  }
}
