import { addDays, getLocalDate, getLocalMonth } from '@/logic/dates';

import { expectRejection } from './requests';
import { writeDocuments } from '../../dev/seed/adminFirestore';
import { countCard } from '../../functions/src/cards/createCard';
import { database } from '../../functions/src/database';
import { runUserTransaction } from '../../functions/src/userTransaction';
import { signInAthlete } from '../support/firebaseClients';

const CARD_REQUEST = { measurementId: 'jump' };

function signInWithMeasurement(seed) {
  return signInAthlete({ measurements: [{ id: 'jump', metric: 'standing', value: 40 }], ...seed });
}

afterAll(() => database.terminate());

it('refuses the sixth card of a month on the free plan', async () => {
  const athlete = await signInWithMeasurement({ cardCount: 5 });

  await expectRejection(athlete.callFunction('createCard', CARD_REQUEST), 'card_limit_exceeded');
});

it('counts a measurement’s card once, also at the limit', async () => {
  const athlete = await signInWithMeasurement({ cardCount: 4 });

  await athlete.callFunction('createCard', CARD_REQUEST);
  await athlete.callFunction('createCard', CARD_REQUEST);

  expect(await athlete.readCollection('cards')).toHaveLength(5);
});

it('does not limit Pro', async () => {
  const athlete = await signInWithMeasurement({ isPro: true, cardCount: 5 });

  await athlete.callFunction('createCard', CARD_REQUEST);

  expect(await athlete.readCollection('cards')).toHaveLength(6);
});

it('does not count the cards of the previous month', async () => {
  const athlete = await signInWithMeasurement({ cardCount: 5, profile: { timeZone: 'UTC' } });
  const firstDayOfMonth = `${getLocalMonth(getLocalDate(Date.now(), 'UTC'))}-01`;
  const localMonth = getLocalMonth(addDays(firstDayOfMonth, -1));
  const cards = await athlete.readCollection('cards');
  await writeDocuments(
    cards.map(({ id }) => [`users/${athlete.userId}/cards/${id}`, { localMonth }]),
  );

  await athlete.callFunction('createCard', CARD_REQUEST);

  expect(await athlete.readCollection('cards')).toHaveLength(6);
});

it.each([
  { timeZone: 'Pacific/Auckland', expectedMonth: '2027-02' },
  { timeZone: 'America/Los_Angeles', expectedMonth: '2027-01' },
])(
  'counts a card at the turn of the month toward $expectedMonth in $timeZone',
  async ({ timeZone, expectedMonth }) => {
    const athlete = await signInWithMeasurement({ profile: { timeZone } });
    const now = Date.parse('2027-01-31T23:30Z');

    // The handler runs in this process, because the Functions emulator's clock cannot be set.
    await runUserTransaction(athlete.userId, (context) => countCard(context, 'jump', now));

    expect(await athlete.readCollection('cards')).toMatchObject([{ localMonth: expectedMonth }]);
  },
);

it('refuses a measurement that does not exist', async () => {
  const athlete = await signInAthlete();

  await expectRejection(athlete.callFunction('createCard', CARD_REQUEST), 'measurement_not_found');
});
