import { RowGroup, Section, SegmentedControl, SwitchRow } from '@boxturtle/mobile/shared/ui';
import { useState, type ReactElement } from 'react';
import type { FakeBilling, FakePurchaseOutcome } from '../fakes/fakeBilling';

const OUTCOME_OPTIONS: { value: FakePurchaseOutcome; label: string }[] = [
  { value: 'succeed', label: 'Succeed' },
  { value: 'pending', label: 'Pending' },
  { value: 'cancel', label: 'Cancel' },
  { value: 'fail', label: 'Fail' },
];

/** Reads the state of `billing` on mount, which is each time the panel opens. */
export function StoreControls({ billing }: { billing: FakeBilling }): ReactElement {
  const [nextOutcome, setNextOutcome] = useState(billing.getNextOutcome);
  const [isReachable, setIsReachable] = useState(billing.isReachable);

  const changeOutcome = (outcome: FakePurchaseOutcome): void => {
    billing.setNextOutcome(outcome);
    setNextOutcome(outcome);
  };
  const changeReachability = (isOn: boolean): void => {
    billing.setReachable(isOn);
    setIsReachable(isOn);
  };

  return (
    <Section label="Next purchase">
      <SegmentedControl
        label="Next purchase"
        options={OUTCOME_OPTIONS}
        value={nextOutcome}
        onChange={changeOutcome}
      />
      <RowGroup>
        <SwitchRow title="Store is reachable" isOn={isReachable} onChange={changeReachability} />
      </RowGroup>
    </Section>
  );
}
