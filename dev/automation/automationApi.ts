import type { TokenResponse } from '@boxturtle/domain';
import type { FakeBilling } from '../fakes/fakeBilling';
import type { RecordSet } from '../samples/seedRecords';

/** What end-to-end tests and benchmarks can call in the running preview. */
export interface AutomationApi {
  seedRecords(recordSet: RecordSet): Promise<void>;
  startSession(email: string, tokenResponse: TokenResponse): Promise<void>;
  billing: FakeBilling;
}

declare global {
  var boxturtle: AutomationApi;
  /** Set before the page loads to use another server than the dev server. */
  var boxturtleApiUrl: string | undefined;
}
