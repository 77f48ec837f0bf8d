import type { z } from 'zod';

import type { UserStorage } from './UserStorage';

interface Options<Value> {
  storage: UserStorage;
  name: string;
  schema: z.ZodType<Value>;
  fetchValue(): Promise<Value>;
}

/** The local copy of a small server value that is downloaded whole. */
export class ValueCache<Value> {
  /** Undefined until the first download. */
  value: Value | undefined;

  private readonly options: Options<Value>;

  constructor(options: Options<Value>) {
    this.options = options;
  }

  async load(): Promise<void> {
    const { storage, name, schema } = this.options;
    this.value = await storage.readRow(`cache/${name}`, schema);
  }

  async download(): Promise<void> {
    const { storage, name, fetchValue } = this.options;
    const value = await fetchValue();
    if (JSON.stringify(value) === JSON.stringify(this.value)) return;
    await storage.writeRow(`cache/${name}`, value);
    this.value = value;
  }
}
