import { useRef, useState } from 'react';
import type { ApiResult } from '../../services/api/apiResult';
import type { Authenticator } from '../../services/auth/authenticator';
import { SAVE_ERROR_MESSAGE, useReportError } from '../common/useReportError';
import { getFailureMessage } from './getFailureMessage';
import { useAuthenticator } from './SessionProvider';

type Request = (authenticator: Authenticator) => Promise<ApiResult<unknown>>;

interface AccountRequest {
  /** Resolves to whether `request` succeeded. A call during another request is ignored. */
  sendRequest: (request: Request) => Promise<boolean>;
  isPending: boolean;
}

export function useAccountRequest(onFailure: (message: string) => void): AccountRequest {
  const authenticator = useAuthenticator();
  const reportError = useReportError();
  const [isPending, setIsPending] = useState(false);
  // State alone would admit two calls in one frame, and a code works only once.
  const isPendingRef = useRef(false);

  const sendRequest = async (request: Request): Promise<boolean> => {
    if (!authenticator || isPendingRef.current) return false;
    isPendingRef.current = true;
    setIsPending(true);
    const result = await request(authenticator).catch((error: unknown) =>
      reportError(error, SAVE_ERROR_MESSAGE),
    );
    isPendingRef.current = false;
    setIsPending(false);
    if (!result) return false;
    if (!result.ok) onFailure(getFailureMessage(result.failure, new Date()));
    return result.ok;
  };

  return { sendRequest, isPending };
}
