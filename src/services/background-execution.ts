/** Keeps the process and its GPS running with the screen off or another app in front. */
export interface BackgroundExecution {
  /** False on iOS, where Bluetooth notifications wake the app even when start has failed. */
  isRequiredForBluetooth: boolean;
  /** Rejects without location permission, and on Android when the app is in the background. */
  start(): Promise<void>;
  /** Also ends an execution that an earlier process started. */
  stop(): Promise<void>;
  /** Calls listener from a native event every few seconds while started. Returns a function that removes it. */
  onTick(listener: () => void): () => void;
  isAppInForeground(): boolean;
  /** Returns a function that removes the listener. */
  onForegroundChange(listener: (isInForeground: boolean) => void): () => void;
}
