// Haptic feedback. A device without a vibration motor rejects these calls, which is harmless.
import * as Haptics from 'expo-haptics';

import { didSucceed } from '../core/async.js';

const { Success, Error: Failure } = Haptics.NotificationFeedbackType;

export const playTapHaptic = () => didSucceed(Haptics.selectionAsync());
export const playSuccessHaptic = () => didSucceed(Haptics.notificationAsync(Success));
export const playFailureHaptic = () => didSucceed(Haptics.notificationAsync(Failure));

export function playOutcomeHaptic(outcome) {
  return outcome.result === 'ok' ? playSuccessHaptic() : playFailureHaptic();
}
