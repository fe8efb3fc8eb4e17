import { FREE_LIMITS, type PremiumFeature } from '@boxturtle/domain';

interface PaywallHeading {
  headline: string;
  reason: string;
}

const DEFAULT_HEADING: PaywallHeading = {
  headline: 'Boxturtle Premium',
  reason: 'Everything for your move, in one plan.',
};

const FEATURE_HEADINGS: Record<PremiumFeature, PaywallHeading> = {
  boxes: {
    headline: 'Room for every box',
    reason: `Your boxes are saved. The free plan stops at ${FREE_LIMITS.boxes}.`,
  },
  costs: {
    headline: 'Count every cost',
    reason: `You’ve logged all ${FREE_LIMITS.costs} free costs.`,
  },
  customTasks: {
    headline: 'Make the list your own',
    reason: `You’ve added all ${FREE_LIMITS.customTasks} free tasks.`,
  },
  moves: { headline: 'Plan another move', reason: 'The free plan covers one move.' },
  moveTypes: {
    headline: 'A plan for your move',
    reason: 'Long distance, college, downsizing and military checklists come with Premium.',
  },
  inactiveMove: {
    headline: 'Edit all your moves',
    reason: 'Without Premium, this move is read-only.',
  },
  moveDay: { headline: 'Follow every box', reason: 'From the truck to the right room.' },
  budgetReport: {
    headline: 'See where it all goes',
    reason: 'Compare what you planned and paid.',
  },
  newHome: { headline: 'Settle in, step by step', reason: 'From new locks to working alarms.' },
  assistant: { headline: 'Ask about your move', reason: 'Get answers that fit your timeline.' },
  shareCard: { headline: 'Share the big news', reason: 'Turn your move into a card to send.' },
};

export function getPaywallHeading(feature: PremiumFeature | undefined): PaywallHeading {
  return feature ? FEATURE_HEADINGS[feature] : DEFAULT_HEADING;
}
