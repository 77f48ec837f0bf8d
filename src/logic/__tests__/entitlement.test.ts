import { isProAt } from '../entitlement';

it.each([
  [{ isPro: true, expiresAt: 101 }, true],
  [{ isPro: true, expiresAt: 100 }, false],
  [{ isPro: true, expiresAt: null }, false],
  [{ isPro: false, expiresAt: 101 }, false],
  [null, false],
])('isProAt(%j, 100) returns %s', (entitlement, expected) => {
  expect(isProAt(entitlement, 100)).toBe(expected);
});
