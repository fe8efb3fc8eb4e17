import { DAILY_QUESTION_LIMIT, formatRelativeTime } from '@boxturtle/domain';
import type { ReactElement } from 'react';
import type { ApiFailure } from '../../services/api/apiResult';
import { Banner, Button } from '../../shared/ui';
import { useSession } from '../account/SessionProvider';
import { useStackNavigation } from '../common/routes';
import { useIsPremium } from '../premium/EntitlementProvider';
import { PremiumBanner } from '../premium/PremiumBanner';

interface ChatNoticeProps {
  isOnline: boolean;
  lastFailure: ApiFailure | undefined;
}

/** Explains why a question cannot be sent now. */
export function ChatNotice({ isOnline, lastFailure }: ChatNoticeProps): ReactElement | null {
  const navigation = useStackNavigation();
  const isPremium = useIsPremium();
  const session = useSession();

  if (!isOnline) {
    return (
      <Banner
        icon="wifi-off"
        tint="orange"
        title="Needs a connection"
        message="Your question will wait here until you’re back online."
      />
    );
  }
  if (!isPremium) {
    return (
      <PremiumBanner
        feature="assistant"
        message="Your answers are saved. Get Premium to ask more."
      />
    );
  }
  if (session.status !== 'signedIn') {
    return (
      <Banner icon="mail" tint="blue" title="Sign in to ask" message="All it takes is your email.">
        <Button label="Sign in" size="compact" onPress={() => navigation.navigate('SignIn')} />
      </Banner>
    );
  }
  if (lastFailure?.kind === 'rateLimited' && lastFailure.code === 'daily_limit_reached') {
    const resetText =
      lastFailure.resetAt === null
        ? 'tomorrow'
        : formatRelativeTime(lastFailure.resetAt, new Date());
    return (
      <Banner
        icon="moon"
        tint="violet"
        title={`That’s ${DAILY_QUESTION_LIMIT} questions today`}
        message={`You can ask again ${resetText}.`}
      />
    );
  }
  return null;
}
