import difference from 'lodash/difference';
import uniq from 'lodash/uniq';
import { MOVE_TYPES } from '../../moves';
import { TASK_TEMPLATES } from '../taskTemplates';
import {
  MOVE_CONFIGURATIONS,
  selectTemplateKeys,
  selectTemplates,
} from './support/selectTemplates';

/** Returns the keys that `overrides` adds to and removes from the default list of `moveType`. */
function diffTemplateKeys(moveType, overrides, list = 'moving') {
  const defaultKeys = selectTemplateKeys({ moveType }, list);
  const keys = selectTemplateKeys({ moveType, ...overrides }, list);
  return { addedKeys: difference(keys, defaultKeys), removedKeys: difference(defaultKeys, keys) };
}

describe('move types', () => {
  it.each([
    ['check-deposit-terms', ['apartment']],
    ['book-elevators', ['apartment']],
    ['close-on-new-home', ['house', 'downsizing']],
    ['end-yard-services', ['house']],
    ['get-new-state-license', ['longDistance']],
    ['start-school-transfer', ['longDistance']],
    ['update-state-taxes', ['longDistance']],
    ['buy-dorm-basics', ['college']],
    ['choose-meal-plan', ['college']],
    ['contact-roommate', ['college']],
    ['choose-keepsakes', ['downsizing']],
    ['sell-downsized-items', ['downsizing']],
    ['review-pcs-orders', ['military']],
    ['choose-hhg-or-ppm', ['military']],
    ['apply-installation-housing', ['military']],
    ['receive-long-distance-delivery', ['longDistance', 'military']],
    ['direct-unloading', ['apartment', 'house', 'downsizing']],
    ['get-mover-quotes', ['apartment', 'house', 'longDistance', 'downsizing']],
    ['read-old-meters', ['apartment', 'house', 'longDistance', 'downsizing', 'military']],
  ])('includes %s by default only in %j', (key, expectedMoveTypes) => {
    const moveTypes = MOVE_TYPES.filter((moveType) =>
      selectTemplateKeys({ moveType }).includes(key),
    );

    expect(moveTypes).toEqual(expectedMoveTypes);
  });

  it('mentions no meter, landlord, lease or mortgage in college templates', () => {
    const texts = TASK_TEMPLATES.filter(({ moveTypes }) => moveTypes.includes('college')).flatMap(
      ({ title, why, tips }) => [title, why, ...tips],
    );

    expect(texts.filter((text) => /\b(meter|landlord|lease|mortgage)/i.test(text))).toEqual([]);
  });

  it.each(MOVE_CONFIGURATIONS)('has no duplicate title for %j', (configuration) => {
    const titles = selectTemplates(configuration).map(({ title }) => title);

    expect(titles).toEqual(uniq(titles));
  });

  it('has no unreachable template', () => {
    const reachableKeys = MOVE_CONFIGURATIONS.flatMap((configuration) => [
      ...selectTemplateKeys(configuration, 'moving'),
      ...selectTemplateKeys(configuration, 'newHome'),
    ]);

    const keys = TASK_TEMPLATES.filter(({ roomType }) => !roomType).map(({ key }) => key);

    expect(difference(keys, reachableKeys)).toEqual([]);
  });
});

describe('household options', () => {
  it.each([
    [
      'hasKids',
      [
        'arrange-school-and-childcare',
        'tell-kids-about-move',
        'request-school-records',
        'arrange-move-day-childcare',
        'hand-off-kids',
        'settle-kids',
      ],
    ],
    ['hasPets', ['visit-vet', 'plan-pet-move-day', 'secure-pets', 'settle-pets']],
    ['hasVehicle', ['update-car-insurance', 'update-vehicle-registration']],
  ])('removes the dependent tasks when %s is false', (optionName, expectedKeys) => {
    const keyDiff = diffTemplateKeys('house', { [optionName]: false });

    expect(keyDiff).toEqual({ addedKeys: [], removedKeys: expectedKeys });
  });

  it.each([
    ['house', { hiresMovers: false }, 'book-movers', 'reserve-truck'],
    ['house', { hiresMovers: false }, 'sign-delivery-receipt', 'return-truck'],
    ['college', { hiresMovers: false }, 'book-campus-shipping', 'arrange-campus-ride'],
    ['military', { hiresMovers: false }, 'schedule-hhg-shipment', 'get-ppm-approved'],
    ['military', { hiresMovers: false }, 'file-hhg-claim', 'file-ppm-claim'],
    ['house', { destinationTenure: 'rent' }, 'close-on-new-home', 'sign-new-lease'],
    ['longDistance', { originTenure: 'own' }, 'give-landlord-notice', 'list-home-for-sale'],
    ['military', { originTenure: 'own' }, 'end-lease-under-scra', 'list-home-for-sale'],
  ])('%s with %j replaces %s with %s', (moveType, overrides, removedKey, addedKey) => {
    const { addedKeys, removedKeys } = diffTemplateKeys(moveType, overrides);

    expect(removedKeys).toContain(removedKey);
    expect(addedKeys).toContain(addedKey);
  });

  it('replaces only the sale tasks with lease tasks when a house buyer rents the origin', () => {
    const keyDiff = diffTemplateKeys('house', { originTenure: 'rent' });

    expect(keyDiff).toEqual({
      addedKeys: [
        'read-current-lease',
        'give-landlord-notice',
        'request-move-out-inspection',
        'repair-rental-damage',
        'return-rental-keys',
        'recover-security-deposit',
      ],
      removedKeys: [
        'list-home-for-sale',
        'complete-seller-disclosures',
        'agree-possession-date',
        'finish-sale-repairs',
        'prepare-sale-closing',
        'hand-over-house-keys',
        'close-out-old-home',
      ],
    });
  });

  it.each(['apartment', 'college'])('ignores stored tenures for %s', (moveType) => {
    const keyDiff = diffTemplateKeys(moveType, { originTenure: 'own', destinationTenure: 'own' });

    expect(keyDiff).toEqual({ addedKeys: [], removedKeys: [] });
  });

  it('replaces owner tasks in the newHome list when destinationTenure is rent', () => {
    const keyDiff = diffTemplateKeys('house', { destinationTenure: 'rent' }, 'newHome');

    expect(keyDiff).toEqual({
      addedKeys: ['setup-confirm-rekey', 'setup-repair-requests'],
      removedKeys: ['setup-rekey-locks', 'setup-maintenance-calendar'],
    });
  });
});
