import { isAccountStatusOutdated, isEntitlementActive } from '../entitlement';

const FREE = { premium: false, productId: null, expiresAt: null };
const MARCH_1 = new Date(2027, 2, 1, 12).toISOString();
const APRIL_1 = new Date(2027, 3, 1, 12).toISOString();

function buildPremiumStatus(expiresAt) {
  return { premium: true, productId: 'boxturtle.premium.monthly', expiresAt };
}

describe('isEntitlementActive', () => {
  it.each([
    ['before expiresAt', '2027-02-28', true],
    ['on the last day of the grace period', '2027-03-31', true],
    ['after the grace period', '2027-04-01', false],
  ])('%s, on %s, returns %s', (_, today, expected) => {
    expect(isEntitlementActive(buildPremiumStatus(MARCH_1), today)).toBe(expected);
  });

  it('keeps a null expiresAt active', () => {
    expect(isEntitlementActive(buildPremiumStatus(null), '2040-01-01')).toBe(true);
  });

  it('gives no grace period to a confirmed expiry', () => {
    const status = { ...buildPremiumStatus(MARCH_1), premium: false };

    expect(isEntitlementActive(status, '2027-03-02')).toBe(false);
  });
});

describe('isAccountStatusOutdated', () => {
  it.each([
    ['a new purchase', FREE, buildPremiumStatus(MARCH_1)],
    ['an Apple renewal', buildPremiumStatus(MARCH_1), buildPremiumStatus(APRIL_1)],
    ['a Google renewal', { ...FREE, expiresAt: MARCH_1 }, buildPremiumStatus(null)],
  ])('returns true for %s', (_, accountStatus, storeStatus) => {
    expect(isAccountStatusOutdated(accountStatus, storeStatus)).toBe(true);
  });

  it.each([
    ['a store without a purchase', buildPremiumStatus(MARCH_1), FREE],
    ['an equal expiresAt', buildPremiumStatus(MARCH_1), buildPremiumStatus(MARCH_1)],
    ['a later account expiry', buildPremiumStatus(APRIL_1), buildPremiumStatus(MARCH_1)],
    ['a current Google purchase', buildPremiumStatus(MARCH_1), buildPremiumStatus(null)],
  ])('returns false for %s', (_, accountStatus, storeStatus) => {
    expect(isAccountStatusOutdated(accountStatus, storeStatus)).toBe(false);
  });
});
