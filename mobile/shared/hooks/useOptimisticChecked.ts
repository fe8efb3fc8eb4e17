import { startTransition, useOptimistic } from 'react';

/**
 * Returns the checked state of the record with `id`. It changes before `saveChecked` resolves,
 * and reverts to `isChecked` if the change is not saved.
 */
export function useOptimisticChecked(
  id: string,
  isChecked: boolean,
  saveChecked: (isChecked: boolean) => Promise<unknown>,
): [boolean, (isChecked: boolean) => void] {
  const [pendingState, setPendingState] = useOptimistic<{ id: string; value: boolean } | null>(
    null,
  );
  const setIsChecked = (value: boolean): void =>
    startTransition(async () => {
      setPendingState({ id, value });
      await saveChecked(value);
    });
  // A list recycles its rows, so `id` can change while a write is pending.
  return [pendingState?.id === id ? pendingState.value : isChecked, setIsChecked];
}
