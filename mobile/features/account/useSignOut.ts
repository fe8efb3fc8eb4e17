import { SAVE_ERROR_MESSAGE, useReportError } from '../common/useReportError';
import { useAuthenticator } from './SessionProvider';

/** The returned function never rejects: a failure shows a message. */
export function useSignOut(): () => Promise<void> {
  const authenticator = useAuthenticator();
  const reportError = useReportError();
  return async () =>
    authenticator?.signOut().catch((error: unknown) => reportError(error, SAVE_ERROR_MESSAGE));
}
