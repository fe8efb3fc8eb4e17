import { DAILY_QUESTION_LIMIT, FREE_LIMITS } from '@boxturtle/domain';
import type { ReactElement } from 'react';
import { DocumentLayout, type DocumentSection } from './DocumentLayout';

const SECTIONS: DocumentSection[] = [
  {
    heading: 'The free plan',
    text: `You can plan one apartment or house move with up to ${FREE_LIMITS.boxes} boxes, ${FREE_LIMITS.costs} costs and ${FREE_LIMITS.customTasks} tasks of your own.`,
  },
  {
    heading: 'Premium',
    text: `One subscription lifts those limits and unlocks every feature. Your app store charges you when you subscribe, then each month or year until you cancel. The assistant needs an account and a connection, and answers up to ${DAILY_QUESTION_LIMIT} questions a day.`,
  },
  {
    heading: 'Canceling and refunds',
    text: 'Cancel in your app store at least 24 hours before the next renewal. You keep Premium for the time you’ve paid for. Deleting the app or your account doesn’t cancel it. Refunds go through the store.',
  },
  {
    heading: 'If Premium ends',
    text: 'Nothing is deleted. You can read and export every move, and keep editing your active one. The free limits apply to anything new, and box statuses are hidden until you subscribe again.',
  },
  {
    heading: 'Our advice',
    text: 'Tasks, tips and answers are general guidance for moves in the United States, not legal, tax or financial advice. Check deadlines against your own lease, contracts and local rules.',
  },
  {
    heading: 'Your content',
    text: 'Your lists, notes and photos are yours. We store them only to sync them between your devices.',
  },
];

export function TermsScreen(): ReactElement {
  return (
    <DocumentLayout title="Terms" summary="Cancel anytime, keep your plans." sections={SECTIONS} />
  );
}
