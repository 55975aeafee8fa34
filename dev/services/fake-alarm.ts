import type { AlarmKind, AlarmService } from '@/services/alarm';

export class FakeAlarm implements AlarmService {
  readonly sounds: { kind: AlarmKind; timeMs: number }[] = [];
  readonly vibrations: AlarmKind[] = [];

  playSound(kind: AlarmKind): void {
    this.sounds.push({ kind, timeMs: Date.now() });
  }

  vibrate(kind: AlarmKind): void {
    this.vibrations.push(kind);
  }
}
