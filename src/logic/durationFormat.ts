/** Returns "1:05" for 65 whole seconds. */
export function formatMinutesAndSeconds(durationS: number): string {
  return `${Math.floor(durationS / 60)}:${String(durationS % 60).padStart(2, '0')}`;
}
