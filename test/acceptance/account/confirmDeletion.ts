import { pressButton, pressControl } from '../../support/renderApp';

/** Starts on the Profile tab. */
export async function confirmDeletion() {
  await pressButton(/^Delete account/);
  await pressControl('checkbox', 'I understand this can’t be undone');
  await pressButton('Delete everything');
}
