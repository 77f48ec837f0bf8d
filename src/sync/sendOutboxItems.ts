import type { FirebaseClient } from '@/firebase/client';
import { isProAt, type Entitlement } from '@/logic/entitlement';

import { CACHE_NAMES, type CacheName } from './localCache';
import type { Outbox } from './Outbox';
import type { OutboxItem } from './outboxItem';
import { AFFECTED_CACHE_NAMES, sendOperation } from './sendOperation';
import type { SessionGuard } from './SessionGuard';

interface SendContext {
  firebase: FirebaseClient;
  outbox: Outbox;
  guard: SessionGuard;
  download(names: readonly CacheName[]): Promise<void>;
}

async function sendItem(
  { firebase, outbox, guard, download }: SendContext,
  item: OutboxItem,
): Promise<void> {
  await outbox.removeSupersededItems(item);
  guard.assertActive();
  const rejectionReason = await sendOperation(firebase, item.operation);
  if (rejectionReason === null) {
    // The item stays until the cache holds its effect, so the change is visible throughout.
    await download(AFFECTED_CACHE_NAMES[item.operation.type]);
    await outbox.remove(item.id);
  } else {
    // The usual cause is a change made elsewhere: a measurement, a lapsed plan, a deleted account.
    await download(CACHE_NAMES);
    await outbox.markRejected(item.id, rejectionReason);
  }
}

/** Sends the items in order until none is left to send. Throws on a transient failure. */
export async function sendOutboxItems(context: SendContext): Promise<void> {
  const { outbox, guard } = context;
  while (outbox.findNextItemToSend()) {
    await guard.authenticate();
    // Found again, because the user can remove an item while the token is being refreshed.
    const item = outbox.findNextItemToSend();
    if (item) await sendItem(context, item);
  }
}

/** Queues again each measurement that the daily limit rejected and that `entitlement` allows. */
export async function retryItemsAllowedByPro(
  outbox: Outbox,
  entitlement: Entitlement | null,
): Promise<void> {
  for (const item of outbox.items) {
    const { operation, rejectionReason } = item;
    const isAllowed =
      rejectionReason === 'daily_limit_exceeded' &&
      operation.type === 'saveMeasurement' &&
      isProAt(entitlement, operation.request.measuredAtMs);
    if (isAllowed) await outbox.retry(item);
  }
}
