import {
  calculateInventoryTotals,
  formatCount,
  FREE_LIMITS,
  type BoxDetails,
} from '@boxturtle/domain';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, IconButton, MessageView } from '../../shared/ui';
import { useStackNavigation } from '../common/routes';
import { useBoxCount } from '../common/useRecords';
import { TabScreenLayout } from '../home/TabScreenLayout';
import { useCurrentMove } from '../moves/MoveSelectionProvider';
import { useIsPremium } from '../premium/EntitlementProvider';
import { usePremiumGuard } from '../premium/usePremiumGuard';
import { BoxList } from './list/BoxList';
import { useBoxFilter } from './list/useBoxFilter';
import { useBoxes } from './useBoxes';

function formatSubtitle(boxCount: number, boxes: BoxDetails[], isPremium: boolean): string {
  if (!isPremium && boxCount <= FREE_LIMITS.boxes) {
    return `${boxCount} of ${FREE_LIMITS.boxes} free boxes`;
  }
  const boxCountText = formatCount(boxCount, 'box', 'boxes');
  const { itemCount } = calculateInventoryTotals(boxes);
  return itemCount === 0 ? boxCountText : `${boxCountText} · ${formatCount(itemCount, 'item')}`;
}

function MoveBoxes({ moveId }: { moveId: string }): ReactElement {
  const navigation = useStackNavigation();
  const isPremium = useIsPremium();
  const { requireCapacity } = usePremiumGuard();
  const boxCount = useBoxCount(moveId);
  const boxes = useBoxes(moveId);
  const filter = useBoxFilter(boxes ?? []);

  const openNewBox = (): void =>
    requireCapacity('boxes', boxCount, () => {
      filter.setQuery('');
      navigation.navigate('BoxForm', { roomId: filter.room?.id });
    });

  return (
    <TabScreenLayout
      title="Boxes"
      subtitle={formatSubtitle(boxCount, boxes ?? [], isPremium)}
      actions={
        <>
          <IconButton
            icon="maximize"
            label="Scan a label"
            onPress={() => navigation.navigate('BoxScanner')}
          />
          <IconButton icon="plus" label="Add box" variant="filled" onPress={openNewBox} />
        </>
      }
    >
      {boxCount === 0 ? (
        <ScrollView contentContainerStyle={styles.emptyContent}>
          <MessageView
            title="No boxes yet – add your first box"
            message="Give it a number and list what’s inside. Then you can find anything in seconds."
          >
            <Button label="Add a box" icon="plus" onPress={openNewBox} />
          </MessageView>
        </ScrollView>
      ) : (
        boxes && <BoxList moveId={moveId} boxes={boxes} filter={filter} />
      )}
    </TabScreenLayout>
  );
}

/** The key resets the search, the room filter and the selection when the move changes. */
export function BoxesScreen(): ReactElement {
  const moveId = useCurrentMove().id;
  return <MoveBoxes key={moveId} moveId={moveId} />;
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1 },
});
