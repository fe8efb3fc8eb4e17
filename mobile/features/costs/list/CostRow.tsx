import { calculateOutstandingCents, formatDate, isDepositDue, type Cost } from '@boxturtle/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GUTTER, spacing } from '../../../shared/theme';
import {
  Divider,
  getAccessibilityActionProps,
  ICON_TILE_SIZE,
  SwipeRow,
  Text,
  Touchable,
  type SwipeAction,
} from '../../../shared/ui';
import { useStackNavigation } from '../../common/routes';
import { listCostStatuses } from '../costAppearance';
import { SplitRow } from '../SplitRow';
import type { CostActions } from '../useCostActions';
import { useFormatAmount } from '../useFormatAmount';

interface CostRowProps {
  cost: Cost;
  actions: CostActions;
}

function getLeadingAction(cost: Cost, actions: CostActions): SwipeAction | undefined {
  if (calculateOutstandingCents(cost) > 0) {
    return {
      label: 'Paid in full',
      icon: 'check',
      tint: 'green',
      onTrigger: () => actions.markPaid(cost),
    };
  }
  if (!isDepositDue(cost)) return undefined;
  return {
    label: 'Got it back',
    icon: 'rotate-ccw',
    tint: 'blue',
    onTrigger: () => actions.markRefunded(cost, 0),
  };
}

export function CostRow({ cost, actions }: CostRowProps): ReactElement {
  const navigation = useStackNavigation();
  const formatAmount = useFormatAmount();
  const paidAmount = formatAmount(cost.paidCents);
  const date = formatDate(cost.date, 'monthDay');
  const statuses = listCostStatuses(cost, formatAmount);
  const leadingAction = getLeadingAction(cost, actions);
  const deleteAction: SwipeAction = {
    label: 'Delete',
    icon: 'trash-2',
    tint: 'red',
    onTrigger: () => actions.deleteCost(cost),
  };

  return (
    <SwipeRow leadingAction={leadingAction} trailingAction={deleteAction}>
      <Touchable
        aria-label={[cost.title, paidAmount, ...statuses.map(({ text }) => text), date].join(', ')}
        {...getAccessibilityActionProps([leadingAction, deleteAction])}
        onPress={() => navigation.navigate('CostForm', { costId: cost.id })}
        style={styles.row}
      >
        <SplitRow
          trailing={
            <>
              <Text variant="rowTitle" isTabular>
                {paidAmount}
              </Text>
              {statuses.map(({ text, color }) => (
                <Text key={color} variant="caption" color={color} align="right" isTabular>
                  {text}
                </Text>
              ))}
            </>
          }
        >
          <Text variant="rowTitle" weight="regular">
            {cost.title}
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            {date}
          </Text>
        </SplitRow>
      </Touchable>
      <Divider style={styles.divider} />
    </SwipeRow>
  );
}

/** Aligns the title with the text of `CategoryHeading`. */
const TITLE_INSET = GUTTER + ICON_TILE_SIZE + spacing.md;

const styles = StyleSheet.create({
  row: { paddingLeft: TITLE_INSET, paddingRight: GUTTER, paddingVertical: 10 },
  divider: { marginLeft: TITLE_INSET, marginRight: GUTTER },
});
