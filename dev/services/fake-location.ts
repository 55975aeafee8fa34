import { delay } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import { POSITION_TIMEOUT_MS, type LocationPermission, type LocationService, type Position } from '@/services/location';

/** A field in central Iowa. */
export const DEFAULT_POSITION: Position = { lat: 42.03412, lon: -93.71985 };

interface FakeLocationState {
  permission: LocationPermission;
  isEnabled: boolean;
  /** Null simulates a receiver without a fix. */
  position: Position | null;
}

export class FakeLocation implements LocationService {
  readonly state = createStore<FakeLocationState>(() => ({
    permission: 'granted',
    isEnabled: true,
    position: DEFAULT_POSITION,
  }));
  /** The user's answer to the permission prompt. */
  promptResult: LocationPermission = 'granted';
  fixDelayMs = 0;

  setPermission(permission: LocationPermission): void {
    this.state.setState({ permission });
  }

  setEnabled(isEnabled: boolean): void {
    this.state.setState({ isEnabled });
  }

  setPosition(position: Position | null): void {
    this.state.setState({ position });
  }

  async getPermission(): Promise<LocationPermission> {
    return this.state.getState().permission;
  }

  async requestPermission(): Promise<LocationPermission> {
    if (this.state.getState().permission === 'undetermined') this.setPermission(this.promptResult);
    return this.getPermission();
  }

  async isEnabled(): Promise<boolean> {
    return this.state.getState().isEnabled;
  }

  async getPosition(): Promise<Position | null> {
    const { permission, isEnabled, position } = this.state.getState();
    if (permission !== 'granted' || !isEnabled) return null;
    if (!position || this.fixDelayMs > POSITION_TIMEOUT_MS) return delay(POSITION_TIMEOUT_MS).then(() => null);
    if (this.fixDelayMs > 0) await delay(this.fixDelayMs);
    return position;
  }
}
