import { createMeasurementSave, createWorkoutSave } from './operations';
import { interceptOnce, readServerDocuments, startAthleteDevice, startDevice } from './testDevice';

const HISTORY = {
  isPro: true,
  measurements: [40, 41, 42].map((value) => ({ metric: 'standing', value, daysAgo: 2 })),
};

function failStorageMethod(device, methodName) {
  return jest.spyOn(device.storage, methodName).mockRejectedValue(new Error('Injected I/O error'));
}

describe('a failed storage write', () => {
  it('fails the append, and a second attempt stores the measurement once', async () => {
    const { athlete, device } = await startAthleteDevice();
    const save = createMeasurementSave();
    const multiSet = failStorageMethod(device, 'multiSet');

    await expect(device.session.outbox.append(save)).rejects.toThrow('Injected I/O error');
    expect(device.getPendingMeasurements()).toEqual([]);
    multiSet.mockRestore();
    await device.appendAndSync(save);

    expect(await readServerDocuments(athlete)).toMatchObject([{ id: save.request.id }]);
  });

  it('hides no downloaded data and does not stall the outbox', async () => {
    const { device } = await startAthleteDevice({ isPro: true });
    await device.appendOffline(createMeasurementSave(), createMeasurementSave());
    failStorageMethod(device, 'multiSet');

    await device.reconnect();

    expect(device.getHistory()).toHaveLength(2);
    expect(device.session.outbox.items).toEqual([]);
    expect(device.session.hasPersistFailed).toBe(true);
  });

  it('is repeated by the next sync, so the data opens offline', async () => {
    const { device } = await startAthleteDevice();
    await device.appendOffline(createMeasurementSave());
    const multiSet = failStorageMethod(device, 'multiSet');
    await device.reconnect();

    multiSet.mockRestore();
    await device.session.sync();
    expect(device.session.hasPersistFailed).toBe(false);
    device.network.setOnline(false);
    await device.startApp();

    expect(device.getHistory()).toHaveLength(1);
  });

  it('does not move the stored cursor past the documents that it failed to store', async () => {
    const { athlete, device } = await startAthleteDevice(HISTORY);
    await (await startDevice(athlete)).appendAndSync(createMeasurementSave());
    device.clock.offsetMs = 60_000;
    jest.spyOn(device.storage, 'multiSet').mockRejectedValueOnce(new Error('Injected I/O error'));
    await device.session.download(['measurements']);

    await device.startApp();

    expect(device.getHistory()).toHaveLength(4);
  });

  it('causes no duplicate when a delivered item cannot be removed', async () => {
    const { athlete, device } = await startAthleteDevice();
    const multiRemove = failStorageMethod(device, 'multiRemove');
    await device.appendAndSync(createMeasurementSave());

    multiRemove.mockRestore();
    await device.startApp();

    expect(await readServerDocuments(athlete)).toHaveLength(1);
    expect(device.session.outbox.items).toEqual([]);
  });
});

it('changes no row after a failed read at start, and loads on the next sync', async () => {
  const { athlete, device } = await startAthleteDevice(HISTORY);
  await device.appendOffline(createMeasurementSave());
  const expectedRows = new Map(device.storage.rows);
  const multiGet = failStorageMethod(device, 'multiGet');

  await device.startApp();
  await device.reconnect();
  expect(device.session.hasLoadFailed).toBe(true);
  expect(device.storage.rows).toEqual(expectedRows);
  multiGet.mockRestore();
  await device.session.sync();

  expect(await readServerDocuments(athlete)).toHaveLength(4);
  expect(device.getHistory()).toHaveLength(4);
});

describe('a corrupt stored row', () => {
  it('in the outbox is kept and reported, and the other items are delivered', async () => {
    const { athlete, device } = await startAthleteDevice();
    await device.appendOffline(createWorkoutSave(athlete.userId), createMeasurementSave());
    const [corruptKey] = device.findKeys('/outbox/');
    const corruptText = device.storage.rows.get(corruptKey).slice(0, -5);
    device.storage.rows.set(corruptKey, corruptText);

    await device.startApp();
    await device.reconnect();

    expect(await readServerDocuments(athlete)).toHaveLength(1);
    expect(device.storage.rows.get(corruptKey)).toBe(corruptText);
    expect(device.session.storage.corruptRowNames).toHaveLength(1);
  });

  it.each(['measurements/shard/', 'measurements/checkpoint', 'profile'])(
    'in cache/%s is reported and downloaded again',
    async (rowName) => {
      const { athlete, device } = await startAthleteDevice(HISTORY);
      device.clock.offsetMs = 60_000;
      await device.session.sync();
      device.storage.rows.set(device.findKeys(`/cache/${rowName}`)[0], '{"version":1,"data":7}');

      await device.startApp();
      device.network.setOnline(false);
      await device.startApp();

      expect(device.getHistory()).toEqual(athlete.measurements);
      expect(device.session.cache.profile.value.id).toBe(athlete.userId);
      expect(device.session.storage.corruptRowNames).toHaveLength(1);
    },
  );
});

it('refuses an operation that the next start could not read', async () => {
  const { device } = await startAthleteDevice();

  await expect(
    device.session.outbox.append(createMeasurementSave({ input: { fps: NaN } })),
  ).rejects.toThrow('fps');

  expect(device.findKeys('/outbox/')).toEqual([]);
});

it('writes no row after deleteLocalData, from a download in flight or from a screen', async () => {
  const { athlete, device, interceptor } = await startAthleteDevice();
  const isMeasurementQuery = ({ body }) => body.includes('"measurements"');
  interceptOnce(interceptor, isMeasurementQuery, async (sendRequest) => {
    await device.session.deleteLocalData();
    return sendRequest();
  });
  await device.session.outbox.append(createMeasurementSave());
  await expect(device.session.flush()).rejects.toThrow('has ended');

  await device.session.storage.writeRow('draft', {});
  await device.session.outbox.append(createWorkoutSave(athlete.userId));

  expect(device.findKeys('')).toEqual([]);
});
