import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { enterText, pressButton } from './renderApp';

export async function enterBirthDate(birthDate) {
  const [year, month, day] = birthDate.split('-');
  await enterText('Day', day);
  await enterText('Month', month);
  await enterText('Year', year);
}

/** Sends the event of the platform's native picker: a wheel in a dialog on iOS, a dropdown on Android. */
export async function selectOption(fieldLabel, optionLabel) {
  const isWheel = Platform.OS === 'ios';
  if (isWheel) await pressButton(new RegExp(`^${fieldLabel},`));
  const picker = await screen.findByLabelText(fieldLabel);
  const { items } = picker.props;
  const optionIndex = items.findIndex(({ label }) => label === optionLabel);
  if (optionIndex < 0) throw new Error(`Picker "${fieldLabel}" has no option "${optionLabel}"`);

  if (isWheel) {
    const nativeEvent = { newIndex: optionIndex, newValue: items[optionIndex].value };
    await act(async () => fireEvent(picker, 'change', { nativeEvent }));
    await pressButton('Done');
  } else {
    await act(async () => fireEvent(picker, 'select', { nativeEvent: { position: optionIndex } }));
  }
}
