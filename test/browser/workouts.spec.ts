import { persistSignIn } from '../../dev/browser/previewSession';
import { createAthlete } from '../../dev/seed/createAthlete';
import { LEG_POWER } from '../../dev/seed/sampleWorkouts';
import { buildWorkout, writeWorkouts } from '../../dev/seed/seedWorkouts';
import { expect, test } from '../support/browserTest';

test('a double tap on Edit opens the editor and deletes nothing', async ({ page }) => {
  const athlete = await createAthlete();
  const workout = buildWorkout(athlete.userId, LEG_POWER);
  await writeWorkouts([workout], []);
  await persistSignIn(page, athlete);
  await page.goto(`/workout/${workout.id}`);

  await page.getByRole('button', { name: 'Edit' }).dblclick({ delay: 60 });
  await page.getByRole('textbox', { name: 'Workout name' }).fill('Legs');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('heading', { name: 'Legs' })).toBeVisible();
});
