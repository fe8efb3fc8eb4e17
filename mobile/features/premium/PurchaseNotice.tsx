import type { ComponentProps, ReactElement } from 'react';
import { useAnnouncement } from '../../shared/hooks/useAnnouncement';
import { Banner } from '../../shared/ui';
import type { PurchaseOutcome } from './usePurchase';

const NOTICES: Record<PurchaseOutcome, ComponentProps<typeof Banner> | null> = {
  purchased: null,
  cancelled: null,
  pending: {
    icon: 'clock',
    tint: 'orange',
    title: 'Waiting for approval',
    message: 'Premium unlocks by itself once the store confirms your payment.',
  },
  purchaseFailed: {
    icon: 'alert-circle',
    tint: 'red',
    title: 'That didn’t go through',
    message: 'Check your connection and payment method, then try again.',
  },
  restored: { icon: 'check-circle', tint: 'green', title: 'Your purchase is restored' },
  nothingToRestore: {
    icon: 'info',
    tint: 'blue',
    title: 'Nothing to restore',
    message: 'This phone’s store account has no active subscription.',
  },
  restoreFailed: {
    icon: 'alert-circle',
    tint: 'red',
    title: 'We couldn’t check your purchases',
    message: 'Check your connection, then try again.',
  },
};

interface PurchaseNoticeProps {
  outcome: PurchaseOutcome | undefined;
}

export function PurchaseNotice({ outcome }: PurchaseNoticeProps): ReactElement | null {
  const notice = outcome ? NOTICES[outcome] : null;
  useAnnouncement(notice?.title);
  return notice && <Banner {...notice} />;
}
