import { getRequiredSetting } from '../settings';

jest.mock('expo-constants', () => ({
  expoConfig: { extra: { settings: { LEAPMARK_FILLED: 'value', LEAPMARK_EMPTY: '' } } },
}));

it('returns a setting from the app config', () => {
  expect(getRequiredSetting('LEAPMARK_FILLED')).toBe('value');
});

it.each(['LEAPMARK_EMPTY', 'LEAPMARK_ABSENT'])('throws an error that names %s', (name) => {
  expect(() => getRequiredSetting(name)).toThrow(name);
});
