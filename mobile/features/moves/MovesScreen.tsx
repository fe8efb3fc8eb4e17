import { sortMoves, type Move } from '@boxturtle/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../shared/theme';
import { Button, MessageView, ScreenLayout } from '../../shared/ui';
import type { ScreenProps } from '../common/routes';
import { useToday } from '../common/TodayProvider';
import { useIsPremium } from '../premium/EntitlementProvider';
import { PremiumBanner } from '../premium/PremiumBanner';
import { usePremiumGuard } from '../premium/usePremiumGuard';
import { MoveCard } from './MoveCard';
import { useMoveSelection } from './MoveSelectionProvider';

const ACTIVE_TAG = { label: 'Active', tint: 'green' } as const;
const READ_ONLY_TAG = { label: 'Read-only', tint: 'orange', icon: 'lock' } as const;

export function MovesScreen({ navigation }: ScreenProps<'Moves'>): ReactElement {
  const { moves, activeMove, currentMove, openMove } = useMoveSelection();
  const today = useToday();
  const isPremium = useIsPremium();
  const { requirePremium } = usePremiumGuard();
  const inactiveTag = isPremium ? undefined : READ_ONLY_TAG;

  const showMove = (move: Move): void => {
    openMove(move.id);
    navigation.popTo('Home', { screen: 'Checklist' });
  };

  return (
    <ScreenLayout
      title="Your moves"
      footer={
        <Button
          label="New move"
          icon={isPremium ? 'plus' : 'lock'}
          aria-label={isPremium ? 'New move' : 'New move, locked'}
          onPress={() => requirePremium('moves', () => navigation.navigate('NewMove'))}
        />
      }
    >
      <View role="radiogroup" aria-label="Your moves" style={styles.list}>
        {sortMoves(moves, today).map((move) => (
          <MoveCard
            key={move.id}
            move={move}
            isSelected={move === currentMove}
            tag={move === activeMove ? ACTIVE_TAG : inactiveTag}
            onPress={() => showMove(move)}
          />
        ))}
      </View>
      {moves.length === 1 ? (
        <MessageView
          title="Another move coming up?"
          message="Each move keeps its own checklist, boxes and costs."
        />
      ) : (
        <PremiumBanner
          feature="inactiveMove"
          message="You can edit your active move and read the others. Premium lets you edit them all."
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
