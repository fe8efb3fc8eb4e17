import { useAuthenticator } from '@boxturtle/mobile/features/account/SessionProvider';
import { useAccountStorage } from '@boxturtle/mobile/features/common/useAccountStorage';
import { useEffect } from 'react';
import type { FakeBilling } from '../fakes/fakeBilling';
import { seedRecords } from '../samples/seedRecords';

/** Publishes `AutomationApi` as `globalThis.boxturtle`. */
export function AutomationBridge({ billing }: { billing: FakeBilling }): null {
  const { recordStore } = useAccountStorage();
  const authenticator = useAuthenticator();
  useEffect(() => {
    globalThis.boxturtle = {
      billing,
      seedRecords: (recordSet) => seedRecords(recordStore, recordSet),
      startSession: async (email, tokenResponse) =>
        authenticator?.startSession(email, tokenResponse),
    };
  }, [authenticator, billing, recordStore]);
  return null;
}
