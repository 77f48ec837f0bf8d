import { group } from 'd3-array';
import { z } from 'zod';

import {
  changeCursorSchema,
  rawDocumentSchema,
  type ChangeCursor,
  type Changes,
  type RawDocument,
} from '@/firebase/changes';

import type { UserStorage } from './UserStorage';

const shardSchema = z.array(rawDocumentSchema);
const checkpointSchema = z.object({
  cursor: changeCursorSchema.nullable(),
  shardKeys: z.array(z.string()),
});

interface Options<Document> {
  storage: UserStorage;
  name: string;
  schema: z.ZodType<Document>;
  fetchChanges(cursor: ChangeCursor | null): Promise<Changes>;
}

/** Spreads UUIDs over 256 rows, because Android cannot read an AsyncStorage row above about 2 MB. */
function getShardKey({ id }: RawDocument): string {
  return id.slice(-2);
}

/**
 * The local copy of a collection that is downloaded incrementally. Documents are stored unparsed,
 * because they are not downloaded again and a later release may understand more of them.
 */
export class CollectionCache<Document> {
  /** Includes tombstones. Undefined until the first download. */
  value: readonly Document[] | undefined;
  /** The documents that are missing from `value` because they do not match the schema. */
  unparsableCount = 0;

  private readonly options: Options<Document>;
  private readonly entriesById = new Map<string, { raw: RawDocument; parsed?: Document }>();
  private readonly dirtyShardKeys = new Set<string>();
  private cursor: ChangeCursor | null = null;
  /** Undefined while there is no valid checkpoint. */
  private persistedCursor: ChangeCursor | null | undefined;

  constructor(options: Options<Document>) {
    this.options = options;
  }

  async load(): Promise<void> {
    const { storage, name } = this.options;
    const checkpoint = await storage.readRow(`cache/${name}/checkpoint`, checkpointSchema);
    const documents = (await storage.readRows(`cache/${name}/shard/`, shardSchema)).flat();
    if (checkpoint || documents.length > 0) this.mergeDocuments(documents);

    // Without a cursor, the next download restores a missing or corrupt shard from the server.
    const loadedShardKeys = new Set(documents.map(getShardKey));
    if (checkpoint?.shardKeys.every((shardKey) => loadedShardKeys.has(shardKey))) {
      this.cursor = checkpoint.cursor;
      this.persistedCursor = checkpoint.cursor;
    }
  }

  async download(): Promise<void> {
    const { documents, cursor } = await this.options.fetchChanges(this.cursor);
    const changedDocuments = documents.filter(
      ({ id, updatedAt }) => updatedAt !== this.entriesById.get(id)?.raw.updatedAt,
    );
    if (!this.value || changedDocuments.length > 0) this.mergeDocuments(changedDocuments);
    for (const document of changedDocuments) this.dirtyShardKeys.add(getShardKey(document));
    this.cursor = cursor;
  }

  async persist(): Promise<void> {
    if (this.dirtyShardKeys.size === 0 && this.cursor === this.persistedCursor) return;
    const { storage, name } = this.options;
    const documents = [...this.entriesById.values()].map(({ raw }) => raw);
    const shards = group(documents, getShardKey);

    await storage.writeRows(
      [...this.dirtyShardKeys].map((key) => [`cache/${name}/shard/${key}`, shards.get(key)]),
    );
    // The checkpoint is written last, so an interrupted write is repeated by the next download.
    await storage.writeRow(`cache/${name}/checkpoint`, {
      cursor: this.cursor,
      shardKeys: [...shards.keys()],
    });
    this.dirtyShardKeys.clear();
    this.persistedCursor = this.cursor;
  }

  private mergeDocuments(documents: RawDocument[]): void {
    for (const raw of documents) {
      this.entriesById.set(raw.id, { raw, parsed: this.options.schema.safeParse(raw).data });
    }
    const entries = [...this.entriesById.values()];
    this.value = entries.map(({ parsed }) => parsed).filter((parsed) => parsed !== undefined);
    this.unparsableCount = entries.filter(({ raw, parsed }) => !parsed && !raw.deleted).length;
  }
}
