import { createAccount, TEST_PASSWORD } from '../seed/authAccounts';
import { createAthlete } from '../seed/createAthlete';
import { seedWorkouts } from '../seed/seedWorkouts';
import { createFreeAthleteSeed, createProAthleteSeed } from '../seed/testAthletes';

async function seedEmulators(): Promise<void> {
  const [newAthlete, freeAthlete, proAthlete] = await Promise.all([
    createAccount('new@example.com'),
    createAthlete({ ...createFreeAthleteSeed(), email: 'free@example.com' }),
    createAthlete({ ...createProAthleteSeed(), email: 'pro@example.com' }),
  ]);
  await seedWorkouts({ freeUserId: freeAthlete.userId, proUserId: proAthlete.userId });

  console.log(`
Test logins (password: ${TEST_PASSWORD})
  ${newAthlete.email}   no profile yet
  ${freeAthlete.email}  free plan, six weeks of history
  ${proAthlete.email}   Pro, two years of history
`);
}

void seedEmulators();
