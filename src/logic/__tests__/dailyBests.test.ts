import { getLatestDailyBestValue } from '../dailyBests';
import { buildHistory } from './buildHistory';

describe('getLatestDailyBestValue', () => {
  it('returns the best attempt of the latest date, however old', () => {
    const history = buildHistory([
      [300, 50],
      [200, 44],
      [200, 43],
    ]);

    expect(getLatestDailyBestValue(history)).toBe(44);
  });

  it('takes the latest date when travel dated a later measurement earlier', () => {
    const [first, second] = buildHistory([
      [0, 44],
      [0, 47],
    ]);

    expect(getLatestDailyBestValue([first, { ...second, localDate: '2027-01-06' }])).toBe(44);
  });

  it('returns null for an empty history', () => {
    expect(getLatestDailyBestValue([])).toBeNull();
  });
});
