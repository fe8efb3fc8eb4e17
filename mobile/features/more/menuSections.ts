import type { PremiumFeature } from '@boxturtle/domain';
import type { IconTileProps } from '../../shared/ui';

export interface MenuEntry extends IconTileProps {
  title: string;
  subtitle: string;
  route:
    | 'MoveDay'
    | 'BudgetReport'
    | 'NewHome'
    | 'Assistant'
    | 'ShareCard'
    | 'Labels'
    | 'Exports'
    | 'Moves';
  /** Undefined for a free entry. */
  feature?: PremiumFeature;
}

export const MENU_SECTIONS: { label: string; entries: MenuEntry[] }[] = [
  {
    label: 'Plan and track',
    entries: [
      {
        title: 'Move Day',
        subtitle: 'Track each box, door to door',
        icon: 'truck',
        tint: 'green',
        route: 'MoveDay',
        feature: 'moveDay',
      },
      {
        title: 'Budget report',
        subtitle: 'Planned and paid, by category',
        icon: 'bar-chart-2',
        tint: 'blue',
        route: 'BudgetReport',
        feature: 'budgetReport',
      },
      {
        title: 'New home setup',
        subtitle: 'Locks, alarms and settling in',
        icon: 'home',
        tint: 'pink',
        route: 'NewHome',
        feature: 'newHome',
      },
      {
        title: 'Assistant',
        subtitle: 'Ask a moving question',
        icon: 'message-circle',
        tint: 'teal',
        route: 'Assistant',
        feature: 'assistant',
      },
      {
        title: 'Moves',
        subtitle: 'Switch, or plan another',
        icon: 'layers',
        tint: 'violet',
        route: 'Moves',
        feature: 'moves',
      },
    ],
  },
  {
    label: 'Share and print',
    entries: [
      {
        title: 'Share card',
        subtitle: 'Your move in one picture',
        icon: 'image',
        tint: 'violet',
        route: 'ShareCard',
        feature: 'shareCard',
      },
      {
        title: 'Labels',
        subtitle: 'Print box labels you can scan',
        icon: 'tag',
        tint: 'orange',
        route: 'Labels',
      },
      {
        title: 'Exports',
        subtitle: 'Save or send your lists',
        icon: 'download',
        tint: 'olive',
        route: 'Exports',
      },
    ],
  },
];
