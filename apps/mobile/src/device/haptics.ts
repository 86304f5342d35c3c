import * as Haptics from 'expo-haptics';

const { ImpactFeedbackStyle: Impact, NotificationFeedbackType: Result } =
  Haptics;

// A phone with no motor refuses, and that must never fail the action itself.
const play = (feedback: () => Promise<void>) => () =>
  void feedback().catch(() => undefined);

export const haptics = {
  tap: play(() => Haptics.impactAsync(Impact.Light)),
  threshold: play(() => Haptics.impactAsync(Impact.Medium)),
  success: play(() => Haptics.notificationAsync(Result.Success)),
  error: play(() => Haptics.notificationAsync(Result.Error)),
};
