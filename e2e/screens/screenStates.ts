import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { openApp } from '../../dev/automation/openApp';
import { buildSampleMove } from '../../dev/samples/sampleMove';

const STATE_DIRECTORY = path.join(__dirname, 'states');
const ANIMATION_TIMEOUT_MS = 700;

/** The default export of each file in states/, with the file's name as a prefix of `name`. */
export const SCREEN_STATES = readdirSync(STATE_DIRECTORY).flatMap((fileName) => {
  const states = createRequire(__filename)(path.join(STATE_DIRECTORY, fileName)).default;
  return states.map((state) => ({ ...state, name: `${path.parse(fileName).name}-${state.name}` }));
});

export function waitForAnimations(page) {
  return page.waitForTimeout(ANIMATION_TIMEOUT_MS);
}

export async function openScreenState(page, { records = buildSampleMove(), isPremium, navigate }) {
  await openApp(page, { records, isPremium });
  await navigate?.(page);
  await waitForAnimations(page);
}
