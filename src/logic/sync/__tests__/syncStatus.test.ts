import { getBannerMessage } from '../syncStatus';

const SYNCED_STATUS = {
  isOnline: true,
  hasSyncFailed: false,
  hasPersistFailed: false,
  hasCorruptRows: false,
  waitingCount: 0,
  rejectedCount: 0,
  unparsableCount: 0,
};

it.each([
  [{}, null],
  [{ waitingCount: 1 }, null],
  [{ isOnline: false }, 'Offline · You can keep training'],
  [{ isOnline: false, waitingCount: 2 }, 'Offline · 2 waiting to sync'],
  [{ hasSyncFailed: true, waitingCount: 1 }, 'Can’t connect · 1 waiting to sync'],
  [{ rejectedCount: 1 }, '1 item needs attention'],
  [{ rejectedCount: 2, hasCorruptRows: true }, '3 items need attention'],
  [{ hasPersistFailed: true, unparsableCount: 9 }, '2 items need attention'],
  [{ isOnline: false, rejectedCount: 1 }, 'Offline · 1 item needs attention'],
])('returns the banner message for %j', (overrides, expectedMessage) => {
  expect(getBannerMessage({ ...SYNCED_STATUS, ...overrides })).toBe(expectedMessage);
});
