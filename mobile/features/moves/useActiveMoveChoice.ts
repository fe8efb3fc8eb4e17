import difference from 'lodash/difference';
import union from 'lodash/union';
import { useEffect, useEffectEvent } from 'react';
import type { Setting } from '../../services/settings/settingsStore';
import { useSetting } from '../common/useSetting';
import { useIsPremium } from '../premium/EntitlementProvider';
import { useMoveSelection } from './MoveSelectionProvider';

/** The moves, of all accounts, that the user has been able to activate; null before first launch. */
const KNOWN_MOVE_IDS_SETTING: Setting<string[] | null> = {
  key: 'knownMoveIds',
  defaultValue: null,
};

interface ActiveMoveChoice {
  /** True for a free user with several moves, one of which sync has added since the last choice. */
  isChoiceRequired: boolean;
  chooseActiveMove: (moveId: string) => void;
}

export function useActiveMoveChoice(): ActiveMoveChoice {
  const isPremium = useIsPremium();
  const { moves, activateMove } = useMoveSelection();
  const [knownMoveIds, setKnownMoveIds] = useSetting(KNOWN_MOVE_IDS_SETTING);

  const moveIds = moves.map((move) => move.id);
  const isFirstLaunch = knownMoveIds === null;
  const hasUnknownMove = !isFirstLaunch && difference(moveIds, knownMoveIds).length > 0;
  const isChoiceRequired = hasUnknownMove && !isPremium && moves.length > 1;

  const markMovesKnown = (): void => setKnownMoveIds(union(knownMoveIds, moveIds));
  const handleUnknownMoves = useEffectEvent(markMovesKnown);
  useEffect(() => {
    if (isFirstLaunch || (hasUnknownMove && !isChoiceRequired)) handleUnknownMoves();
  }, [isFirstLaunch, hasUnknownMove, isChoiceRequired]);

  return {
    isChoiceRequired,
    chooseActiveMove: (moveId) => {
      activateMove(moveId);
      markMovesKnown();
    },
  };
}
