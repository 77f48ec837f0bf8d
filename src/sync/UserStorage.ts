import pLimit from 'p-limit';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import type { KeyValueStorage } from '@/services/services';

import { parseRow, serializeRow } from './storedRow';

const KEY_NAMESPACE = 'leapmark';
const CORRUPT_ROW_PREFIX = 'corrupt/';

/** Removes every user's downloaded data. Outboxes, drafts and preferences stay. */
export async function removeAllCacheRows(storage: KeyValueStorage): Promise<void> {
  const keys = (await storage.getAllKeys()).filter((key) => {
    const [namespace, , rowGroup] = key.split('/');
    return namespace === KEY_NAMESPACE && rowGroup === 'cache';
  });
  if (keys.length > 0) await storage.multiRemove(keys);
}

/**
 * One user's versioned rows in the device's key-value storage. Operations run in call order.
 * A row that fails to parse stays in place, where a later release can read it, and is copied
 * under `corrupt/` before a write replaces it.
 */
export class UserStorage {
  /** The rows that have failed to parse. */
  corruptRowNames: readonly string[] = [];

  private readonly storage: KeyValueStorage;
  private readonly keyPrefix: string;
  private readonly onCorruptRowsChange: (() => void) | undefined;
  private readonly corruptTextsByName = new Map<string, string>();
  private readonly enqueue = pLimit(1);
  private isDeleted = false;

  constructor(storage: KeyValueStorage, userId: string, onCorruptRowsChange?: () => void) {
    this.storage = storage;
    this.keyPrefix = `${KEY_NAMESPACE}/${userId}/`;
    this.onCorruptRowsChange = onCorruptRowsChange;
  }

  async readRow<Data>(name: string, schema: z.ZodType<Data>): Promise<Data | undefined> {
    const [data] = await this.enqueue(() => this.parseRows([name], schema));
    return data;
  }

  readRows<Data>(namePrefix: string, schema: z.ZodType<Data>): Promise<Data[]> {
    return this.enqueue(async () => this.parseRows(await this.listNames(namePrefix), schema));
  }

  writeRow(name: string, data: unknown): Promise<void> {
    return this.writeRows([[name, data]]);
  }

  writeRows(rows: [name: string, data: unknown][]): Promise<void> {
    return this.enqueue(async () => {
      if (this.isDeleted || rows.length === 0) return;
      for (const [name] of rows) await this.copyRowIfCorrupt(name);
      await this.storage.multiSet(
        rows.map(([name, data]) => [this.keyPrefix + name, serializeRow(data)]),
      );
    });
  }

  removeRow(name: string): Promise<void> {
    return this.enqueue(() => this.removeRows([name]));
  }

  /** Also makes every later write a no-op, so that a screen that is closing restores nothing. */
  removeAllRows(): Promise<void> {
    this.isDeleted = true;
    return this.enqueue(async () => this.removeRows(await this.listNames('')));
  }

  /** Adds the copies made in earlier sessions to `corruptRowNames`. */
  async loadCorruptRows(): Promise<void> {
    await this.readRows(CORRUPT_ROW_PREFIX, z.never());
  }

  removeCorruptRows(): Promise<void> {
    return this.enqueue(() => this.removeRows(this.corruptRowNames));
  }

  private async listNames(namePrefix: string): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(this.keyPrefix + namePrefix))
      .map((key) => key.slice(this.keyPrefix.length));
  }

  private async parseRows<Data>(names: string[], schema: z.ZodType<Data>): Promise<Data[]> {
    if (names.length === 0) return [];
    const entries = await this.storage.multiGet(names.map((name) => this.keyPrefix + name));
    const rows: Data[] = [];
    for (const [key, text] of entries) {
      if (typeof text !== 'string') continue;
      const row = parseRow(text, schema);
      if (row) rows.push(row.data);
      else this.corruptTextsByName.set(key.slice(this.keyPrefix.length), text);
    }
    this.updateCorruptRowNames();
    return rows;
  }

  private async removeRows(names: readonly string[]): Promise<void> {
    if (names.length === 0) return;
    await this.storage.multiRemove(names.map((name) => this.keyPrefix + name));
    for (const name of names) this.corruptTextsByName.delete(name);
    this.updateCorruptRowNames();
  }

  private async copyRowIfCorrupt(name: string): Promise<void> {
    const text = this.corruptTextsByName.get(name);
    if (text === undefined) return;
    const copyName = `${CORRUPT_ROW_PREFIX}${name}/${createUuid()}`;
    await this.storage.multiSet([[this.keyPrefix + copyName, text]]);
    this.corruptTextsByName.delete(name);
    this.corruptTextsByName.set(copyName, text);
    this.updateCorruptRowNames();
  }

  private updateCorruptRowNames(): void {
    const names = [...this.corruptTextsByName.keys()];
    if (names.join() === this.corruptRowNames.join()) return;
    this.corruptRowNames = names;
    this.onCorruptRowsChange?.();
  }
}
