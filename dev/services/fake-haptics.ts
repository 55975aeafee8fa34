import type { HapticPattern, HapticsService } from '@/services/haptics';

export class FakeHaptics implements HapticsService {
  readonly playedPatterns: HapticPattern[] = [];

  playPattern(pattern: HapticPattern): void {
    this.playedPatterns.push(pattern);
  }
}
