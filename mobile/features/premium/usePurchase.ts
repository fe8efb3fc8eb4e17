import { useMutation } from '@tanstack/react-query';
import { useServices } from '../common/useServices';
import { useSavePurchase } from './EntitlementProvider';

export type PurchaseOutcome =
  | 'purchased'
  | 'pending'
  | 'cancelled'
  | 'purchaseFailed'
  | 'restored'
  | 'nothingToRestore'
  | 'restoreFailed';

export interface Purchase {
  /** The result of the latest request; undefined before the first and while one runs. */
  outcome: PurchaseOutcome | undefined;
  isBuying: boolean;
  isRestoring: boolean;
  buyPlan: (productId: string) => void;
  restorePurchase: () => void;
}

export function usePurchase(): Purchase {
  const { billing } = useServices();
  const savePurchase = useSavePurchase();

  const buyMutation = useMutation({
    mutationFn: async (productId: string): Promise<PurchaseOutcome> => {
      const result = await billing.buy(productId);
      if (result.status === 'purchased') savePurchase(result.entitlement);
      return result.status;
    },
  });
  const restoreMutation = useMutation({
    mutationFn: async (): Promise<PurchaseOutcome> => {
      const entitlement = await billing.restore();
      savePurchase(entitlement);
      return entitlement.premium ? 'restored' : 'nothingToRestore';
    },
  });

  const buyOutcome = buyMutation.isError ? 'purchaseFailed' : buyMutation.data;
  const restoreOutcome = restoreMutation.isError ? 'restoreFailed' : restoreMutation.data;
  return {
    outcome: buyOutcome ?? restoreOutcome,
    isBuying: buyMutation.isPending,
    isRestoring: restoreMutation.isPending,
    buyPlan: (productId) => {
      restoreMutation.reset();
      buyMutation.mutate(productId);
    },
    restorePurchase: () => {
      buyMutation.reset();
      restoreMutation.mutate();
    },
  };
}
