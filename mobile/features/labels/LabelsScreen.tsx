import { listRoomInventories } from '@boxturtle/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GUTTER, spacing } from '../../shared/theme';
import { ScreenFrame, SegmentedControl } from '../../shared/ui';
import { useBoxes } from '../boxes/useBoxes';
import type { ScreenProps } from '../common/routes';
import { useCurrentMove } from '../moves/MoveSelectionProvider';
import { RoomFilter } from '../rooms/RoomFilter';
import { useRooms } from '../rooms/useRooms';
import { BoxLabelsView } from './BoxLabelsView';
import { DoorSignsView } from './DoorSignsView';

type DocumentType = 'labels' | 'signs';

const DOCUMENT_TYPE_OPTIONS = [
  { value: 'labels', label: 'Box labels' },
  { value: 'signs', label: 'Door signs' },
] as const;

export function LabelsScreen({ route }: ScreenProps<'Labels'>): ReactElement {
  const moveId = useCurrentMove().id;
  const boxes = useBoxes(moveId);
  const rooms = useRooms(moveId);
  const [documentType, setDocumentType] = useState<DocumentType>('labels');
  const [roomId, setRoomId] = useState<string | null>(null);
  if (!boxes) return <ScreenFrame title="Labels" />;

  if (route.params?.boxIds) {
    const boxIds = new Set(route.params.boxIds);
    return (
      <ScreenFrame title="Labels">
        <BoxLabelsView boxes={boxes.filter((box) => boxIds.has(box.id))} />
      </ScreenFrame>
    );
  }

  // A room without boxes has a door sign but no labels.
  const inventories = listRoomInventories(boxes, documentType === 'signs' ? rooms : []);
  const selectedInventory = inventories.find(({ room }) => room.id === roomId);
  return (
    <ScreenFrame title="Labels">
      <SegmentedControl
        label="What to print"
        options={DOCUMENT_TYPE_OPTIONS}
        value={documentType}
        onChange={setDocumentType}
        style={styles.documentType}
      />
      {inventories.length > 1 && (
        <RoomFilter
          rooms={inventories.map(({ room }) => room)}
          selectedRoomId={selectedInventory ? roomId : null}
          onChange={setRoomId}
        />
      )}
      {documentType === 'labels' ? (
        <BoxLabelsView boxes={selectedInventory?.boxes ?? boxes} />
      ) : (
        <DoorSignsView inventories={selectedInventory ? [selectedInventory] : inventories} />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  documentType: { marginHorizontal: GUTTER, marginVertical: spacing.xs },
});
