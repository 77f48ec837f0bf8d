import { Alert, Platform } from 'react-native';

/** An Android alert shows at most three buttons. */
const MAX_BUTTON_COUNT = 3;

function showAlert<Option extends string>(
  title: string,
  options: readonly Option[],
): Promise<Option> {
  return new Promise((resolve) => {
    const buttons = options.map((option) => ({ text: option, onPress: () => resolve(option) }));
    if (buttons.length <= MAX_BUTTON_COUNT) return Alert.alert(title, undefined, buttons);

    const visibleCount = MAX_BUTTON_COUNT - 1;
    Alert.alert(title, undefined, [
      ...buttons.slice(0, visibleCount),
      { text: 'more…', onPress: () => resolve(showAlert(title, options.slice(visibleCount))) },
    ]);
  });
}

/** Asks the developer how a stand-in should respond. */
export async function promptForOption<Option extends string>(
  title: string,
  options: readonly Option[],
): Promise<Option | 'cancel'> {
  if (Platform.OS !== 'web') return showAlert(title, ['cancel', ...options]);

  const answer = window.prompt(`${title}: ${options.join(', ')}`, options[0]);
  return options.find((option) => option === answer?.trim()) ?? 'cancel';
}
