import { isFreeLimitReached, type LimitedResource, type PremiumFeature } from '@boxturtle/domain';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useStackNavigation } from '../common/routes';
import { useMoveSelection } from '../moves/MoveSelectionProvider';
import { useIsPremium } from './EntitlementProvider';
import { useOpenPaywall } from './useOpenPaywall';

/**
 * Each method runs `action` at once when it is permitted, and otherwise after a purchase. A deferred
 * `action` keeps the values of the render that created it, in which `isPremium` was false.
 */
interface PremiumGuard {
  requirePremium: (feature: PremiumFeature, action: () => void) => void;
  requireEditableMove: (action: () => void) => void;
  /** Requires an editable move and a `recordCount` below the free limit. */
  requireCapacity: (resource: LimitedResource, recordCount: number, action: () => void) => void;
}

/** Call this in a screen's tree, not in a sheet's content: it resumes when the screen regains focus. */
export function usePremiumGuard(): PremiumGuard {
  const navigation = useStackNavigation();
  const isPremium = useIsPremium();
  const { isReadOnly } = useMoveSelection();
  const openPaywall = useOpenPaywall();
  const deferredActionRef = useRef<(() => void) | null>(null);

  const resumeAction = useEffectEvent(() => {
    const action = deferredActionRef.current;
    deferredActionRef.current = null;
    if (isPremium) action?.();
  });
  useEffect(() => navigation.addListener('focus', () => resumeAction()), [navigation]);

  const requirePremium: PremiumGuard['requirePremium'] = (feature, action) => {
    if (isPremium) return action();
    deferredActionRef.current = action;
    openPaywall(feature);
  };
  const requireEditableMove: PremiumGuard['requireEditableMove'] = (action) =>
    isReadOnly ? requirePremium('inactiveMove', action) : action();
  const requireCapacity: PremiumGuard['requireCapacity'] = (resource, recordCount, action) =>
    isFreeLimitReached(resource, recordCount)
      ? requirePremium(resource, action)
      : requireEditableMove(action);

  return { requirePremium, requireEditableMove, requireCapacity };
}
