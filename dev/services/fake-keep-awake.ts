import type { KeepAwakeService } from '@/services/keep-awake';

export class FakeKeepAwake implements KeepAwakeService {
  isEnabled = false;

  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
  }
}
