import type {
  Calculation,
  CalculationSample,
  CalculationValue,
} from '../../types/calculation';
import type { Device } from '../../types/device';
import type { Sample } from '../../types/reading';
import { getVerticalFactor, OPERATIONS } from './operations';
import { SampleAligner } from './SampleAligner';

/** Below this total, shares are mostly noise. */
const MIN_TOTAL_FOR_SHARES_KN = 0.05;

/** Computes one formula's results and peak from simultaneous samples. */
export class CalculationEvaluator {
  private readonly aligner: SampleAligner;
  private readonly factors: number[];
  private readonly grossTermsKn: number[];
  private readonly netTermsKn: number[];
  private readonly taresKn: number[];
  /** The last device seen in each input's slot. */
  private readonly inputDevices: (Device | undefined)[] = [];
  private lastResult: CalculationSample | null = null;
  private peakKn: number | null = null;
  private isPeakLowerBound = false;

  constructor(
    private readonly formula: Pick<
      Calculation,
      'id' | 'op' | 'deviceSlots' | 'anglesDeg'
    >,
    private readonly onResult: (result: CalculationSample) => void,
  ) {
    this.factors = formula.anglesDeg.map(getVerticalFactor);
    this.grossTermsKn = this.factors.map(() => 0);
    this.netTermsKn = this.factors.map(() => 0);
    this.taresKn = this.factors.map(() => 0);
    this.aligner = new SampleAligner(this.factors.length, (t, samples) =>
      this.evaluateSamples(t, samples),
    );
  }

  addSample(sample: Sample): void {
    const inputIndex = this.formula.deviceSlots.indexOf(sample.slot);
    if (inputIndex >= 0) {
      this.aligner.addSample(inputIndex, sample);
    }
  }

  /** A different device or tare in an input's slot restarts the peak. */
  setDevices(devices: readonly Device[]): void {
    this.formula.deviceSlots.forEach((slot, inputIndex) => {
      const device = devices.find(other => other.slot === slot);
      if (device?.state !== 'connected') {
        this.aligner.clearInput(inputIndex);
        this.lastResult = null;
      }
      if (device === undefined) {
        return;
      }
      const previousDevice = this.inputDevices[inputIndex];
      if (
        device.id !== previousDevice?.id ||
        device.tareOffset !== previousDevice.tareOffset
      ) {
        this.lastResult = null;
        this.resetPeak();
      }
      this.inputDevices[inputIndex] = device;
      this.taresKn[inputIndex] = device.tareOffset;
    });
  }

  handleTick(nowMs: number): void {
    this.aligner.skipStaleInputs(nowMs);
    if (!this.aligner.areAllInputsLive(nowMs)) {
      this.lastResult = null;
    }
  }

  resetPeak(): void {
    this.peakKn = this.lastResult && Math.abs(this.lastResult.netKn);
    this.isPeakLowerBound = false;
  }

  getValue(): CalculationValue {
    const result = this.lastResult;
    const hasShares =
      this.formula.op === 'sum' &&
      result !== null &&
      Math.abs(result.netKn) >= MIN_TOTAL_FOR_SHARES_KN;
    return {
      netKn: result && result.netKn,
      grossKn: result && result.grossKn,
      peakKn: this.peakKn,
      isPeakLowerBound: this.isPeakLowerBound,
      shares: hasShares
        ? this.netTermsKn.map(termKn => termKn / result.netKn)
        : null,
      isSimulated: this.inputDevices.some(
        device => device?.transport === 'sim',
      ),
    };
  }

  private evaluateSamples(t: number, samples: readonly Sample[]): void {
    const { factors, taresKn, grossTermsKn, netTermsKn, formula } = this;
    for (let index = 0; index < samples.length; index++) {
      const { grossKn, isOverloaded } = samples[index];
      grossTermsKn[index] = grossKn * factors[index];
      netTermsKn[index] = (grossKn - taresKn[index]) * factors[index];
      if (isOverloaded) {
        this.isPeakLowerBound = true;
      }
    }
    const applyOperation = OPERATIONS[formula.op];
    const netKn = applyOperation(netTermsKn);
    const magnitudeKn = netKn < 0 ? -netKn : netKn;
    if (this.peakKn === null || magnitudeKn > this.peakKn) {
      this.peakKn = magnitudeKn;
    }
    this.lastResult = {
      calculationId: formula.id,
      t,
      grossKn: applyOperation(grossTermsKn),
      netKn,
    };
    this.onResult(this.lastResult);
  }
}
