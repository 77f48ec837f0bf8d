import * as Haptics from 'expo-haptics';

function logHapticsError(error: unknown): void {
  console.warn('Haptic feedback failed', error);
}

export function playSelectionHaptic(): void {
  Haptics.selectionAsync().catch(logHapticsError);
}

export function playImpactHaptic(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(logHapticsError);
}

export function playSuccessHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(logHapticsError);
}
