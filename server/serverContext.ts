import type { CodeSender } from './auth/codeSender';
import type { Database } from './database/database';
import type { PurchaseVerifier } from './entitlements/purchaseVerifier';
import type { ServerLimits } from './limits';

/** The resolved dependencies that `createServer` passes to every route module. */
export interface ServerContext {
  database: Database;
  authSecret: string;
  limits: ServerLimits;
  sendCode: CodeSender;
  verifyPurchase: PurchaseVerifier;
  getNow: () => Date;
}
