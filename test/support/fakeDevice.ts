import { deviceClock } from '@/services/clock';

/** AsyncStorage in memory. `rows` is the stored data. */
export function createMemoryStorage() {
  const rows = new Map();
  return {
    rows,
    getAllKeys: async () => [...rows.keys()],
    multiGet: async (keys) => keys.map((key) => [key, rows.get(key) ?? null]),
    multiSet: async (entries) => entries.forEach(([key, value]) => rows.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => rows.delete(key)),
  };
}

/** Real time, shifted by `offsetMs`, in `timeZone`. */
export function createFakeClock() {
  const clock = {
    offsetMs: 0,
    timeZone: deviceClock.getTimeZone(),
    getNow: () => Date.now() + clock.offsetMs,
    getTimeZone: () => clock.timeZone,
  };
  return clock;
}

export function createFakeNetworkMonitor() {
  const listeners = new Set();
  const monitor = {
    isOnline: true,
    setOnline(isOnline) {
      monitor.isOnline = isOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
    subscribe(listener) {
      listeners.add(listener);
      listener(monitor.isOnline);
      return () => listeners.delete(listener);
    },
  };
  return monitor;
}
