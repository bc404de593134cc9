import type { Clock } from '../../services/Clock';
import { createCalculationStore } from '../../store/calculationStore';
import {
  CALCULATION_RECORD,
  type Calculation,
  type CalculationFields,
  type CalculationSample,
  type CalculationValue,
} from '../../types/calculation';
import type { EntitlementManager } from '../billing/EntitlementManager';
import type { DeviceManager } from '../devices/DeviceManager';
import { Emitter } from '../events/Emitter';
import { createId } from '../storage/createId';
import type { RecordStorage } from '../storage/RecordStorage';
import type { Scheduler } from '../time/Scheduler';
import { CalculationEvaluator } from './CalculationEvaluator';

/** Each formula runs on every frame, so their number is limited. */
export const MAX_CALCULATION_COUNT = 12;

export type SaveCalculationResult =
  | { status: 'saved'; id: string }
  | { status: 'needsPro' | 'tooMany' | 'notSaved' };

interface Entry {
  calculation: Calculation;
  evaluator: CalculationEvaluator;
}

interface Dependencies {
  clock: Clock;
  devices: DeviceManager;
  entitlements: EntitlementManager;
  records: RecordStorage;
  scheduler: Scheduler;
}

/** Stores and runs the formulas. Saving needs Pro; saved formulas keep running without it. */
export class CalculationManager {
  readonly store = createCalculationStore();
  /** Every result, emitted in the call that delivers the frame which completes it. */
  readonly samples = new Emitter<CalculationSample>();
  /** The id of each deleted calculation. */
  readonly removals = new Emitter<string>();
  /** The id of each calculation whose formula is edited, or whose input is disconnected manually. */
  readonly resets = new Emitter<string>();

  private entries: readonly Entry[] = [];

  constructor(private readonly dependencies: Dependencies) {
    const { devices, records, scheduler } = dependencies;
    this.setEntries(
      records
        .readAll(CALCULATION_RECORD)
        .sort((first, second) => (first.id < second.id ? -1 : 1))
        .map(calculation => this.createEntry(calculation)),
    );
    devices.samples.subscribe(sample => {
      const entries = this.entries;
      for (let index = 0; index < entries.length; index++) {
        entries[index].evaluator.addSample(sample);
      }
    });
    devices.store.subscribe(state =>
      this.entries.forEach(({ evaluator }) =>
        evaluator.setDevices(state.devices),
      ),
    );
    devices.stateChanges.subscribe(({ device }) => {
      if (device.state === 'disconnected') {
        this.listCalculations()
          .filter(({ deviceSlots }) => deviceSlots.includes(device.slot))
          .forEach(({ id }) => this.resets.emit(id));
      }
    });
    scheduler.onTick(nowMs =>
      this.entries.forEach(({ evaluator }) => evaluator.handleTick(nowMs)),
    );
    scheduler.onPublish(() => {
      if (this.entries.length > 0) {
        this.store.setState({ values: this.getValues() });
      }
    });
  }

  listCalculations(): readonly Calculation[] {
    return this.store.getState().calculations;
  }

  getCalculation(id: string): Calculation | undefined {
    return this.findEntry(id)?.calculation;
  }

  /** As of the last frame or tick, whereas `store` is up to 100 ms old. */
  getValue(id: string): CalculationValue | undefined {
    return this.findEntry(id)?.evaluator.getValue();
  }

  /** Adds a calculation, or replaces the one with `existingId`. */
  saveCalculation(
    fields: CalculationFields,
    existingId?: string,
  ): SaveCalculationResult {
    const { clock, entitlements, records } = this.dependencies;
    const id = existingId ?? createId(clock.getWallTimeMs());
    const oldEntry = this.findEntry(id);
    if (!entitlements.hasEntitlement('pro')) {
      return { status: 'needsPro' };
    }
    if (!oldEntry && this.entries.length >= MAX_CALCULATION_COUNT) {
      return { status: 'tooMany' };
    }
    const calculation = CALCULATION_RECORD.schema.parse({ ...fields, id });
    if (!records.write(CALCULATION_RECORD, calculation, id)) {
      return { status: 'notSaved' };
    }
    const newEntry =
      oldEntry && isSameFormula(oldEntry.calculation, calculation)
        ? { ...oldEntry, calculation }
        : this.createEntry(calculation);
    this.setEntries(
      oldEntry
        ? this.entries.map(entry => (entry === oldEntry ? newEntry : entry))
        : [...this.entries, newEntry],
    );
    if (oldEntry && oldEntry.evaluator !== newEntry.evaluator) {
      this.resets.emit(id);
    }
    return { status: 'saved', id };
  }

  deleteCalculation(id: string): void {
    if (this.dependencies.records.remove(CALCULATION_RECORD, id)) {
      this.removals.emit(id);
      this.setEntries(
        this.entries.filter(entry => entry.calculation.id !== id),
      );
    }
  }

  resetPeak(id: string): void {
    this.findEntry(id)?.evaluator.resetPeak();
  }

  private findEntry(id: string): Entry | undefined {
    return this.entries.find(entry => entry.calculation.id === id);
  }

  private createEntry(calculation: Calculation): Entry {
    const evaluator = new CalculationEvaluator(calculation, result =>
      this.samples.emit(result),
    );
    evaluator.setDevices(this.dependencies.devices.listDevices());
    return { calculation, evaluator };
  }

  private setEntries(entries: readonly Entry[]): void {
    this.entries = entries;
    const calculations = entries.map(entry => entry.calculation);
    this.store.setState({ calculations, values: this.getValues() });
    this.dependencies.devices.retainSlots(
      calculations.flatMap(calculation => calculation.deviceSlots),
    );
  }

  private getValues(): Record<string, CalculationValue> {
    return Object.fromEntries(
      this.entries.map(({ calculation, evaluator }) => [
        calculation.id,
        evaluator.getValue(),
      ]),
    );
  }
}

function isSameFormula(first: Calculation, second: Calculation): boolean {
  const describeFormula = ({
    op,
    deviceSlots,
    anglesDeg,
  }: Calculation): string => JSON.stringify([op, deviceSlots, anglesDeg]);
  return describeFormula(first) === describeFormula(second);
}
