import type { TaskLink, TaskTemplate } from '@boxturtle/domain';
import type { ReactElement } from 'react';
import { ListRow, RowGroup, type RowContentProps } from '../../../shared/ui';
import { useStackNavigation, type TabParamList } from '../../common/routes';
import { useOpenNewCostForm } from '../../costs/useOpenNewCostForm';

const LINK_TARGETS: Record<TaskLink, { tab: keyof TabParamList; row: RowContentProps }> = {
  boxes: { tab: 'Boxes', row: { title: 'Open your boxes', icon: 'package', tint: 'orange' } },
  essentials: {
    tab: 'Essentials',
    row: { title: 'Open your essentials bag', icon: 'briefcase', tint: 'teal' },
  },
  costs: { tab: 'Costs', row: { title: 'Open your costs', icon: 'credit-card', tint: 'blue' } },
};

export function TaskLinks({
  link,
  cost,
}: Pick<TaskTemplate, 'link' | 'cost'>): ReactElement | null {
  const navigation = useStackNavigation();
  const openNewCostForm = useOpenNewCostForm();
  if (!link && !cost) return null;
  return (
    <RowGroup>
      {link && (
        <ListRow
          {...LINK_TARGETS[link].row}
          onPress={() => navigation.popTo('Home', { screen: LINK_TARGETS[link].tab })}
        />
      )}
      {cost && (
        <ListRow
          title="Log a cost"
          subtitle={cost.title}
          icon="plus-circle"
          onPress={() => openNewCostForm(cost)}
        />
      )}
    </RowGroup>
  );
}
