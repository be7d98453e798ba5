/** `pending`: the platform has not reported a state yet, or Bluetooth is switching on or off. */
export type AdapterState = 'pending' | 'on' | 'off' | 'unauthorized' | 'unsupported';

/** `location-off`: Android 11 and older scan only while the system's Location switch is on. */
export type ScanError = 'unauthorized' | 'location-off' | 'failed';

export interface Advertisement {
  deviceId: string;
  /** The name in this advertisement, if it carries one. */
  localName: string | null;
  /** The name in the operating system's cache, which can be out of date. */
  cachedName: string | null;
  /** In dBm. */
  rssi: number | null;
}

export interface ScanListeners {
  onAdvertisement: (advertisement: Advertisement) => void;
  onError: (error: ScanError) => void;
}

export interface ConnectOptions {
  /** Aborting rejects a pending attempt. It has no effect on an established connection. */
  signal: AbortSignal;
  onNotification: (bytes: Uint8Array) => void;
  /** Called at most once, only after `connectDevice` resolved, and never because of `disconnectDevice`. */
  onLinkLoss: () => void;
}

export interface RobotConnection {
  /** The negotiated ATT MTU. */
  mtu: number;
  /** Resolves when the robot acknowledges the write. It has no timeout and no queue. */
  writeBytes: (bytes: Uint8Array) => Promise<void>;
  /** Never rejects. */
  disconnectDevice: () => Promise<void>;
}

/** Carries bytes to and from a robot. The protocol above it is in `robot-client.ts`. */
export interface RobotLink {
  /** Never prompts. */
  hasPermission: () => Promise<boolean>;
  requestPermission: () => Promise<boolean>;
  /**
   * Reports the current state and every change for the rest of the app's life.
   * On iOS the first call opens the system's Bluetooth permission prompt.
   */
  watchAdapterState: (listener: (state: AdapterState) => void) => void;
  /** Returns the function that stops the scan. Only one scan may be active. */
  startScan: (listeners: ScanListeners) => () => void;
  /** Rejects if the robot does not answer within `CONNECT_TIMEOUT_MS`. */
  connectDevice: (deviceId: string, options: ConnectOptions) => Promise<RobotConnection>;
}
