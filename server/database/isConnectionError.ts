import { getErrorCode, getRootCause } from '../errorDetails';

/** SQLSTATE: connection exception (08), server shutdown or start-up (57P), too many connections. */
const SQLSTATE_PATTERN = /^(08|57P|53300)/;
const SOCKET_CODE_PATTERN = /^E(CONN|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|HOSTUNREACH|NETUNREACH)/;
/** The connection errors that `pg` raises itself have no code. */
const DRIVER_MESSAGE_PATTERN = /^Connection terminated|when trying to connect|is not queryable/;

export function isConnectionError(error: Error): boolean {
  const cause = getRootCause(error);
  const code = getErrorCode(cause);
  if (code === undefined) return DRIVER_MESSAGE_PATTERN.test(cause.message);
  return SQLSTATE_PATTERN.test(code) || SOCKET_CODE_PATTERN.test(code);
}
