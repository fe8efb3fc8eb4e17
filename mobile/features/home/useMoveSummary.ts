import { calculateCostTotals, calculateTaskProgress, isTaskOverdue } from '@boxturtle/domain';
import { useTasks } from '../checklist/useTasks';
import { useToday } from '../common/TodayProvider';
import { useBoxCount, useRecords } from '../common/useRecords';
import { useCurrentMove } from '../moves/MoveSelectionProvider';
import { useDaysLeft } from '../moves/useDaysLeft';

export interface MoveSummary {
  /** Negative after the move. */
  daysLeft: number;
  percentDone: number;
  overdueCount: number;
  boxCount: number;
  paidCents: number;
}

export function useMoveSummary(): MoveSummary {
  const move = useCurrentMove();
  const today = useToday();
  const daysLeft = useDaysLeft();
  const tasks = useTasks('moving');
  const costs = useRecords('cost', move.id);
  const boxCount = useBoxCount(move.id);
  return {
    daysLeft,
    percentDone: calculateTaskProgress(tasks).percentDone,
    overdueCount: tasks.filter((task) => isTaskOverdue(task, today)).length,
    boxCount,
    paidCents: calculateCostTotals(costs).paidCents,
  };
}
