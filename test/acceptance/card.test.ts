import { screen } from '@testing-library/react-native';
import { Image } from 'react-native';

import { readCollection, writeDocuments } from '../../dev/seed/adminFirestore';
import {
  goBack,
  measureClip,
  readMeasurements,
  saveOnOtherPhone,
  upgradeToPro,
  waitForPathname,
} from '../support/measureFlow';
import { launchApp, navigateTo, pressButton } from '../support/renderApp';

function findCard() {
  return screen.findByRole('img', { name: /^Card:/ });
}

/** Opens the detail screen of a measurement that has no still on this device. */
async function openMeasurement({ daysAgo = 0, ...seed } = {}) {
  const app = await launchApp({
    ...seed,
    measurements: [{ metric: 'standing', value: 45, daysAgo }],
  });
  const [{ id }] = app.athlete.measurements;
  await navigateTo(`/measurement/${id}`);
  await screen.findByRole('button', { name: 'Make card' });
  return { app, id };
}

describe('from Result', () => {
  it('saves the result and shows its card with the still', async () => {
    jest.spyOn(Image, 'getSize').mockImplementation((uri, onSuccess) => onSuccess(720, 960));
    const app = await launchApp();
    await measureClip(app);

    await pressButton('Make card');

    expect(await findCard()).toHaveAccessibleName(/^Card: Standing jump, 30.7 cm, \d+ \w+ \d{4}$/);
    expect(await screen.findByTestId('card-still')).toHaveProp('source', {
      uri: 'file:///still.jpg',
    });
    expect(await readMeasurements(app)).toHaveLength(1);
  });

  it('shows the card without its still when that file is unreadable', async () => {
    jest.spyOn(Image, 'getSize').mockImplementation((uri, onSuccess, onFailure) => onFailure());
    await measureClip(await launchApp());

    await pressButton('Make card');

    expect(await screen.findByTestId('card-artwork')).toBeOnTheScreen();
  });

  it('acceptance check 7: Make card opens the paywall after 5 cards in a month', async () => {
    const app = await launchApp({ cardCount: 5 });
    await measureClip(app);

    await pressButton('Make card');

    expect(app.getPathname()).toBe('/paywall');
  });

  it('makes no card when the server refuses the save', async () => {
    const app = await launchApp();
    await measureClip(app);
    await saveOnOtherPhone(app);

    await pressButton('Make card');
    await pressButton('See your options');

    expect(app.getPathname()).toBe('/unsynced');
    expect(await readCollection(`users/${app.athlete.userId}/cards`)).toEqual([]);
  });
});

describe('from a saved measurement', () => {
  it('shows a card without a still', async () => {
    await openMeasurement();

    await pressButton('Make card');

    expect(await findCard()).toHaveTextContent(/Personal record45.0cmStanding jump/);
    expect(screen.getByTestId('card-artwork')).toBeOnTheScreen();
  });

  it('counts the card for a free athlete', async () => {
    await openMeasurement({ cardCount: 1 });

    await pressButton('Make card');

    expect(await screen.findByText('2 of 5 this month')).toBeVisible();
  });

  it('has no limit and no counter for a Pro athlete', async () => {
    await openMeasurement({ isPro: true, cardCount: 5 });

    await pressButton('Make card');

    expect(await findCard()).toBeVisible();
    expect(screen.queryByText(/this month/)).toBeNull();
  });

  it('reopens the fifth card for free, also offline', async () => {
    const { app } = await openMeasurement({ cardCount: 4 });
    await pressButton('Make card');
    await findCard();
    await goBack();
    await app.setOnline(false);

    await pressButton('Make card');

    expect(await findCard()).toBeVisible();
    expect(screen.getByText('5 of 5 this month')).toBeVisible();
  });

  it('reopens a card of an earlier month at the limit', async () => {
    const { app, id } = await openMeasurement({ cardCount: 5, daysAgo: 70 });
    await writeDocuments([[`users/${app.athlete.userId}/cards/${id}`, { localMonth: '2020-01' }]]);

    await pressButton('Make card');

    expect(await findCard()).toBeVisible();
  });

  it('shows no card when the server refuses for the limit', async () => {
    const { app } = await openMeasurement({ cardCount: 5, daysAgo: 70 });

    await pressButton('Make card');
    await waitForPathname(app, '/paywall');
    await goBack();

    expect(screen.getByText('No cards left this month')).toBeVisible();
  });

  it('stops the counter at the limit after a downgrade', async () => {
    const { app } = await openMeasurement({ cardCount: 7, daysAgo: 70 });
    await pressButton('Make card');
    await waitForPathname(app, '/paywall');

    await goBack();

    expect(await screen.findByText('5 of 5 this month')).toBeVisible();
  });

  it('makes a refused card after an upgrade', async () => {
    const { app } = await openMeasurement({ cardCount: 5, daysAgo: 70 });
    await pressButton('Make card');

    await upgradeToPro(app);

    expect(await findCard()).toBeVisible();
  });

  it('needs a connection for a new card, and makes it when the network returns', async () => {
    const { app } = await openMeasurement();
    await app.setOnline(false);

    await pressButton('Make card');
    expect(await screen.findByText('A card needs a connection')).toBeVisible();
    await app.setOnline(true);

    expect(await findCard()).toBeVisible();
  });
});

describe('Share', () => {
  it('opens the share sheet with the rendered image, and sends only the id', async () => {
    const { app, id } = await openMeasurement();
    await pressButton('Make card');

    await pressButton('Share');

    expect(app.services.images.shareImage.mock.calls).toEqual([['file:///card.jpg']]);
    expect(app.interceptor.requests.filter(({ functionName }) => functionName)).toMatchObject([
      { functionName: 'createCard', body: JSON.stringify({ data: { measurementId: id } }) },
    ]);
  });

  it('reports a failed render and keeps the card', async () => {
    const { app } = await openMeasurement();
    app.services.images.captureCard.mockRejectedValue(new Error('Capture failed'));
    await pressButton('Make card');

    await pressButton('Share');

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be shared/);
    expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
  });
});

it('reports a link to an unknown measurement', async () => {
  await launchApp();

  await navigateTo('/card/unknown');

  expect(await screen.findByText('That measurement has been deleted.')).toBeVisible();
});

it('leads a link with a malformed id to Home', async () => {
  const app = await launchApp();

  await navigateTo('/card/__reserved__');

  await waitForPathname(app, '/');
});
