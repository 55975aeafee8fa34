/** `app` has Cartload's permissions. iOS lets an app open no other page. */
export type SettingsPage = 'app' | 'bluetooth' | 'location';

export interface SystemSettings {
  openPage(page: SettingsPage): Promise<void>;
}
