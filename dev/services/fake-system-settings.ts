import type { SettingsPage, SystemSettings } from '@/services/system-settings';

export class FakeSystemSettings implements SystemSettings {
  readonly openedPages: SettingsPage[] = [];

  async openPage(page: SettingsPage): Promise<void> {
    this.openedPages.push(page);
  }
}
