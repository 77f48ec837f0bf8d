import type { EpochMs } from '@/logic/dates';

export interface Clock {
  getNow(): EpochMs;
  getTimeZone(): string;
}

export const deviceClock: Clock = {
  getNow: () => Date.now(),
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
};
