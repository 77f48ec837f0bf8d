import Constants from 'expo-constants';

/** Returns a setting that app.config.ts copied from the environment variable `name` at build time. */
export function getRequiredSetting(name: `LEAPMARK_${string}`): string {
  const value: unknown = Constants.expoConfig?.extra?.settings?.[name];
  if (typeof value !== 'string' || value === '') {
    throw new Error(`Setting ${name} is missing. Add it to .env (see .env.example) and rebuild.`);
  }
  return value;
}
