import type {
  BluetoothCentral,
  PeripheralConnection,
} from '../../services/BluetoothCentral';
import {
  LineScaleDriver,
  type DriverOptions,
} from './lineScale/LineScaleDriver';
import { encodeCommand, GATT_PROFILE } from './lineScale/protocol';

/** Lets the repeated start command work first. The second retry after a loss then reopens the link. */
const REOPEN_AFTER_SILENCE_MS = 7000;
const STOP_COMMAND_TIMEOUT_MS = 500;

interface Options extends Omit<DriverOptions, 'rateHz'> {
  bluetooth: BluetoothCentral;
  isBluetoothOn(): boolean;
  onUnexpectedClose(): void;
}

/** The successive connections to one peripheral. They never overlap. */
export class BleConnection {
  readonly driver: LineScaleDriver;
  /** True from a connect until a manual disconnect. */
  isRequested = false;
  private peripheral: PeripheralConnection | null = null;
  private isClosing = false;
  /** True when a retry fell due during the pending attempt. */
  private isRetryDue = false;

  constructor(private readonly options: Options) {
    this.driver = new LineScaleDriver({ ...options, rateHz: 40 });
  }

  /** Starts no second attempt while one is pending or frames arrive. */
  ensureOpen(): void {
    if (!this.isRequested || this.isClosing || !this.options.isBluetoothOn()) {
      return;
    }
    if (this.peripheral === null) {
      this.open();
    } else if (!this.driver.isOpen()) {
      this.isRetryDue = true;
    } else if (this.driver.getSilenceMs() >= REOPEN_AFTER_SILENCE_MS) {
      void this.close();
    }
  }

  /** Opens a new connection afterwards if one is requested by then. */
  async close(): Promise<void> {
    const { peripheral } = this;
    if (peripheral === null) {
      return;
    }
    const wasOpen = this.driver.isOpen();
    this.detachPeripheral();
    this.isClosing = true;
    if (wasOpen) {
      await this.writeStopCommand(peripheral);
    }
    await peripheral.close();
    this.isClosing = false;
    this.ensureOpen();
  }

  private open(): void {
    const { bluetooth, deviceId, onUnexpectedClose } = this.options;
    const peripheral = bluetooth.connect(deviceId, GATT_PROFILE, {
      onBytes: bytes => {
        if (this.peripheral === peripheral) {
          this.driver.receiveBytes(bytes);
        }
      },
      onClose: () => {
        if (this.peripheral === peripheral) {
          this.detachPeripheral();
          onUnexpectedClose();
        }
      },
    });
    this.peripheral = peripheral;
    this.isRetryDue = false;
    peripheral.opened.then(
      () => {
        if (this.peripheral === peripheral) {
          // The driver repeats a command until it takes effect, so a failed write needs no handling.
          this.driver.open(bytes => peripheral.write(bytes).catch(() => {}));
        }
      },
      () => {
        if (this.peripheral === peripheral) {
          this.detachPeripheral();
          if (this.isRetryDue) {
            this.ensureOpen();
          }
        }
      },
    );
  }

  private detachPeripheral(): void {
    this.peripheral = null;
    this.driver.close();
  }

  /** Resolves on success, failure or timeout: the connection is closed in each case. */
  private writeStopCommand(peripheral: PeripheralConnection): Promise<void> {
    return new Promise(resolve => {
      this.options.scheduler.runAfter(STOP_COMMAND_TIMEOUT_MS, () => resolve());
      peripheral.write(encodeCommand('stopStream')).then(resolve, resolve);
    });
  }
}
