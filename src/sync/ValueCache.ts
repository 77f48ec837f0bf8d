import type { z } from 'zod';

import type { UserStorage } from './UserStorage';

interface Options<Value> {
  storage: UserStorage;
  name: string;
  /** Parses the stored row. An output of undefined counts as not downloaded. */
  schema: z.ZodType<Value | undefined>;
  fetchValue(): Promise<Value>;
}

/** The local copy of a small server value that is downloaded whole. */
export class ValueCache<Value> {
  /** Undefined until the first download. */
  value: Value | undefined;

  private readonly options: Options<Value>;
  private isDirty = false;

  constructor(options: Options<Value>) {
    this.options = options;
  }

  async load(): Promise<void> {
    const { storage, name, schema } = this.options;
    this.value = await storage.readRow(`cache/${name}`, schema);
  }

  async download(): Promise<void> {
    const value = await this.options.fetchValue();
    if (JSON.stringify(value) === JSON.stringify(this.value)) return;
    this.value = value;
    this.isDirty = true;
  }

  async persist(): Promise<void> {
    if (!this.isDirty) return;
    const { storage, name } = this.options;
    await storage.writeRow(`cache/${name}`, this.value);
    this.isDirty = false;
  }
}
