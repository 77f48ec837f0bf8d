import { z } from 'zod';

/** Excludes "/" and Firestore's reserved ids, so an id from a request is always one path segment. */
export const documentIdSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,127}$/);
