import { ImpactFeedbackStyle, impactAsync, selectionAsync } from 'expo-haptics';

/** Confirms a completed action, such as a save, a rating or a reorder. */
export function playLightHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}

/** Marks one step of a drag across discrete values. */
export function playSelectionHaptic(): void {
  void selectionAsync();
}
