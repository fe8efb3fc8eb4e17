import { useAccountStorage } from '@boxturtle/mobile/features/common/useAccountStorage';
import { useMoveSelection } from '@boxturtle/mobile/features/moves/MoveSelectionProvider';
import { useActiveEntitlement } from '@boxturtle/mobile/features/premium/EntitlementProvider';
import { createId } from '@boxturtle/mobile/services/ids/createId';
import { ListRow, RowGroup, Section } from '@boxturtle/mobile/shared/ui';
import type { ReactElement } from 'react';
import type { FakeBilling } from '../fakes/fakeBilling';
import { buildSampleMove } from '../samples/sampleMove';
import { seedRecords } from '../samples/seedRecords';

interface PanelActionsProps {
  billing: FakeBilling;
  onAction: () => void;
}

export function PanelActions({ billing, onAction }: PanelActionsProps): ReactElement {
  const { recordStore } = useAccountStorage();
  const { activateMove } = useMoveSelection();
  const isFromAccount = useActiveEntitlement()?.isFromAccount ?? false;

  const loadSampleMove = async (): Promise<void> => {
    const moveId = createId();
    await seedRecords(recordStore, buildSampleMove(moveId));
    activateMove(moveId);
  };
  const runAction = (action: () => Promise<void>): Promise<void> => {
    onAction();
    return action();
  };

  return (
    <Section label="Actions">
      <RowGroup>
        <ListRow
          icon="unlock"
          title="Grant premium"
          trailing={null}
          onPress={() => runAction(billing.grantPremium)}
        />
        <ListRow
          icon="clock"
          tint="blue"
          title="Approve pending purchase"
          trailing={null}
          onPress={() => runAction(billing.completePendingPurchase)}
        />
        <ListRow
          icon="lock"
          tint="orange"
          title="Expire premium"
          subtitle={isFromAccount ? 'Use the device that made the purchase' : undefined}
          disabled={isFromAccount}
          trailing={null}
          onPress={() => runAction(billing.expirePremium)}
        />
        <ListRow
          icon="package"
          tint="violet"
          title="Load sample move"
          trailing={null}
          onPress={() => runAction(loadSampleMove)}
        />
      </RowGroup>
    </Section>
  );
}
