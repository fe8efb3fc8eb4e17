import type { ReactElement } from 'react';
import { Button, MessageView, ScreenLayout } from '../../shared/ui';
import { useOpenPaywall } from '../premium/useOpenPaywall';

/** Replaces the board and its scanner without premium. Box statuses stay stored. */
export function MoveDayLockedScreen(): ReactElement {
  const openPaywall = useOpenPaywall();
  return (
    <ScreenLayout title="Move Day">
      <MessageView
        title="Move Day is part of Premium"
        message="Follow every box from the truck to its room. Anything you’ve tracked so far is saved."
      >
        <Button label="See Premium" icon="lock" onPress={() => openPaywall('moveDay')} />
      </MessageView>
    </ScreenLayout>
  );
}
