import * as ExpoHaptics from 'expo-haptics';

export interface Haptics {
  playStep(): void;
  playError(): void;
}

/** Feedback is optional, so a device without a vibration motor must not surface an error. */
function ignoreFailure(): void {}

export const expoHaptics: Haptics = {
  playStep: () => void ExpoHaptics.selectionAsync().catch(ignoreFailure),
  playError: () => void ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Error).catch(ignoreFailure),
};
