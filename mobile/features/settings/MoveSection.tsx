import { formatDate, MOVE_TYPE_LABELS, type Household } from '@boxturtle/domain';
import compact from 'lodash/compact';
import upperFirst from 'lodash/upperFirst';
import { useState, type ReactElement } from 'react';
import { ListRow, RowGroup, Section, Sheet, Text } from '../../shared/ui';
import { useStackNavigation } from '../common/routes';
import { CurrencyRow } from '../moves/fields/CurrencyRow';
import { HouseholdFields } from '../moves/fields/HouseholdFields';
import { useCurrentMove, useMoveSelection } from '../moves/MoveSelectionProvider';
import { MOVE_TYPE_TILES } from '../moves/moveTypeAppearance';
import { PremiumBanner } from '../premium/PremiumBanner';
import { useRooms } from '../rooms/useRooms';
import { MoveNameSheet } from './MoveNameSheet';
import { MovingDateSheet } from './MovingDateSheet';
import { useUpdateMove, type MoveEdits } from './useUpdateMove';

function formatHousehold({ hasKids, hasPets, hasVehicle, hiresMovers }: Household): string {
  const labels = [
    hasKids && 'kids',
    hasPets && 'pets',
    hasVehicle && 'a car',
    hiresMovers ? 'with movers' : 'moving yourself',
  ];
  return upperFirst(compact(labels).join(', '));
}

export function MoveSection(): ReactElement {
  const navigation = useStackNavigation();
  const move = useCurrentMove();
  const { isReadOnly } = useMoveSelection();
  const rooms = useRooms(move.id);
  const updateMove = useUpdateMove();
  const [sheetName, setSheetName] = useState<'name' | 'date' | 'household' | null>(null);

  const closeSheet = (): void => setSheetName(null);
  const submitSheet = async (edits: MoveEdits): Promise<void> => {
    if (await updateMove(edits)) closeSheet();
  };

  return (
    <Section label="This move">
      {isReadOnly && (
        <PremiumBanner
          feature="inactiveMove"
          message="This move is read-only. With Premium you can edit all your moves."
        />
      )}
      <RowGroup>
        <ListRow
          icon="edit-3"
          title="Name"
          subtitle={move.name}
          disabled={isReadOnly}
          onPress={() => setSheetName('name')}
        />
        <ListRow
          icon="calendar"
          tint="violet"
          title="Moving date"
          subtitle={formatDate(move.movingDate, 'full')}
          disabled={isReadOnly}
          onPress={() => setSheetName('date')}
        />
        <ListRow
          {...MOVE_TYPE_TILES[move.moveType]}
          title="Move type"
          subtitle={MOVE_TYPE_LABELS[move.moveType]}
          disabled={isReadOnly}
          onPress={() => navigation.navigate('MoveType')}
        />
        <ListRow
          icon="users"
          tint="pink"
          title="Household"
          subtitle={formatHousehold(move)}
          disabled={isReadOnly}
          onPress={() => setSheetName('household')}
        />
        <ListRow
          icon="layout"
          tint="orange"
          title="Rooms"
          value={String(rooms.length)}
          onPress={() => navigation.navigate('Rooms')}
        />
        <CurrencyRow
          value={move.currency}
          note="Nothing is converted. Your amounts keep their numbers and get the new symbol."
          disabled={isReadOnly}
          onChange={(currency) => updateMove({ currency })}
        />
      </RowGroup>
      {sheetName === 'name' && (
        <MoveNameSheet name={move.name} onSubmit={submitSheet} onClose={closeSheet} />
      )}
      {sheetName === 'date' && (
        <MovingDateSheet movingDate={move.movingDate} onSubmit={submitSheet} onClose={closeSheet} />
      )}
      <Sheet title="Household" isOpen={sheetName === 'household'} onClose={closeSheet}>
        <Text color="onSurfaceVariant">
          Your checklist updates right away. What you’ve checked off stays done.
        </Text>
        <HouseholdFields moveType={move.moveType} value={move} onChange={updateMove} />
      </Sheet>
    </Section>
  );
}
