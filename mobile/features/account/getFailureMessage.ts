import { formatRelativeTime } from '@boxturtle/domain';
import type { ApiFailure } from '../../services/api/apiResult';

/** Returns the user's text for a failed sign-in or account request. */
export function getFailureMessage(failure: ApiFailure, now: Date): string {
  if (failure.kind === 'unreachable' || failure.kind === 'timeout') {
    return 'Can’t connect right now. Check your connection and try again.';
  }
  if (failure.kind === 'rateLimited') {
    const { resetAt } = failure;
    const isResetAhead = resetAt !== null && Date.parse(resetAt) > now.getTime();
    return `Too many tries. Try again ${isResetAhead ? formatRelativeTime(resetAt, now) : 'later'}.`;
  }
  if (failure.kind === 'rejected' && failure.code === 'invalid_code') {
    return 'That code didn’t work. Check it, or ask for a new one.';
  }
  if (failure.kind === 'serverError' && failure.code === 'mail_unavailable') {
    return 'We couldn’t send the email. Check the address, or try again in a few minutes.';
  }
  return 'Something’s wrong on our side. Try again in a few minutes.';
}
