import type { Move } from '@boxturtle/domain';
import {
  createContext,
  useEffect,
  useEffectEvent,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useRequiredContext } from '../../shared/hooks/useRequiredContext';
import { useAccountStorage } from '../common/useAccountStorage';
import { useAllRecords } from '../common/useRecords';
import { useSetting } from '../common/useSetting';
import { useIsPremium } from '../premium/EntitlementProvider';

interface MoveSelection {
  moves: Move[];
  /** The one move that a free user can edit; undefined while no move exists. */
  activeMove: Move | undefined;
  /** The move on screen: `activeMove`, or another move that a free user has opened read-only. */
  currentMove: Move | undefined;
  isReadOnly: boolean;
  activateMove: (moveId: string) => void;
  /** Shows the move; it becomes the active one only with premium. */
  openMove: (moveId: string) => void;
}

const MoveSelectionContext = createContext<MoveSelection | null>(null);

export function useMoveSelection(): MoveSelection {
  return useRequiredContext(MoveSelectionContext, 'MoveSelectionContext');
}

/** For screens that are mounted only while a move exists. */
export function useCurrentMove(): Move {
  const { currentMove } = useMoveSelection();
  if (!currentMove) throw new Error('useCurrentMove requires a move, but currentMove is undefined');
  return currentMove;
}

export function MoveSelectionProvider({ children }: PropsWithChildren): ReactElement {
  const { storageName } = useAccountStorage();
  const isPremium = useIsPremium();
  const moveRecords = useAllRecords('move');
  const [activeMoveId, setActiveMoveId] = useSetting<string | null>({
    key: `activeMoveId:${storageName}`,
    defaultValue: null,
  });
  const [viewedMoveId, setViewedMoveId] = useState<string | null>(null);

  const moves = moveRecords.filter((move) => !move.deleted);
  const activeMove = moves.find((move) => move.id === activeMoveId) ?? moves[0];
  const currentMove = moves.find((move) => move.id === viewedMoveId) ?? activeMove;

  const activateMove = (moveId: string): void => {
    setActiveMoveId(moveId);
    setViewedMoveId(null);
  };

  // A purchase activates the move that was open read-only.
  const activateViewedMove = useEffectEvent(() => {
    if (viewedMoveId !== null) setActiveMoveId(viewedMoveId);
  });
  useEffect(() => {
    if (isPremium) activateViewedMove();
  }, [isPremium]);

  const selection = {
    moves,
    activeMove,
    currentMove,
    isReadOnly: !isPremium && currentMove !== activeMove,
    activateMove,
    openMove: isPremium ? activateMove : setViewedMoveId,
  };
  return <MoveSelectionContext value={selection}>{children}</MoveSelectionContext>;
}
