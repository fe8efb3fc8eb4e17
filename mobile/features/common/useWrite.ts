import { PremiumRequiredError } from '@boxturtle/domain';
import useLatestCallback from 'use-latest-callback';
import { RecordWriter } from '../../repositories/recordWriter';
import { useMoveSelection } from '../moves/MoveSelectionProvider';
import { useIsPremium } from '../premium/EntitlementProvider';
import { useOpenPaywall } from '../premium/useOpenPaywall';
import { useAccountStorage } from './useAccountStorage';
import { SAVE_ERROR_MESSAGE, useReportError } from './useReportError';

export type WriteOperation = (writer: RecordWriter) => Promise<unknown>;

/**
 * Returns a function that runs `operation` in one transaction and resolves to whether it was
 * committed, after the affected queries have refreshed. It never rejects: a premium restriction
 * opens the Paywall, and any other failure shows a message.
 */
export function useWrite(): (operation: WriteOperation) => Promise<boolean> {
  const { recordStore } = useAccountStorage();
  const isPremium = useIsPremium();
  const activeMoveId = useMoveSelection().activeMove?.id ?? null;
  const openPaywall = useOpenPaywall();
  const reportError = useReportError();

  // An action that `usePremiumGuard` deferred runs after `isPremium` has changed.
  return useLatestCallback(async (operation: WriteOperation) => {
    try {
      await recordStore.runTransaction((transaction) =>
        operation(new RecordWriter(transaction, { isPremium, activeMoveId }, new Date())),
      );
      return true;
    } catch (error) {
      if (error instanceof PremiumRequiredError) openPaywall(error.feature);
      else reportError(error, SAVE_ERROR_MESSAGE);
      return false;
    }
  });
}
