import { Platform } from 'react-native';
import {
  ConnectionPriority,
  type BleManager,
  type Characteristic,
  type Subscription,
} from 'react-native-ble-plx';
import type {
  GattProfile,
  PeripheralConnection,
  PeripheralListener,
} from '../../services/BluetoothCentral';
import { decodeBase64, encodeBase64 } from '../base64';

/** Android runs one attempt at a time, so an absent peripheral delays the others for this long. */
const ANDROID_CONNECT_TIMEOUT_MS = 5000;

export class BlePlxConnection implements PeripheralConnection {
  readonly opened: Promise<void>;

  private state: 'opening' | 'open' | 'closed' = 'opening';
  private readonly subscriptions: Subscription[] = [];
  private writeCharacteristic: Characteristic | undefined;
  private rejectOpened!: (error: unknown) => void;

  constructor(
    private readonly manager: BleManager,
    private readonly peripheralId: string,
    private readonly profile: GattProfile,
    private readonly listener: PeripheralListener,
  ) {
    this.opened = new Promise((resolve, reject) => {
      this.rejectOpened = reject;
      this.openConnection().then(resolve, error => this.handleFailure(error));
    });
  }

  async write(bytes: Uint8Array): Promise<void> {
    const characteristic = this.writeCharacteristic;
    if (this.state !== 'open' || !characteristic) {
      throw new Error(
        `Cannot write to ${this.peripheralId}: state is ${this.state}`,
      );
    }
    if (characteristic.isWritableWithResponse) {
      await characteristic.writeWithResponse(encodeBase64(bytes));
    } else {
      await characteristic.writeWithoutResponse(encodeBase64(bytes));
    }
  }

  async close(): Promise<void> {
    if (this.state === 'closed') {
      return;
    }
    this.state = 'closed';
    this.rejectOpened(
      new Error(`Connection to ${this.peripheralId} was closed`),
    );
    this.subscriptions.forEach(subscription => subscription.remove());
    await this.cancelConnection();
  }

  private async openConnection(): Promise<void> {
    const { manager, peripheralId, profile } = this;
    const isAndroid = Platform.OS === 'android';
    // Without a timeout, iOS keeps the request pending and wakes the app when it completes.
    await manager.connectToDevice(
      peripheralId,
      isAndroid ? { timeout: ANDROID_CONNECT_TIMEOUT_MS } : {},
    );
    if (this.isClosed()) {
      // The cancellation in `close` reached the native side before the request did.
      return this.cancelConnection();
    }
    // Subscribed only now, because the event also reports the cancellation of an earlier connection.
    this.subscriptions.push(
      manager.onDeviceDisconnected(peripheralId, () =>
        this.handleFailure(new Error(`${peripheralId} disconnected`)),
      ),
    );
    await manager.discoverAllServicesAndCharacteristicsForDevice(peripheralId);
    const characteristics = await manager.characteristicsForDevice(
      peripheralId,
      profile.serviceUuid,
    );
    if (this.isClosed()) {
      return;
    }
    this.writeCharacteristic = this.findCharacteristic(
      characteristics,
      profile.writeUuid,
    );
    this.subscribeToNotifications(
      this.findCharacteristic(characteristics, profile.notifyUuid),
    );
    if (isAndroid) {
      // The default connection interval is longer than a 40 Hz frame. A refusal only adds latency.
      manager
        .requestConnectionPriorityForDevice(
          peripheralId,
          ConnectionPriority.High,
        )
        .catch(() => {});
    }
    this.state = 'open';
  }

  private findCharacteristic(
    characteristics: Characteristic[],
    uuid: string,
  ): Characteristic {
    const match = characteristics.find(
      characteristic => characteristic.uuid === uuid.toLowerCase(),
    );
    if (!match) {
      throw new Error(`${this.peripheralId} has no characteristic ${uuid}`);
    }
    return match;
  }

  private subscribeToNotifications(characteristic: Characteristic): void {
    const subscription = characteristic.monitor((error, notification) => {
      if (error) {
        // Any error ends the monitor, even while the peripheral stays connected.
        this.handleFailure(error);
      } else if (this.state === 'open' && notification?.value) {
        this.listener.onBytes(decodeBase64(notification.value));
      }
    });
    this.subscriptions.push(subscription);
  }

  private handleFailure(error: unknown): void {
    const wasOpen = this.state === 'open';
    this.rejectOpened(error);
    void this.close();
    if (wasOpen) {
      this.listener.onClose();
    }
  }

  private async cancelConnection(): Promise<void> {
    // Rejects when the peripheral is not connected, and on iOS after canceling a pending request.
    await this.manager
      .cancelDeviceConnection(this.peripheralId)
      .catch(() => {});
  }

  private isClosed(): boolean {
    return this.state === 'closed';
  }
}
