import { createMeasurementDeletion, createMeasurementSave } from './operations';
import { isWriteRequest, readServerDocuments, startAthleteDevice, waitUntil } from './testDevice';

describe('a held item', () => {
  async function holdDeletion() {
    const context = await startAthleteDevice({ measurements: [{ metric: 'standing', value: 40 }] });
    const deletion = createMeasurementDeletion(context.athlete.measurements[0].id);
    const itemId = await context.device.session.outbox.append(deletion, { isHeld: true });
    return { ...context, itemId };
  }

  it('is not sent, nor is the item after it', async () => {
    const { device, interceptor } = await holdDeletion();

    await device.appendAndSync(createMeasurementSave());

    expect(interceptor.requests.filter(isWriteRequest)).toEqual([]);
  });

  it('is sent first once released, so that its deletion frees the date', async () => {
    const { device, itemId } = await holdDeletion();
    await device.session.outbox.append(createMeasurementSave());

    device.session.outbox.release(itemId);
    await waitUntil(device.session, ({ outbox }) => outbox.items.length === 0);

    expect(device.getHistory()).toMatchObject([{ valueCm: 30.7 }]);
  });

  it('waits for the next start when it is released after the session stopped', async () => {
    const { athlete, device, interceptor, itemId } = await holdDeletion();
    device.session.stop();

    device.session.outbox.release(itemId);

    await expect(device.session.flush()).rejects.toThrow('has ended');
    expect(interceptor.requests).toEqual([]);
    await device.startApp();
    expect(await readServerDocuments(athlete)).toMatchObject([{ deleted: true }]);
  });
});
