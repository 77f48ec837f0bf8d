/** For work on stills and leftover files, whose failure must never affect a measurement. */
export function logMediaError(error: unknown): null {
  console.warn('A media file operation failed', error);
  return null;
}
