import { EventEmitter } from 'eventemitter3';

import type { BackgroundExecution } from '@/services/background-execution';

import type { FakeLocation } from './fake-location';

/** Follows Android's rules, which are the stricter ones. */
export class FakeBackgroundExecution implements BackgroundExecution {
  isRequiredForBluetooth = true;
  isRunning = false;

  private isInForeground = true;
  private readonly events = new EventEmitter<{ tick: []; foreground: [boolean] }>();

  constructor(private readonly location: FakeLocation) {
    // On a phone, location access changes in the system settings, from which the user then returns to the app.
    location.state.subscribe((state, previousState) => {
      const hasChanged = state.permission !== previousState.permission || state.isEnabled !== previousState.isEnabled;
      if (hasChanged) this.setForeground(true);
    });
  }

  setForeground(isInForeground: boolean): void {
    this.isInForeground = isInForeground;
    this.events.emit('foreground', isInForeground);
  }

  emitTick(): void {
    this.events.emit('tick');
  }

  async start(): Promise<void> {
    if ((await this.location.getPermission()) !== 'granted') throw new Error('Location permission is not granted');
    if (!this.isInForeground) throw new Error('A foreground service cannot start from the background');
    this.isRunning = true;
  }

  async stop(): Promise<void> {
    this.isRunning = false;
  }

  onTick(listener: () => void): () => void {
    this.events.on('tick', listener);
    return () => void this.events.off('tick', listener);
  }

  isAppInForeground(): boolean {
    return this.isInForeground;
  }

  onForegroundChange(listener: (isInForeground: boolean) => void): () => void {
    this.events.on('foreground', listener);
    return () => void this.events.off('foreground', listener);
  }
}
