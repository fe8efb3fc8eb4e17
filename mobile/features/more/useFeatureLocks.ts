import type { PremiumFeature } from '@boxturtle/domain';
import { useLazyRecords, useRecords } from '../common/useRecords';
import { useCurrentMove, useMoveSelection } from '../moves/MoveSelectionProvider';
import { useIsPremium } from '../premium/EntitlementProvider';

/** Returns a predicate. A feature that holds the user's data stays readable without premium. */
export function useFeatureLocks(): (feature: PremiumFeature) => boolean {
  const isPremium = useIsPremium();
  const { moves } = useMoveSelection();
  const move = useCurrentMove();
  const tasks = useRecords('task', move.id);
  const chatMessages = useLazyRecords('chatMessage', move.id) ?? [];

  const hasDataByFeature: Partial<Record<PremiumFeature, boolean>> = {
    moves: moves.length > 1,
    newHome: tasks.some((task) => task.list === 'newHome'),
    assistant: chatMessages.length > 0,
  };
  return (feature) => !isPremium && !hasDataByFeature[feature];
}
