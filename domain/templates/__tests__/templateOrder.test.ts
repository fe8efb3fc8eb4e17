import intersection from 'lodash/intersection';
import { getTemplateDayOffset } from '../taskTemplate';
import { TASK_TEMPLATES } from '../taskTemplates';
import {
  MOVE_CONFIGURATIONS,
  selectTemplateKeys,
  selectTemplates,
} from './support/selectTemplates';

describe('template order', () => {
  it('starts an apartment move with the lease and deposit tasks', () => {
    const keys = selectTemplateKeys({ moveType: 'apartment' });

    expect(keys.slice(0, 3)).toEqual([
      'read-current-lease',
      'give-landlord-notice',
      'check-deposit-terms',
    ]);
  });

  it.each([
    [
      { moveType: 'apartment' },
      ['get-mover-quotes', 'check-mover-license', 'book-movers', 'confirm-movers'],
    ],
    [
      { moveType: 'apartment' },
      ['find-new-rental', 'sign-new-lease', 'ask-building-move-rules', 'book-movers'],
    ],
    [
      { moveType: 'apartment' },
      ['request-move-out-inspection', 'undo-apartment-changes', 'repair-rental-damage'],
    ],
    [
      { moveType: 'house', hiresMovers: false },
      ['compare-truck-rentals', 'reserve-truck', 'pick-up-truck', 'load-truck'],
    ],
    [
      { moveType: 'house', hiresMovers: false },
      ['load-truck', 'do-final-walkthrough', 'drive-truck', 'direct-unloading', 'return-truck'],
    ],
    [
      { moveType: 'house' },
      ['secure-mortgage', 'buy-home-insurance', 'verify-wire-instructions', 'close-on-new-home'],
    ],
    [
      { moveType: 'longDistance' },
      [
        'start-long-trip',
        'inspect-rental-on-arrival',
        'receive-long-distance-delivery',
        'unpack-by-room',
      ],
    ],
    [
      { moveType: 'college' },
      ['read-dorm-rules', 'contact-roommate', 'split-shared-items', 'buy-dorm-bedding'],
    ],
    [
      { moveType: 'downsizing' },
      ['draw-floor-plan', 'appraise-valuables', 'sell-downsized-items', 'donate-remaining-items'],
    ],
    [{ moveType: 'military' }, ['review-pcs-orders', 'choose-hhg-or-ppm', 'schedule-hhg-shipment']],
    [{ moveType: 'military' }, ['pack-essentials-bag', 'supervise-packers']],
    [{ moveType: 'military', hiresMovers: false }, ['get-ppm-approved', 'reserve-truck']],
    [
      { moveType: 'military', hiresMovers: false },
      ['pick-up-truck', 'weigh-empty-truck', 'load-truck', 'weigh-loaded-truck', 'start-long-trip'],
    ],
  ])('orders dependent tasks for %j as %j', (configuration, expectedKeys) => {
    const keys = selectTemplateKeys(configuration);

    expect(intersection(keys, expectedKeys)).toEqual(expectedKeys);
  });

  it('lists the tasks of the moving date chronologically', () => {
    const templates = selectTemplates({ moveType: 'apartment' });

    const keys = templates.filter(({ weekOffset }) => weekOffset === 0).map(({ key }) => key);

    expect(keys).toEqual([
      'pack-last-box',
      'hand-off-kids',
      'secure-pets',
      'separate-carry-items',
      'claim-elevator',
      'brief-moving-crew',
      'sign-bill-of-lading',
      'read-old-meters',
      'do-final-walkthrough',
      'return-rental-keys',
      'photograph-new-rental',
      'direct-unloading',
      'count-delivered-boxes',
      'sign-delivery-receipt',
      'set-up-first-night',
    ]);
  });

  it('schedules hasLongLeadTime templates on the first two days of week 8', () => {
    const templates = TASK_TEMPLATES.filter(({ hasLongLeadTime }) => hasLongLeadTime);

    expect(new Set(templates.map(getTemplateDayOffset))).toEqual(new Set([-56, -55]));
  });

  it('schedules the newHome list after the moving date', () => {
    const templates = TASK_TEMPLATES.filter(({ list }) => list === 'newHome');

    expect(new Set(templates.map(({ weekOffset }) => weekOffset))).toEqual(new Set([-1]));
  });

  it.each([
    ['storage', 6],
    ['garage', 5],
    ['bedroom', 2],
    ['kitchen', 1],
  ])('schedules roomType %s in week %i', (roomType, expectedWeekOffset) => {
    const template = TASK_TEMPLATES.find((candidate) => candidate.roomType === roomType);

    expect(template.weekOffset).toBe(expectedWeekOffset);
  });
});

describe.each(MOVE_CONFIGURATIONS)('template order for %j', (configuration) => {
  const templates = selectTemplates(configuration);

  it('schedules supplies before every task that links to boxes', () => {
    const suppliesTemplate = templates.find(({ cost }) => cost?.category === 'supplies');
    const boxTemplates = TASK_TEMPLATES.filter(({ link }) => link === 'boxes');

    const firstBoxDayOffset = Math.min(...boxTemplates.map(getTemplateDayOffset));

    expect(getTemplateDayOffset(suppliesTemplate)).toBeLessThan(firstBoxDayOffset);
  });

  it('schedules the essentials task 2 days before the moving date', () => {
    const essentialsTemplate = templates.find(({ link }) => link === 'essentials');

    expect(getTemplateDayOffset(essentialsTemplate)).toBe(-2);
  });
});
