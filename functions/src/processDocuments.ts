import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

const PAGE_SIZE = 20;

/**
 * Calls `processDocument` for each result of `query`, one page at a time. A failure does not stop
 * the other documents: all failures are thrown together at the end.
 */
export async function processDocuments(
  query: Query,
  processDocument: (document: QueryDocumentSnapshot) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  const pageQuery = query.limit(PAGE_SIZE);
  let page = await pageQuery.get();
  while (!page.empty) {
    await Promise.all(
      page.docs.map((document) => processDocument(document).catch((error) => errors.push(error))),
    );
    page = await pageQuery.startAfter(page.docs.at(-1)).get();
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, `Processing failed for ${errors.length} documents`);
  }
}
