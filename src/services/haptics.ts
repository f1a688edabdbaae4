import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import noop from 'lodash/noop';
import type { Haptics } from '../types/services';

/** Rejections are ignored: haptic feedback is optional, and some devices have no vibrator. */
export function createHaptics(): Haptics {
  return {
    playImpact() {
      impactAsync(ImpactFeedbackStyle.Medium).catch(noop);
    },
    playSuccess() {
      notificationAsync(NotificationFeedbackType.Success).catch(noop);
    },
  };
}
