import { describeBoxLookupFailure, type BoxLookupFailure } from '@boxturtle/domain';
import type { PropsWithChildren, ReactElement } from 'react';
import { IconTile } from '../../shared/ui';
import { ScanCard } from './ScanCard';

export function ScanFailureCard({
  failure,
  children,
}: PropsWithChildren<{ failure: BoxLookupFailure }>): ReactElement {
  return (
    <ScanCard
      {...describeBoxLookupFailure(failure)}
      leading={<IconTile icon="alert-triangle" tint="orange" />}
    >
      {children}
    </ScanCard>
  );
}
