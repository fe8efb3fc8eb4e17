import {
  calculateBudgetProjection,
  isDepositDue,
  type Cost,
  type CostSuggestion,
} from '@boxturtle/domain';
import { FlashList } from '@shopify/flash-list';
import sortBy from 'lodash/sortBy';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, spacing } from '../../../shared/theme';
import { IconButton, MessageView, ScreenFrame, Text } from '../../../shared/ui';
import { usePremiumGuard } from '../../premium/usePremiumGuard';
import { AmountHeading } from '../AmountHeading';
import { useCostActions } from '../useCostActions';
import { useCosts } from '../useCosts';
import { useFormatAmount } from '../useFormatAmount';
import { useOpenNewCostForm } from '../useOpenNewCostForm';
import { DepositCard } from './DepositCard';
import { PartialRefundSheet } from './PartialRefundSheet';

const NEW_DEPOSIT: CostSuggestion = { title: '', category: 'deposits', refundable: true };

function DepositsSummary({ deposits }: { deposits: Cost[] }): ReactElement {
  const formatAmount = useFormatAmount();
  const { depositsDueCents, refundedCents } = calculateBudgetProjection(deposits);
  return (
    <View style={styles.summary}>
      {depositsDueCents > 0 ? (
        <AmountHeading label="Waiting on" amount={formatAmount(depositsDueCents)} />
      ) : (
        <Text role="heading" variant="title">
          All settled
        </Text>
      )}
      <Text color="onSurfaceVariant">
        {refundedCents > 0
          ? `${formatAmount(refundedCents)} has come back to you.`
          : 'If anyone keeps part of a deposit, ask for an itemized list.'}
      </Text>
    </View>
  );
}

export function DepositsScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const costs = useCosts();
  const { markRefunded } = useCostActions();
  const { requireEditableMove } = usePremiumGuard();
  const openNewCostForm = useOpenNewCostForm();
  const [partialRefundCost, setPartialRefundCost] = useState<Cost | null>(null);
  // Sorting by the state at mount keeps a card at its index, so a double tap cannot hit the next.
  const [initiallyRefundedIds] = useState(
    () => new Set(costs.filter((cost) => cost.refunded).map((cost) => cost.id)),
  );
  const deposits = sortBy(
    costs.filter((cost) => isDepositDue(cost) || cost.refunded),
    [(cost) => initiallyRefundedIds.has(cost.id), (cost) => cost.date],
  );

  return (
    <ScreenFrame
      title="Deposits due back"
      actions={
        <IconButton
          icon="plus"
          label="Add deposit"
          variant="filled"
          onPress={() => openNewCostForm(NEW_DEPOSIT)}
        />
      }
    >
      <FlashList
        data={deposits}
        renderItem={({ item }) => (
          <DepositCard
            cost={item}
            onFullRefund={() => markRefunded(item, 0)}
            onPartialRefund={() => requireEditableMove(() => setPartialRefundCost(item))}
          />
        )}
        keyExtractor={(cost) => cost.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.xl }}
        ListHeaderComponent={deposits.length > 0 ? <DepositsSummary deposits={deposits} /> : null}
        ListEmptyComponent={
          <MessageView
            title="No deposits due back"
            message="Paid a deposit, here or on the home you’re leaving? Tap + to keep track of it."
          />
        }
      />
      {partialRefundCost && (
        <PartialRefundSheet cost={partialRefundCost} onClose={() => setPartialRefundCost(null)} />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, paddingHorizontal: GUTTER, paddingVertical: spacing.sm },
});
