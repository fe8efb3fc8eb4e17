import { buildCost, buildMove, getDateFromToday } from '../../../dev/samples/recordBuilders';
import { openMenuEntry, openTab, pressButton } from '../../support/interactions';

const LONGEST_TEXT_RECORDS = {
  move: [buildMove({ name: 'W'.repeat(40), movingDate: getDateFromToday(0) })],
  cost: [buildCost({ paidCents: 99_999_999_999 })],
};

export default [
  { name: 'more', navigate: (page) => openTab(page, 'More') },
  { name: 'paywall', navigate: (page) => openMenuEntry(page, 'Move Day, locked') },
  {
    name: 'paywall-unreachable',
    navigate: async (page) => {
      await page.evaluate(() => globalThis.boxturtle.billing.setReachable(false));
      await openMenuEntry(page, 'Go Premium');
    },
  },
  {
    name: 'paywall-failed',
    navigate: async (page) => {
      await page.evaluate(() => globalThis.boxturtle.billing.setNextOutcome('fail'));
      await openMenuEntry(page, 'Budget report, locked');
      await pressButton(page, 'Get Premium');
    },
  },
  {
    name: 'privacy',
    navigate: async (page) => {
      await openMenuEntry(page, 'Go Premium');
      await pressButton(page, 'Privacy');
    },
  },
  { name: 'new-home', isPremium: true, navigate: (page) => openMenuEntry(page, 'New home setup') },
  { name: 'share-card', isPremium: true, navigate: (page) => openMenuEntry(page, 'Share card') },
  {
    name: 'share-card-longest',
    isPremium: true,
    records: LONGEST_TEXT_RECORDS,
    navigate: (page) => openMenuEntry(page, 'Share card'),
  },
];
