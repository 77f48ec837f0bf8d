import { randomUUID } from 'node:crypto';

import { File, Paths } from 'expo-file-system';

import { fileMediaStore as store } from '../fileMediaStore';
import { createIncomingFile } from '../mediaPaths';

function createTemporaryUri(content = 'content', extension = '.jpg') {
  const file = createIncomingFile(extension);
  file.write(content);
  return file.uri;
}

let userId;

beforeEach(() => {
  userId = randomUUID();
});

it('moves a video into the store and keeps its extension', async () => {
  const temporaryUri = createTemporaryUri('video', '.MOV');

  const uri = store.getVideoUri(userId, await store.saveVideo(userId, temporaryUri));

  expect(uri).toMatch(/\.MOV$/);
  expect(new File(uri).textSync()).toBe('video');
  expect(new File(temporaryUri).exists).toBe(false);
});

it('keeps only the latest video', async () => {
  const firstVideoId = await store.saveVideo(userId, createTemporaryUri());

  await store.saveVideo(userId, createTemporaryUri());

  expect(store.getVideoUri(userId, firstVideoId)).toBeNull();
});

it('reads a byte range of a video', async () => {
  const source = await store.openVideo(createTemporaryUri('0123456789'));

  expect(source.size).toBe(10);
  expect(Buffer.from(await source.readBytes(3, 4)).toString()).toBe('3456');
});

it('returns a still to its owner only', async () => {
  await store.saveStill(userId, 'jump', createTemporaryUri('still'));

  expect(new File(store.thumbnail(userId, 'jump')).textSync()).toBe('still');
  expect(store.thumbnail('other-user', 'jump')).toBeNull();
});

it('replaces the card of a measurement', async () => {
  const firstUri = await store.saveCard(userId, 'jump', createTemporaryUri('first'));

  const secondUri = await store.saveCard(userId, 'jump', createTemporaryUri('second'));

  expect(secondUri).toBe(firstUri);
  expect(new File(secondUri).textSync()).toBe('second');
});

it('deletes videos and leftover copies as temporary files, but no still', async () => {
  const videoId = await store.saveVideo(userId, createTemporaryUri());
  await store.saveStill(userId, 'jump', createTemporaryUri());
  const interruptedRecording = new File(createTemporaryUri());
  const pickerCopy = new File(Paths.cache, 'ImagePicker', 'copy.mp4');
  pickerCopy.create({ intermediates: true });

  await store.deleteTemporaryFiles();

  expect(store.getVideoUri(userId, videoId)).toBeNull();
  expect([interruptedRecording.exists, pickerCopy.exists]).toEqual([false, false]);
  expect(store.thumbnail(userId, 'jump')).not.toBeNull();
});

it('deletes the images of the named measurements only', async () => {
  const cardUri = await store.saveCard(userId, 'deleted', createTemporaryUri());
  await store.saveStill(userId, 'deleted', createTemporaryUri());
  await store.saveStill(userId, 'kept', createTemporaryUri());

  await store.deleteImages(userId, ['deleted', 'unknown']);

  expect(new File(cardUri).exists).toBe(false);
  expect(store.thumbnail(userId, 'deleted')).toBeNull();
  expect(store.thumbnail(userId, 'kept')).not.toBeNull();
});

it('deletes the files of one user only', async () => {
  const videoId = await store.saveVideo(userId, createTemporaryUri());
  await store.saveStill(userId, 'jump', createTemporaryUri());
  await store.saveStill('teammate', 'jump', createTemporaryUri());

  await store.deleteUserFiles(userId);

  expect(store.getVideoUri(userId, videoId)).toBeNull();
  expect(store.thumbnail(userId, 'jump')).toBeNull();
  expect(store.thumbnail('teammate', 'jump')).not.toBeNull();
});
