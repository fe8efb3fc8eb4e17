import {
  isAccountStatusOutdated,
  type Entitlement,
  type EntitlementStatus,
} from '@boxturtle/domain';
import { Mutex } from 'async-mutex';
import type { ApiClient } from '../api/apiClient';
import { unwrapResult, type ApiResult } from '../api/apiResult';
import type { Billing, StoreEntitlement } from '../billing/billing';
import type { Setting, SettingsStore } from '../settings/settingsStore';

export interface EntitlementAccount {
  /** Null while signed out. */
  userId: string | null;
  /** Null while signed out, and while the session is expired. */
  apiClient: Pick<ApiClient, 'getEntitlement' | 'submitPurchase'> | null;
}

type EntitlementSetting = Setting<Entitlement | null>;

export const STORE_ENTITLEMENT_SETTING: EntitlementSetting = {
  key: 'entitlement',
  defaultValue: null,
};

/** Nothing is stored for a null `userId`, so a signed-out device has no account entitlement. */
export function getAccountEntitlementSetting(userId: string | null): EntitlementSetting {
  return { key: `accountEntitlement:${userId}`, defaultValue: null };
}

/** Resolves to null when `request` fails. */
function readStatus(
  request: Promise<ApiResult<EntitlementStatus>>,
): Promise<EntitlementStatus | null> {
  return request.then(unwrapResult).catch(() => null);
}

/** Stores the latest responses of the app store and the server in the device settings. */
export class EntitlementCache {
  private readonly accountMutex = new Mutex();
  private latestRequestId = 0;
  private savedRequestId = 0;

  constructor(
    private readonly billing: Billing,
    private readonly settingsStore: SettingsStore,
  ) {}

  /** Never rejects: an unreachable store or server leaves its cached entitlement in effect. */
  async refreshEntitlements(account: EntitlementAccount): Promise<void> {
    const requestId = ++this.latestRequestId;
    const storeEntitlement = await this.billing.getEntitlement().catch(() => null);
    // A response to a request that started before a purchase must not revoke that purchase.
    if (requestId > this.savedRequestId) {
      if (storeEntitlement) this.savedRequestId = requestId;
      this.saveResponse(STORE_ENTITLEMENT_SETTING, storeEntitlement);
    }
    await this.refreshAccount(account, storeEntitlement);
  }

  /** `storeEntitlement` takes effect synchronously; the promise covers the server's response. */
  async savePurchase(
    storeEntitlement: StoreEntitlement,
    account: EntitlementAccount,
  ): Promise<void> {
    this.savedRequestId = ++this.latestRequestId;
    this.saveResponse(STORE_ENTITLEMENT_SETTING, storeEntitlement);
    await this.refreshAccount(account, storeEntitlement);
  }

  private async refreshAccount(
    { userId, apiClient }: EntitlementAccount,
    storeEntitlement: StoreEntitlement | null,
  ): Promise<void> {
    if (!apiClient) return;
    const setting = getAccountEntitlementSetting(userId);
    await this.accountMutex.runExclusive(async () => {
      const status = await readStatus(apiClient.getEntitlement());
      this.saveResponse(setting, status);
      if (status && storeEntitlement?.proof && isAccountStatusOutdated(status, storeEntitlement)) {
        const verifiedStatus = await readStatus(apiClient.submitPurchase(storeEntitlement.proof));
        this.saveResponse(setting, verifiedStatus);
      }
    });
  }

  /** A null `status` is a failed request: it keeps the cached values, including `checkedAt`. */
  private saveResponse(setting: EntitlementSetting, status: EntitlementStatus | null): void {
    const cached = this.settingsStore.getValue(setting);
    if (status) {
      const { premium, productId, expiresAt } = status;
      const checkedAt = new Date().toISOString();
      this.saveEntitlement(setting, { premium, productId, expiresAt, checkedAt, source: 'store' });
    } else if (cached?.source === 'store') {
      this.saveEntitlement(setting, { ...cached, source: 'cache' });
    }
  }

  /** After a failed write `entitlement` stays in memory, and the next refresh writes again. */
  private saveEntitlement(setting: EntitlementSetting, entitlement: Entitlement): void {
    this.settingsStore.setValue(setting, entitlement).catch((error: unknown) => {
      console.error(`failed to store setting "${setting.key}"`, error);
    });
  }
}
