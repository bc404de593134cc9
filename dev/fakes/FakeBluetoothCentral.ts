import { Emitter } from '../../src/core/events/Emitter';
import type {
  Advertisement,
  BluetoothCentral,
  BluetoothState,
  GattProfile,
  PeripheralConnection,
  PeripheralListener,
  ScanFailure,
} from '../../src/services/BluetoothCentral';
import type { Clock } from '../../src/services/Clock';
import type { Services } from '../../src/services/Services';
import type { Unsubscribe } from '../../src/types/Unsubscribe';
import { FakeLineScale } from './FakeLineScale';
import { FakePeripheral } from './FakePeripheral';

/** The adapter's timeout, plus native latency. */
const ANDROID_CONNECT_TIMEOUT_MS = 5100;
const ANDROID_SCAN_LIMIT = { startCount: 5, windowMs: 30_000 };

/** A radio with fake cells around it. It follows the rules of `platform`, and never calls back synchronously. */
export class FakeBluetoothCentral implements BluetoothCentral {
  readonly peripherals = new Map<string, FakePeripheral>();
  state: BluetoothState = 'on';
  /** The user's answer to the prompt, or later choice in Settings. */
  isPermissionGranted = true;
  isLocationOn = true;
  hasShownPrompt = false;

  private readonly stateChanges = new Emitter<BluetoothState>();
  private scanStartTimesMs: number[] = [];
  private onAdvertisement: ((advertisement: Advertisement) => void) | null =
    null;

  constructor(
    private readonly clock: Clock,
    private readonly platform: Services['platform'] = 'android',
  ) {
    clock.onTick(() => this.updatePeripherals());
  }

  /** Puts a new cell in range. */
  addCell(id: string): FakePeripheral {
    const peripheral = new FakePeripheral(id, new FakeLineScale(this.clock));
    this.peripherals.set(id, peripheral);
    return peripheral;
  }

  setInRange(id: string, isInRange: boolean): void {
    const peripheral = this.getPeripheral(id);
    peripheral.isInRange = isInRange;
    this.updatePeripherals();
  }

  setState(state: BluetoothState): void {
    this.state = state;
    this.stateChanges.emit(this.getReportedState());
    this.updatePeripherals();
  }

  setPermissionGranted(isGranted: boolean): void {
    this.isPermissionGranted = isGranted;
    this.setState(this.state);
  }

  async requestPermission(): Promise<boolean> {
    this.hasShownPrompt = true;
    return this.isPermissionGranted;
  }

  async checkPermission(): Promise<boolean> {
    this.showIosPrompt();
    return this.isPermissionGranted;
  }

  onStateChange(listener: (state: BluetoothState) => void): Unsubscribe {
    this.showIosPrompt();
    void Promise.resolve().then(() => listener(this.getReportedState()));
    return this.stateChanges.subscribe(listener);
  }

  startScan(
    _serviceUuid: string,
    onAdvertisement: (advertisement: Advertisement) => void,
    onFailure: (failure: ScanFailure) => void,
  ): Unsubscribe {
    this.showIosPrompt();
    if (this.onAdvertisement) {
      throw new Error('a scan is already running');
    }
    this.scanStartTimesMs.push(this.clock.getMonotonicMs());
    const failure = this.getScanFailure();
    this.onAdvertisement = failure ? null : onAdvertisement;
    void Promise.resolve().then(() =>
      failure ? onFailure(failure) : this.updatePeripherals(),
    );
    return () => {
      this.onAdvertisement = null;
    };
  }

  connect(
    id: string,
    _profile: GattProfile,
    listener: PeripheralListener,
  ): PeripheralConnection {
    this.showIosPrompt();
    if (!this.peripherals.has(id)) {
      this.addCell(id).isInRange = false;
    }
    void Promise.resolve().then(() => this.updatePeripherals());
    return this.getPeripheral(id).startAttempt(
      listener,
      this.clock.getMonotonicMs(),
    );
  }

  private getPeripheral(id: string): FakePeripheral {
    const peripheral = this.peripherals.get(id);
    if (!peripheral) {
      throw new Error(`no peripheral has id ${id}`);
    }
    return peripheral;
  }

  private showIosPrompt(): void {
    this.hasShownPrompt ||= this.platform === 'ios';
  }

  private getReportedState(): BluetoothState {
    return this.platform === 'ios' && !this.isPermissionGranted
      ? 'unauthorized'
      : this.state;
  }

  private getScanFailure(): ScanFailure | null {
    if (!this.isPermissionGranted) {
      return 'unauthorized';
    }
    if (!this.isLocationOn) {
      return 'locationOff';
    }
    const windowStartMs =
      this.clock.getMonotonicMs() - ANDROID_SCAN_LIMIT.windowMs;
    this.scanStartTimesMs = this.scanStartTimesMs.filter(
      startMs => startMs > windowStartMs,
    );
    const isThrottled =
      this.platform === 'android' &&
      this.scanStartTimesMs.length > ANDROID_SCAN_LIMIT.startCount;
    return this.state !== 'on' || isThrottled ? 'failed' : null;
  }

  private updatePeripherals(): void {
    this.peripherals.forEach(peripheral => {
      if (this.state !== 'on' || !this.isPermissionGranted) {
        peripheral.dropConnection();
      } else if (peripheral.isInRange) {
        peripheral.completeAttempt();
        this.advertisePeripheral(peripheral);
      } else if (peripheral.isConnected() || this.hasTimedOut(peripheral)) {
        peripheral.dropConnection();
      }
    });
  }

  private advertisePeripheral(peripheral: FakePeripheral): void {
    if (!peripheral.isConnected()) {
      const { id: peripheralId, name, rssiDbm } = peripheral;
      this.onAdvertisement?.({ peripheralId, name, rssiDbm });
    }
  }

  private hasTimedOut(peripheral: FakePeripheral): boolean {
    const startMs = peripheral.getAttemptStartMs();
    return (
      this.platform === 'android' &&
      startMs !== null &&
      this.clock.getMonotonicMs() - startMs >= ANDROID_CONNECT_TIMEOUT_MS
    );
  }
}
