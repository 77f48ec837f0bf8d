import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

/** Returns the address that the previous sign-in screen passed on, or an empty string. */
export function useEmailParameter(): string {
  return z.string().catch('').parse(useLocalSearchParams().email);
}
