import { MAX_AMOUNT_CENTS } from '@boxturtle/domain';
import { buildCost, buildMove } from '../../../dev/samples/recordBuilders';
import { enterText, openTab, pressButton } from '../../support/interactions';

const LONGEST_TITLE =
  'Security deposit for the two-bedroom apartment on Massachusetts Avenue Northwest';

const LARGEST_VALUES = {
  isPremium: true,
  records: {
    move: [buildMove({ currency: 'CHF' })],
    cost: [
      buildCost({
        title: LONGEST_TITLE,
        estimatedCents: 100,
        paidCents: MAX_AMOUNT_CENTS,
        refundable: true,
      }),
      buildCost({
        title: 'Holding deposit',
        category: 'deposits',
        estimatedCents: MAX_AMOUNT_CENTS,
        paidCents: 50_000,
        refundable: true,
        refunded: true,
        withheldCents: 12_500,
      }),
    ],
  },
};

/** Returns a function that opens the Costs tab and presses `buttonNames` in order. */
function createNavigation(...buttonNames) {
  return async (page) => {
    await openTab(page, 'Costs');
    for (const name of buttonNames) await pressButton(page, name);
  };
}

export default [
  { name: 'list', navigate: createNavigation() },
  { name: 'empty', records: { move: [buildMove()] }, navigate: createNavigation() },
  { name: 'form', navigate: createNavigation(/^Crew and truck/) },
  {
    name: 'form-error',
    navigate: async (page) => {
      await createNavigation('Add cost')(page);
      await enterText(page, 'Estimated', '1.5k');
      await pressButton(page, 'Save');
    },
  },
  { name: 'payment', navigate: createNavigation(/^Crew and truck/, 'Add payment') },
  { name: 'deposits', navigate: createNavigation(/^Deposits due back/) },
  { name: 'report', isPremium: true, navigate: createNavigation('Budget report') },
  { name: 'largest-list', ...LARGEST_VALUES, navigate: createNavigation() },
  { name: 'largest-form', ...LARGEST_VALUES, navigate: createNavigation(/^Holding deposit/) },
  { name: 'largest-deposits', ...LARGEST_VALUES, navigate: createNavigation(/^Deposits due back/) },
  { name: 'largest-report', ...LARGEST_VALUES, navigate: createNavigation('Budget report') },
];
