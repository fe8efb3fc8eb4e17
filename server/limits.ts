export interface ServerLimits {
  /** The three sign-in limits count requests per 30-minute window. */
  codeRequestsPerEmail: number;
  codeRequestsPerIpAddress: number;
  tokenRequestsPerIpAddress: number;
  /** Includes soft-deleted records. */
  recordsPerUser: number;
  photoBytesPerUser: number;
}

export const DEFAULT_LIMITS: ServerLimits = {
  codeRequestsPerEmail: 5,
  codeRequestsPerIpAddress: 30,
  tokenRequestsPerIpAddress: 100,
  recordsPerUser: 100_000,
  photoBytesPerUser: 2 * 1024 ** 3,
};
