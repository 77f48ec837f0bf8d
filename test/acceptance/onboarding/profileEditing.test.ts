import { screen, waitFor } from '@testing-library/react-native';

import { CONNECTION_ERROR_MESSAGE } from '@/constants/errorMessages';

import { readDocument } from '../../../dev/seed/adminFirestore';
import { selectOption } from '../../support/profileForm';
import {
  enterText,
  launchApp,
  navigateTo,
  pressButton,
  pressControl,
} from '../../support/renderApp';

describe('profile editing', () => {
  async function openEditor() {
    const app = await launchApp();
    await navigateTo('/settings/profile');
    return app;
  }

  it('saves the changes and goes back', async () => {
    const app = await openEditor();

    await selectOption('Sport', 'Basketball');
    await selectOption('Position', 'Center');
    await enterText('Standing reach', ' 265 ');
    await pressButton('Save profile');

    await waitFor(() => expect(app.getPathname()).toBe('/'));
    expect(await readDocument(`users/${app.athlete.userId}`)).toMatchObject({
      sport: 'basketball',
      position: 'center',
      standingReachCm: 265,
    });
  });

  it('requires a new position after a change of sport', async () => {
    await openEditor();

    await selectOption('Sport', 'Basketball');
    await pressButton('Save profile');

    expect(await screen.findByText('Choose your position.')).toBeVisible();
  });

  it('rejects a birth date under 13 beside the field', async () => {
    await openEditor();

    await enterText('Year', String(new Date().getFullYear() - 5));
    await pressButton('Save profile');

    expect(await screen.findByText('Leapmark is for athletes aged 13 and over.')).toBeVisible();
  });

  it('keeps the form when the server is unreachable', async () => {
    const app = await openEditor();
    await app.setOnline(false);

    await enterText('Standing reach', '250');
    await pressButton('Save profile');

    expect(await screen.findByText(CONNECTION_ERROR_MESSAGE)).toBeVisible();
    expect(screen.getByLabelText('Standing reach')).toHaveDisplayValue('250');
  });

  it('asks before discarding changes', async () => {
    await openEditor();
    await pressControl('radio', '6');

    await pressButton('Back');

    expect(await screen.findByText('Leave without saving?')).toBeVisible();
  });
});
