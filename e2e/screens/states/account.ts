import { MAX_RECORD_DATA_BYTES } from '@boxturtle/domain';
import { buildSampleMove } from '../../../dev/samples/sampleMove';
import { enterText, openMenuEntry, pressButton } from '../../support/interactions';
import { generateEmail, signIn } from '../../support/signIn';
import { signInFromWelcome, submitEmail } from '../../support/signInScreen';

function generateLongEmail() {
  return `alexandria.featherstonehaugh.household.${generateEmail()}`;
}

function buildMoveWithOversizedBox() {
  const records = buildSampleMove();
  const [firstBox, ...otherBoxes] = records.box;
  const padding = 'x'.repeat(MAX_RECORD_DATA_BYTES);
  return { ...records, box: [{ ...firstBox, padding }, ...otherBoxes] };
}

async function openSyncSection(page, email) {
  await signIn(page, email);
  await openMenuEntry(page, 'Settings');
  await page.getByText('Sync and account').evaluate((label) => label.scrollIntoView());
}

export default [
  {
    name: 'email',
    records: {},
    navigate: (page) => pressButton(page, 'I already have an account'),
  },
  {
    name: 'code-error',
    records: {},
    navigate: async (page) => {
      await pressButton(page, 'I already have an account');
      await submitEmail(page, generateLongEmail());
      await enterText(page, 'Six-digit code', '4821');
      await pressButton(page, 'Continue');
    },
  },
  {
    name: 'restoring',
    records: {},
    navigate: async (page) => {
      await page.route('**/sync', () => undefined);
      await signInFromWelcome(page, generateEmail());
      await page.getByText('Bringing your move back').waitFor();
    },
  },
  {
    name: 'no-move',
    records: {},
    navigate: async (page) => {
      await signIn(page, generateLongEmail());
      await page.getByText('You’re signed in').waitFor();
    },
  },
  {
    name: 'synced',
    navigate: async (page) => {
      await signIn(page);
      await openMenuEntry(page, /^Your account/);
    },
  },
  {
    name: 'rejected-change',
    records: buildMoveWithOversizedBox(),
    navigate: (page) => openSyncSection(page, generateLongEmail()),
  },
  {
    name: 'sign-out-warning',
    navigate: async (page) => {
      await page.route('**/sync', (route) => route.abort());
      await openSyncSection(page);
      await pressButton(page, /^Sign out/);
    },
  },
  {
    name: 'expired',
    navigate: async (page) => {
      await page.route('**/sync', (route) => route.fulfill({ status: 401 }));
      await signIn(page);
      await page.getByText('Please sign in again').waitFor();
    },
  },
];
