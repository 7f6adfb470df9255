import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

function playHaptic(play: () => Promise<void>): void {
  // A device without a haptic engine rejects the call, which must not fail the user's action.
  if (Platform.OS !== 'web') Promise.resolve(play()).catch(() => undefined);
}

export function playSelectionHaptic(): void {
  playHaptic(Haptics.selectionAsync);
}

export function playSuccessHaptic(): void {
  playHaptic(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success));
}

export function playErrorHaptic(): void {
  playHaptic(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error));
}
