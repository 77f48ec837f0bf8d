import { parseDecimal } from '../numbers';

it.each(['42.5', '42,5', ' 42.5 ', '042.50'])('parses %j as 42.5', (text) => {
  expect(parseDecimal(text)).toBe(42.5);
});

it.each(['', ' ', 'abc', '4,2,5', '1e3', '0x10', 'Infinity', '4 2'])(
  'returns NaN for %j',
  (text) => {
    expect(parseDecimal(text)).toBeNaN();
  },
);
