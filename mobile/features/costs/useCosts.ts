import type { Cost } from '@boxturtle/domain';
import { useRecords } from '../common/useRecords';
import { useCurrentMove } from '../moves/MoveSelectionProvider';

export function useCosts(): Cost[] {
  return useRecords('cost', useCurrentMove().id);
}
