import { useAccountStorage } from '@boxturtle/mobile/features/common/useAccountStorage';
import { useEffect } from 'react';
import type { FakeBilling } from '../fakes/fakeBilling';
import { seedRecords } from '../samples/seedRecords';

/** Publishes `AutomationApi` as `globalThis.boxturtle`. */
export function AutomationBridge({ billing }: { billing: FakeBilling }): null {
  const { recordStore } = useAccountStorage();
  useEffect(() => {
    globalThis.boxturtle = {
      billing,
      seedRecords: (recordSet) => seedRecords(recordStore, recordSet),
    };
  }, [billing, recordStore]);
  return null;
}
