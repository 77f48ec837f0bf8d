import { v4 as createUuid } from 'uuid';

import { outboxItemSchema, type Operation, type OutboxItem } from './outboxItem';
import type { UserStorage } from './UserStorage';

const ROW_PREFIX = 'outbox/';

/** The ordered, persisted queue of one user's unsent operations. A change is stored before it is visible. */
export class Outbox {
  items: readonly OutboxItem[] = [];

  private readonly storage: UserStorage;
  private readonly onChange: () => void;
  /** Not persisted: an item that is held when the app closes is sent on the next start. */
  private readonly heldItemIds = new Set<string>();
  private nextSequenceNumber = 0;

  constructor(storage: UserStorage, onChange: () => void) {
    this.storage = storage;
    this.onChange = onChange;
  }

  async load(): Promise<void> {
    this.setItems(await this.storage.readRows(ROW_PREFIX, outboxItemSchema));
    this.nextSequenceNumber = (this.items.at(-1)?.sequenceNumber ?? -1) + 1;
  }

  /** Returns the new item's id. A held item, and every item after it, waits for `release` or `remove`. */
  async append(operation: Operation, { isHeld = false } = {}): Promise<string> {
    const id = createUuid();
    if (isHeld) this.heldItemIds.add(id);
    await this.writeItem({
      id,
      sequenceNumber: this.nextSequenceNumber++,
      operation,
      rejectionReason: null,
    });
    return id;
  }

  release(itemId: string): void {
    this.heldItemIds.delete(itemId);
    this.onChange();
  }

  async writeItem(item: OutboxItem): Promise<void> {
    await this.storage.writeRow(ROW_PREFIX + item.id, item);
    this.setItems([...this.items.filter(({ id }) => id !== item.id), item]);
  }

  async remove(itemId: string): Promise<void> {
    await this.storage.removeRow(ROW_PREFIX + itemId);
    this.heldItemIds.delete(itemId);
    this.setItems(this.items.filter(({ id }) => id !== itemId));
  }

  findNextItemToSend(): OutboxItem | undefined {
    const item = this.items.find(({ rejectionReason }) => rejectionReason === null);
    return item && !this.heldItemIds.has(item.id) ? item : undefined;
  }

  private setItems(items: OutboxItem[]): void {
    this.items = items.sort((first, second) => first.sequenceNumber - second.sequenceNumber);
    this.onChange();
  }
}
