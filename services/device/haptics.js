import * as Haptics from 'expo-haptics';

// Feedback is optional: a device without a vibration motor must not fail the action.
const ignoreError = () => {};

export const haptics = {
  playImpact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(ignoreError),
  playSuccess: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreError),
};
