import type {
  ApiErrorBody,
  AssistantRequest,
  AssistantResponse,
  EntitlementStatus,
  PurchaseProof,
  SyncRequest,
  SyncResponse,
  TokenResponse,
} from '@boxturtle/domain';
import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import { classifyError, type ApiResult } from './apiResult';

const REQUEST_TIMEOUT_MS = 30_000;

interface Credentials {
  /** Returns null when the device has no token for this client's account. */
  getToken(): Promise<string | null>;
  /** Called when the server refuses `token`, and with null when `getToken` returned none. */
  onUnauthorized?(token: string | null): Promise<void>;
}

function getPhotoPath(photoId: string): string {
  return `/photos/${encodeURIComponent(photoId)}`;
}

/** One method per route. Network and HTTP failures resolve to `{ ok: false, failure }`. */
export class ApiClient {
  constructor(
    private readonly apiUrl: string,
    private readonly credentials?: Credentials,
  ) {}

  requestCode(email: string): Promise<ApiResult<unknown>> {
    return this.sendRequest({ method: 'POST', url: '/auth/code', data: { email } });
  }

  createToken(email: string, code: string): Promise<ApiResult<TokenResponse>> {
    return this.sendRequest({ method: 'POST', url: '/auth/token', data: { email, code } });
  }

  revokeToken(): Promise<ApiResult<unknown>> {
    return this.sendAuthorizedRequest({ method: 'DELETE', url: '/auth/token' });
  }

  deleteAccount(): Promise<ApiResult<unknown>> {
    return this.sendAuthorizedRequest({ method: 'DELETE', url: '/account' });
  }

  syncChanges(request: SyncRequest): Promise<ApiResult<SyncResponse>> {
    return this.sendAuthorizedRequest({ method: 'POST', url: '/sync', data: request });
  }

  listPhotos(): Promise<ApiResult<{ ids: string[] }>> {
    return this.sendAuthorizedRequest({ method: 'GET', url: '/photos' });
  }

  uploadPhoto(photoId: string, jpegBytes: Uint8Array): Promise<ApiResult<{ id: string }>> {
    return this.sendAuthorizedRequest({
      method: 'PUT',
      url: getPhotoPath(photoId),
      headers: { 'Content-Type': 'image/jpeg' },
      // Given a view, axios sends its whole underlying buffer; the copy has only `jpegBytes`.
      data: new Uint8Array(jpegBytes).buffer,
    });
  }

  async downloadPhoto(photoId: string): Promise<ApiResult<Uint8Array>> {
    const result = await this.sendAuthorizedRequest<ArrayBuffer>({
      method: 'GET',
      url: getPhotoPath(photoId),
      responseType: 'arraybuffer',
    });
    return result.ok ? { ok: true, data: new Uint8Array(result.data) } : result;
  }

  submitPurchase(proof: PurchaseProof): Promise<ApiResult<EntitlementStatus>> {
    return this.sendAuthorizedRequest({ method: 'POST', url: '/entitlement', data: proof });
  }

  getEntitlement(): Promise<ApiResult<EntitlementStatus>> {
    return this.sendAuthorizedRequest({ method: 'GET', url: '/entitlement' });
  }

  askAssistant(request: AssistantRequest): Promise<ApiResult<AssistantResponse>> {
    return this.sendAuthorizedRequest({ method: 'POST', url: '/assistant', data: request });
  }

  private async sendAuthorizedRequest<Data>(config: AxiosRequestConfig): Promise<ApiResult<Data>> {
    const token = (await this.credentials?.getToken()) ?? null;
    const result: ApiResult<Data> =
      token === null
        ? { ok: false, failure: { kind: 'unauthorized' } }
        : await this.sendRequest({
            ...config,
            headers: { ...config.headers, Authorization: `Bearer ${token}` },
          });
    if (!result.ok && result.failure.kind === 'unauthorized') {
      await this.credentials?.onUnauthorized?.(token);
    }
    return result;
  }

  private async sendRequest<Data>(config: AxiosRequestConfig): Promise<ApiResult<Data>> {
    try {
      const { data } = await axios.request<Data>({
        ...config,
        baseURL: this.apiUrl,
        timeout: REQUEST_TIMEOUT_MS,
        transitional: { clarifyTimeoutError: true },
      });
      return { ok: true, data };
    } catch (error) {
      if (!isAxiosError<Partial<ApiErrorBody> | null>(error)) throw error;
      return { ok: false, failure: classifyError(error) };
    }
  }
}
