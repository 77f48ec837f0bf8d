import { useState } from 'react';

/** Finds `id` in `documents`, and keeps returning its last version after it has been deleted. */
export function useRetainedDocument<Document extends { id: string }>(
  documents: readonly Document[],
  id: string | undefined,
): Document | undefined {
  const document = documents.find((candidate) => candidate.id === id);
  const [lastVersion, setLastVersion] = useState(document);
  if (document && document !== lastVersion) setLastVersion(document);
  return document ?? (lastVersion?.id === id ? lastVersion : undefined);
}
