import * as Haptics from 'expo-haptics';

export type HapticPattern = 'press' | 'success' | 'error';

export interface HapticsService {
  playPattern(pattern: HapticPattern): void;
}

const PATTERNS: Record<HapticPattern, () => Promise<void>> = {
  press: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export const deviceHaptics: HapticsService = {
  playPattern(pattern) {
    // Many tablets have no vibration motor.
    PATTERNS[pattern]().catch(() => undefined);
  },
};
