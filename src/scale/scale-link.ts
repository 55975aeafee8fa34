/** `permissionRequired` means that a request can still show the system prompt. */
export type BluetoothStatus = 'ready' | 'off' | 'permissionRequired' | 'permissionDenied' | 'unsupported';

export interface NearbyDevice {
  id: string;
  name: string | null;
  rssiDbm: number | null;
  /** The advertisement lists a supported serial service. Many bridges omit it. */
  hasKnownService: boolean;
}

/** `locationOff` occurs before Android 12, where a scan needs location services. */
export type ScanFailure = 'locationOff' | 'failed';

export interface ScanListener {
  /** May be called repeatedly for one device. */
  onDevice(device: NearbyDevice): void;
  onFailure(failure: ScanFailure): void;
}

export type LinkFailure = 'unreachable' | 'unsupportedDevice';

/** No method is called before `connect` has returned, after onFailure, or after the connection is closed. */
export interface LinkListener {
  onOpen(): void;
  onBytes(bytes: Uint8Array): void;
  /** The attempt failed or the open connection dropped. */
  onFailure(failure: LinkFailure): void;
}

export interface ConnectOptions {
  /** False lets the attempt stay pending for as long as the platform allows. */
  isUserWaiting: boolean;
}

/** The byte transport to a scale. */
export interface ScaleLink {
  /** Never shows a system prompt. */
  getStatus(): Promise<BluetoothStatus>;
  requestPermission(): Promise<void>;
  /** Returns a function that removes the listener. */
  onStatusChange(listener: () => void): () => void;
  /** Returns a function that stops the scan. */
  scan(listener: ScanListener): () => void;
  /** Makes one attempt. Returns a function that cancels the attempt or closes the connection. */
  connect(scaleDeviceId: string, options: ConnectOptions, listener: LinkListener): () => void;
}
