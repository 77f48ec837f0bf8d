import { z } from 'zod';

import { createMemoryStorage } from '../../../test/support/fakeDevice';
import { UserStorage } from '../UserStorage';

function createStorageWithDraft(text) {
  const deviceStorage = createMemoryStorage();
  deviceStorage.rows.set('leapmark/user/draft', text);
  return { deviceStorage, storage: new UserStorage(deviceStorage, 'user') };
}

it('reads a row of storage format 1', async () => {
  const { storage } = createStorageWithDraft('{"version":1,"data":42}');

  expect(await storage.readRow('draft', z.number())).toBe(42);
});

it.each([
  ['an empty row', ''],
  ['truncated JSON', '{"version":1,"da'],
  ['another format version', '{"version":2,"data":42}'],
  ['data of another type', '{"version":1,"data":"42"}'],
])('keeps and reports %s', async (description, text) => {
  const { deviceStorage, storage } = createStorageWithDraft(text);

  expect(await storage.readRow('draft', z.number())).toBeUndefined();

  expect(storage.corruptRowNames).toEqual(['draft']);
  expect([...deviceStorage.rows.values()]).toEqual([text]);
});

it('keeps a copy of a corrupt row that a write replaces', async () => {
  const { deviceStorage, storage } = createStorageWithDraft('corrupt');
  await storage.readRow('draft', z.number());

  await storage.writeRow('draft', 42);

  expect([...deviceStorage.rows.values()]).toContain('corrupt');
});

it('removes the copy of a corrupt row, but not the row that replaced it', async () => {
  const { deviceStorage, storage } = createStorageWithDraft('corrupt');
  await storage.readRow('draft', z.number());
  await storage.writeRow('draft', 42);

  await storage.removeCorruptRows();

  expect([...deviceStorage.rows.values()]).toEqual(['{"version":1,"data":42}']);
  expect(storage.corruptRowNames).toEqual([]);
});

it('removes no row of a user whose id starts with the same characters', async () => {
  const { deviceStorage, storage } = createStorageWithDraft('{"version":1,"data":42}');
  await new UserStorage(deviceStorage, 'user2').writeRow('draft', 7);

  await storage.removeAllRows();

  expect([...deviceStorage.rows.keys()]).toEqual(['leapmark/user2/draft']);
});
