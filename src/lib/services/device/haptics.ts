import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { HapticKind } from '../types';

/** View haptics need no VIBRATE permission. These three exist at every API level. */
const ANDROID_HAPTICS: Record<HapticKind, AndroidHaptics> = {
  selection: AndroidHaptics.Clock_Tick,
  success: AndroidHaptics.Context_Click,
  warning: AndroidHaptics.Long_Press,
};

function performHaptic(kind: HapticKind): Promise<void> {
  if (Platform.OS === 'android') return performAndroidHapticsAsync(ANDROID_HAPTICS[kind]);
  if (kind === 'selection') return selectionAsync();
  return notificationAsync(
    kind === 'success'
      ? NotificationFeedbackType.Success
      : NotificationFeedbackType.Warning
  );
}

export function triggerHaptic(kind: HapticKind): void {
  performHaptic(kind).catch(() => undefined);
}
