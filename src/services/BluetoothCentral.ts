import type { Unsubscribe } from '../types/Unsubscribe';

export type BluetoothState =
  'unknown' | 'on' | 'off' | 'unauthorized' | 'unsupported';

export interface Advertisement {
  peripheralId: string;
  name: string | null;
  rssiDbm: number | null;
}

/** `locationOff` occurs only on Android 11 and earlier. */
export type ScanFailure = 'locationOff' | 'unauthorized' | 'failed';

export interface GattProfile {
  serviceUuid: string;
  writeUuid: string;
  notifyUuid: string;
}

export interface PeripheralListener {
  onBytes(bytes: Uint8Array): void;
  /** Called at most once, and only when the connection ends without `close`. */
  onClose(): void;
}

export interface PeripheralConnection {
  /** Resolves once notifications are subscribed; rejects when the attempt fails or is closed. */
  readonly opened: Promise<void>;
  write(bytes: Uint8Array): Promise<void>;
  /** Ends the connection or cancels the attempt. Never rejects. */
  close(): Promise<void>;
}

/** The first call of any method can show the iOS permission prompt. */
export interface BluetoothCentral {
  /** Shows the Android prompt if needed. Resolves to true when Bluetooth may be used. */
  requestPermission(): Promise<boolean>;
  /** Like `requestPermission`, without an Android prompt. */
  checkPermission(): Promise<boolean>;
  /** Reports the current state, then each change. Android reports `on` even without permission. */
  onStateChange(listener: (state: BluetoothState) => void): Unsubscribe;
  /** One scan at a time. Android allows five starts in 30 s. */
  startScan(
    serviceUuid: string,
    onAdvertisement: (advertisement: Advertisement) => void,
    onFailure: (failure: ScanFailure) => void,
  ): Unsubscribe;
  /**
   * Connects, discovers and subscribes. One attempt per peripheral at a time.
   * An Android attempt times out; an iOS attempt stays pending until the
   * peripheral is in range, and then wakes the app.
   */
  connect(
    peripheralId: string,
    profile: GattProfile,
    listener: PeripheralListener,
  ): PeripheralConnection;
}
