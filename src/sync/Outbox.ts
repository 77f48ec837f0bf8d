import pLimit from 'p-limit';
import { v4 as createUuid } from 'uuid';

import type { RejectionReason } from '@/logic/rejection';

import { getDocumentPath, outboxItemSchema, type Operation, type OutboxItem } from './outboxItem';
import type { UserStorage } from './UserStorage';

export const OUTBOX_ROW_PREFIX = 'outbox/';

/** The ordered, persisted queue of one user's unsent operations. A change is stored before it is visible. */
export class Outbox {
  items: readonly OutboxItem[] = [];

  private readonly storage: UserStorage;
  private readonly onChange: () => void;
  /** Not persisted: an item that is held when the app closes is sent on the next start. */
  private readonly heldItemIds = new Set<string>();
  private readonly enqueue = pLimit(1);

  constructor(storage: UserStorage, onChange: () => void) {
    this.storage = storage;
    this.onChange = onChange;
  }

  async load(): Promise<void> {
    const items = await this.storage.readRows(OUTBOX_ROW_PREFIX, outboxItemSchema);
    this.setItems(items.sort((first, second) => first.sequenceNumber - second.sequenceNumber));
  }

  /** Returns the new item's id. A held item, and every item after it, waits for `release` or `remove`. */
  append(operation: Operation, { isHeld = false } = {}): Promise<string> {
    return this.enqueue(async () => {
      // The item is parsed as the next start will parse it, so an unreadable one is never stored.
      const item = outboxItemSchema.parse({
        id: createUuid(),
        sequenceNumber: (this.items.at(-1)?.sequenceNumber ?? -1) + 1,
        operation: JSON.parse(JSON.stringify(operation)),
        rejectionReason: null,
      });
      await this.storage.writeRow(OUTBOX_ROW_PREFIX + item.id, item);
      if (isHeld) this.heldItemIds.add(item.id);
      this.setItems([...this.items, item]);
      return item.id;
    });
  }

  release(itemId: string): void {
    if (this.heldItemIds.delete(itemId)) this.onChange();
  }

  remove(itemId: string): Promise<void> {
    return this.enqueue(async () => {
      await this.storage.removeRow(OUTBOX_ROW_PREFIX + itemId);
      this.heldItemIds.delete(itemId);
      this.setItems(this.items.filter(({ id }) => id !== itemId));
    });
  }

  markRejected(itemId: string, rejectionReason: RejectionReason): Promise<void> {
    return this.updateItem(itemId, { rejectionReason });
  }

  /** Queues a rejected item again, with the given `operation`. */
  retry({ id, operation }: OutboxItem): Promise<void> {
    return this.updateItem(id, { operation, rejectionReason: null });
  }

  /** Removes the rejected operations on the same document that `item` makes obsolete. */
  async removeSupersededItems(item: OutboxItem): Promise<void> {
    const documentPath = getDocumentPath(item.operation);
    for (const { id, sequenceNumber, operation } of this.getRejectedItems()) {
      const isEarlier = sequenceNumber < item.sequenceNumber;
      if (isEarlier && getDocumentPath(operation) === documentPath) await this.remove(id);
    }
  }

  getRejectedItems(): OutboxItem[] {
    return this.items.filter(({ rejectionReason }) => rejectionReason !== null);
  }

  /** Returns the items that are neither rejected nor held. */
  getWaitingItems(): OutboxItem[] {
    return this.items.filter(
      ({ id, rejectionReason }) => rejectionReason === null && !this.heldItemIds.has(id),
    );
  }

  findNextItemToSend(): OutboxItem | undefined {
    const item = this.items.find(({ rejectionReason }) => rejectionReason === null);
    return item && !this.heldItemIds.has(item.id) ? item : undefined;
  }

  /** Does nothing when the item has been removed, as it can be while its request is in flight. */
  private updateItem(itemId: string, changes: Partial<OutboxItem>): Promise<void> {
    return this.enqueue(async () => {
      const storedItem = this.items.find(({ id }) => id === itemId);
      if (!storedItem) return;
      const updatedItem = { ...storedItem, ...changes };
      await this.storage.writeRow(OUTBOX_ROW_PREFIX + itemId, updatedItem);
      this.setItems(this.items.map((item) => (item === storedItem ? updatedItem : item)));
    });
  }

  private setItems(items: OutboxItem[]): void {
    this.items = items;
    this.onChange();
  }
}
