import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import type { ApiClient } from '../../services/api/apiClient';
import { Authenticator } from '../../services/auth/authenticator';
import {
  STORAGE_OWNERS_SETTING,
  type Session,
  type StorageOwner,
} from '../../services/auth/session';
import { useAccountStorage } from '../common/useAccountStorage';
import { useServices } from '../common/useServices';
import { useSettingsStore, useSettingValue } from '../common/useSetting';

const SIGNED_OUT_SESSION: Session = { status: 'signedOut' };

const AuthenticatorContext = createContext<Authenticator | null>(null);
const ApiClientContext = createContext<ApiClient | null>(null);

/** Returns the account that the open storage belongs to; undefined before the first sign-in. */
export function useStorageOwner(): StorageOwner | undefined {
  const { storageName } = useAccountStorage();
  return useSettingValue(STORAGE_OWNERS_SETTING)[storageName];
}

export function useSession(): Session {
  return useStorageOwner() ?? SIGNED_OUT_SESSION;
}

/** Returns null unless signed in. A 401 response to any request marks the session expired. */
export function useApiClient(): ApiClient | null {
  return useContext(ApiClientContext);
}

/** Returns null in a build without a server. */
export function useAuthenticator(): Authenticator | null {
  return useContext(AuthenticatorContext);
}

/** Derives the client from the open storage's owner, so its token always matches that storage. */
export function SessionProvider({ children }: PropsWithChildren): ReactElement {
  const { apiUrl, secureStorage } = useServices();
  const settingsStore = useSettingsStore();
  const session = useSession();
  const [authenticator] = useState(() =>
    apiUrl === null ? null : new Authenticator(apiUrl, settingsStore, secureStorage),
  );

  useEffect(() => {
    authenticator?.discardOrphanedToken().catch(console.error);
  }, [authenticator]);

  const userId = session.status === 'signedIn' ? session.userId : null;
  const apiClient = authenticator && userId !== null ? authenticator.createApiClient(userId) : null;
  return (
    <AuthenticatorContext value={authenticator}>
      <ApiClientContext value={apiClient}>{children}</ApiClientContext>
    </AuthenticatorContext>
  );
}
