import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import type { KeyValueStorage } from '@/services/services';

const STORAGE_FORMAT_VERSION = 1;
const CORRUPT_ROW_PREFIX = 'corrupt/';

const rowSchema = z.object({ version: z.literal(STORAGE_FORMAT_VERSION), data: z.unknown() });

/** One user's versioned rows in the device's key-value storage. */
export class UserStorage {
  private readonly storage: KeyValueStorage;
  private readonly keyPrefix: string;

  constructor(storage: KeyValueStorage, userId: string) {
    this.storage = storage;
    this.keyPrefix = `leapmark/${userId}/`;
  }

  async readRow<Data>(name: string, schema: z.ZodType<Data>): Promise<Data | undefined> {
    const [data] = await this.readKeys([this.keyPrefix + name], schema);
    return data;
  }

  async readRows<Data>(namePrefix: string, schema: z.ZodType<Data>): Promise<Data[]> {
    return this.readKeys(await this.listKeys(namePrefix), schema);
  }

  writeRow(name: string, data: unknown): Promise<void> {
    return this.writeRows([[name, data]]);
  }

  writeRows(rows: [name: string, data: unknown][]): Promise<void> {
    return this.storage.multiSet(
      rows.map(([name, data]) => [
        this.keyPrefix + name,
        JSON.stringify({ version: STORAGE_FORMAT_VERSION, data }),
      ]),
    );
  }

  removeRow(name: string): Promise<void> {
    return this.storage.multiRemove([this.keyPrefix + name]);
  }

  async removeAllRows(): Promise<void> {
    const keys = await this.listKeys('');
    if (keys.length > 0) await this.storage.multiRemove(keys);
  }

  async countCorruptRows(): Promise<number> {
    return (await this.listKeys(CORRUPT_ROW_PREFIX)).length;
  }

  private async listKeys(namePrefix: string): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys.filter((key) => key.startsWith(this.keyPrefix + namePrefix));
  }

  private async readKeys<Data>(keys: string[], schema: z.ZodType<Data>): Promise<Data[]> {
    if (keys.length === 0) return [];
    const rows: Data[] = [];
    for (const [key, text] of await this.storage.multiGet(keys)) {
      if (text === null) continue;
      try {
        rows.push(schema.parse(rowSchema.parse(JSON.parse(text)).data));
      } catch {
        await this.moveCorruptRow(key, text);
      }
    }
    return rows;
  }

  /** Keeps an unparsable row under a key that no later write replaces. */
  private async moveCorruptRow(key: string, text: string): Promise<void> {
    const name = key.slice(this.keyPrefix.length);
    await this.storage.multiSet([
      [`${this.keyPrefix}${CORRUPT_ROW_PREFIX}${name}/${createUuid()}`, text],
    ]);
    await this.storage.multiRemove([key]);
  }
}
