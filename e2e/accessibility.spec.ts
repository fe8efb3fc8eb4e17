import { expect, test } from '@playwright/test';
import uniqBy from 'lodash/uniqBy';
import { openScreenState, SCREEN_STATES } from './screens/screenStates';
import { listSeriousViolations } from './support/accessibility';

// The first state of each feature; `npm run screenshots` checks all of them.
for (const state of uniqBy(SCREEN_STATES, ({ name }) => name.split('-')[0])) {
  test(`${state.name} has no serious accessibility violation`, async ({ page }) => {
    await openScreenState(page, state);

    expect(await listSeriousViolations(page)).toEqual([]);
  });
}
