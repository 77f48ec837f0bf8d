import { getAccountToken } from '../accountToken';
import { describePlanStatus } from '../describePlanStatus';
import { calculateAnnualSavingPercent } from '../planOffer';
import { shouldReplaceEntitlement } from '../shouldReplaceEntitlement';

const NOW = Date.parse('2027-01-07T12:00:00Z');
const EXPIRES_AT = Date.parse('2027-02-07T02:00:00Z');

function createEntitlement(overrides = {}, purchaseOverrides = {}) {
  const purchase = { id: 'first', willRenew: true, verifiedAt: NOW, ...purchaseOverrides };
  return { isPro: true, plan: 'monthly', expiresAt: EXPIRES_AT, purchase, ...overrides };
}

describe('getAccountToken', () => {
  it('keeps the value that existing purchases carry', () => {
    expect(getAccountToken('user-1')).toBe('37e54672-e500-5924-b124-bf00f36ec20c');
  });
});

describe('calculateAnnualSavingPercent', () => {
  it.each([
    [39.99, 6.99, 52],
    [59.99, 9.99, 49],
    [96, 10, 20],
    [120, 10, null],
  ])('for %d a year and %d a month is %s', (annualPrice, monthlyPrice, expectedPercent) => {
    const offers = [
      { plan: 'annual', price: annualPrice },
      { plan: 'monthly', price: monthlyPrice },
    ];

    expect(calculateAnnualSavingPercent(offers)).toBe(expectedPercent);
  });

  it('is null without a monthly plan', () => {
    expect(calculateAnnualSavingPercent([{ plan: 'annual', price: 40 }])).toBeNull();
  });
});

describe('shouldReplaceEntitlement', () => {
  it('ignores an answer that is older than the stored one', () => {
    const verified = createEntitlement({ expiresAt: NOW - 1 }, { verifiedAt: NOW - 1 });

    expect(shouldReplaceEntitlement(createEntitlement(), verified, NOW)).toBe(false);
  });

  it('replaces an active purchase with one that outlasts it', () => {
    const verified = createEntitlement({ expiresAt: EXPIRES_AT + 1 }, { id: 'second' });

    expect(shouldReplaceEntitlement(createEntitlement(), verified, NOW)).toBe(true);
  });

  it('replaces a refunded purchase with a shorter active one', () => {
    const verified = createEntitlement({ expiresAt: NOW + 1 }, { id: 'second' });

    expect(shouldReplaceEntitlement(createEntitlement({ isPro: false }), verified, NOW)).toBe(true);
  });
});

describe('describePlanStatus', () => {
  it('gives the renewal date in the user’s time zone', () => {
    expect(describePlanStatus(createEntitlement(), true, 'America/Sao_Paulo')).toBe(
      'Renews on 6 February 2027',
    );
  });

  it('does not call a subscription ended while its renewal is unconfirmed', () => {
    expect(describePlanStatus(createEntitlement(), false, 'UTC')).toBe(
      'Pro returns once the store confirms the renewal of 7 February 2027.',
    );
  });

  it('gives no date after a refund', () => {
    expect(describePlanStatus(createEntitlement({ isPro: false }), false, 'UTC')).toBe(
      'Pro has ended. All your data is kept.',
    );
  });
});
