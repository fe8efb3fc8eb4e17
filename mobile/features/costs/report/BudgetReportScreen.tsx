import type { ReactElement } from 'react';
import { Button, IconButton, MessageView, ScreenLayout } from '../../../shared/ui';
import { useShareImage } from '../../common/useShareImage';
import { useIsPremium } from '../../premium/EntitlementProvider';
import { useOpenPaywall } from '../../premium/useOpenPaywall';
import { useCosts } from '../useCosts';
import { useOpenNewCostForm } from '../useOpenNewCostForm';
import { BudgetReport } from './BudgetReport';

const TITLE = 'Budget report';

export function BudgetReportScreen(): ReactElement {
  const costs = useCosts();
  const isPremium = useIsPremium();
  const openPaywall = useOpenPaywall();
  const openNewCostForm = useOpenNewCostForm();
  const { viewRef, isSharing, shareImage } = useShareImage('Budget report.png');

  if (!isPremium) {
    return (
      <ScreenLayout title={TITLE}>
        <MessageView
          title="This is part of Premium"
          message="See each category against its estimate, and what the move will really cost."
        >
          <Button label="See Premium" icon="lock" onPress={() => openPaywall('budgetReport')} />
        </MessageView>
      </ScreenLayout>
    );
  }
  if (costs.length === 0) {
    return (
      <ScreenLayout title={TITLE}>
        <MessageView title="No costs logged" message="Your report fills in as you add them.">
          <Button label="Log a cost" icon="plus" onPress={() => openNewCostForm()} />
        </MessageView>
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      title={TITLE}
      actions={
        <IconButton icon="share" label="Share report" disabled={isSharing} onPress={shareImage} />
      }
    >
      <BudgetReport ref={viewRef} costs={costs} />
    </ScreenLayout>
  );
}
