import * as Haptics from "expo-haptics";

const effects = {
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
};

export function playHaptic(effect: keyof typeof effects): void {
  // A device without a vibration motor rejects, which must not fail the action itself.
  effects[effect]().catch(() => undefined);
}
