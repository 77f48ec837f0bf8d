import { group } from 'd3-array';
import { z } from 'zod';

import { changeCursorSchema, type ChangeCursor, type Changes } from '@/firebase/changes';

import type { UserStorage } from './UserStorage';

const checkpointSchema = z.object({ cursor: changeCursorSchema.nullable(), shardCount: z.int() });

interface Options<Document> {
  storage: UserStorage;
  name: string;
  schema: z.ZodType<Document>;
  fetchChanges(cursor: ChangeCursor | null): Promise<Changes>;
}

/** Spreads UUIDs over 256 rows, because Android cannot read an AsyncStorage row above about 2 MB. */
function getShardKey({ id }: { id: string }): string {
  return id.slice(-2);
}

/** The local copy of a collection that is downloaded incrementally. */
export class CollectionCache<Document extends { id: string }> {
  /** Includes tombstones. Undefined until the first download. */
  value: readonly Document[] | undefined;

  private readonly options: Options<Document>;
  private cursor: ChangeCursor | null = null;

  constructor(options: Options<Document>) {
    this.options = options;
  }

  async load(): Promise<void> {
    const { storage, name, schema } = this.options;
    const checkpoint = await storage.readRow(`cache/${name}/checkpoint`, checkpointSchema);
    const shards = await storage.readRows(`cache/${name}/shard/`, z.array(schema));
    if (checkpoint || shards.length > 0) this.value = shards.flat();
    // Without a cursor, the next download restores a missing or corrupt shard from the server.
    this.cursor = checkpoint?.shardCount === shards.length ? checkpoint.cursor : null;
  }

  async download(): Promise<void> {
    const { storage, name, schema, fetchChanges } = this.options;
    const changes = await fetchChanges(this.cursor);
    if (this.value && changes.documents.length === 0) return;

    const changedDocuments = z.array(schema).parse(changes.documents);
    const allVersions = [...(this.value ?? []), ...changedDocuments];
    const documents = [...new Map(allVersions.map((document) => [document.id, document])).values()];
    const shards = group(documents, getShardKey);
    const changedShardKeys = [...new Set(changedDocuments.map(getShardKey))];

    // The checkpoint is written last, so an interrupted write is repeated by the next download.
    if (changedShardKeys.length > 0) {
      await storage.writeRows(
        changedShardKeys.map((key) => [`cache/${name}/shard/${key}`, shards.get(key)]),
      );
    }
    await storage.writeRow(`cache/${name}/checkpoint`, {
      cursor: changes.cursor,
      shardCount: shards.size,
    });
    this.cursor = changes.cursor;
    this.value = documents;
  }
}
