import { Platform } from 'react-native';
import {
  BleErrorCode,
  BleManager,
  ScanMode,
  State,
  type BleError,
} from 'react-native-ble-plx';
import type {
  Advertisement,
  BluetoothCentral,
  BluetoothState,
  GattProfile,
  PeripheralConnection,
  PeripheralListener,
  ScanFailure,
} from '../../services/BluetoothCentral';
import type { Unsubscribe } from '../../types/Unsubscribe';
import {
  checkAndroidPermissions,
  requestAndroidPermissions,
} from './androidPermissions';
import { BlePlxConnection } from './BlePlxConnection';

const STATES: Record<State, BluetoothState> = {
  [State.Unknown]: 'unknown',
  [State.Resetting]: 'unknown',
  [State.Unsupported]: 'unsupported',
  [State.Unauthorized]: 'unauthorized',
  [State.PoweredOff]: 'off',
  [State.PoweredOn]: 'on',
};

const SCAN_FAILURES: Partial<Record<BleErrorCode, ScanFailure>> = {
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
  [BleErrorCode.BluetoothUnauthorized]: 'unauthorized',
};

export class BlePlxCentral implements BluetoothCentral {
  private manager: BleManager | null = null;
  private stopActiveScan: Unsubscribe | null = null;

  requestPermission(): Promise<boolean> {
    if (Platform.OS === 'android') {
      return requestAndroidPermissions();
    }
    // The state stays unknown while the iOS prompt is open.
    return new Promise(resolve => {
      const unsubscribe = this.onStateChange(state => {
        if (state !== 'unknown') {
          unsubscribe();
          resolve(state !== 'unauthorized');
        }
      });
    });
  }

  async checkPermission(): Promise<boolean> {
    return Platform.OS === 'android'
      ? checkAndroidPermissions()
      : (await this.getManager().state()) !== State.Unauthorized;
  }

  onStateChange(listener: (state: BluetoothState) => void): Unsubscribe {
    const subscription = this.getManager().onStateChange(
      state => listener(STATES[state]),
      true,
    );
    return () => subscription.remove();
  }

  startScan(
    serviceUuid: string,
    onAdvertisement: (advertisement: Advertisement) => void,
    onFailure: (failure: ScanFailure) => void,
  ): Unsubscribe {
    const manager = this.getManager();
    const stopScan = (): void => {
      if (this.stopActiveScan === stopScan) {
        this.stopActiveScan = null;
        // A rejection means that no scan is running.
        manager.stopDeviceScan().catch(() => {});
      }
    };
    const failScan = (error: BleError): void => {
      if (this.stopActiveScan === stopScan) {
        stopScan();
        onFailure(SCAN_FAILURES[error.errorCode] ?? 'failed');
      }
    };
    // A second start without a stop would leak the first listener.
    this.stopActiveScan?.();
    this.stopActiveScan = stopScan;
    manager
      .startDeviceScan(
        [serviceUuid],
        // iOS reports a new RSSI only with duplicates allowed.
        { allowDuplicates: true, scanMode: ScanMode.LowLatency },
        (error, device) => {
          if (error) {
            failScan(error);
          } else if (device) {
            onAdvertisement({
              peripheralId: device.id,
              name: device.localName ?? device.name,
              rssiDbm: device.rssi,
            });
          }
        },
      )
      .catch(failScan);
    return stopScan;
  }

  connect(
    peripheralId: string,
    profile: GattProfile,
    listener: PeripheralListener,
  ): PeripheralConnection {
    return new BlePlxConnection(
      this.getManager(),
      peripheralId,
      profile,
      listener,
    );
  }

  /** Lazy, because creating the manager shows the iOS permission prompt. */
  private getManager(): BleManager {
    this.manager ??= new BleManager();
    return this.manager;
  }
}
