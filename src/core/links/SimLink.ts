import type { StoreApi } from 'zustand/vanilla';
import type { Clock } from '../../services/Clock';
import {
  createSimulationStore,
  type SimulationStoreState,
} from '../../store/simulationStore';
import type { Reading } from '../../types/reading';
import {
  SIMULATION_RECORD,
  SIMULATOR_IDS,
  type SimulationParameters,
  type SimulationPreset,
} from '../../types/simulation';
import { Emitter } from '../events/Emitter';
import type { RecordStorage } from '../storage/RecordStorage';
import type { Scheduler } from '../time/Scheduler';
import type { LoadCellLink } from './LoadCellLink';
import { getDefaultParameters, PRESETS } from './simulation/presets';
import { computeBatteryPct, computeForceKn } from './simulation/signal';

/** A longer delay between ticks is a suspension, whose samples are never made up. */
const MAX_TICK_DELAY_MS = 500;

interface Stream {
  lastTickAtMs: number;
  waveformStartMs: number;
  batteryStartMs: number;
}

interface Dependencies {
  clock: Clock;
  scheduler: Scheduler;
  records: RecordStorage;
}

/** Simulated cells. Each has its own stored parameters, and a change applies to the next sample. */
export class SimLink implements LoadCellLink {
  readonly frames = new Emitter<Reading>();
  readonly store: StoreApi<SimulationStoreState>;
  private readonly streams = new Map<string, Stream>();

  constructor(private readonly dependencies: Dependencies) {
    const { records, scheduler } = dependencies;
    this.store = createSimulationStore(
      Object.fromEntries(
        SIMULATOR_IDS.map((id, index) => [
          id,
          records.read(SIMULATION_RECORD, id) ?? getDefaultParameters(index),
        ]),
      ),
    );
    scheduler.onTick(nowMs =>
      this.streams.forEach((stream, id) => this.emitSamples(id, stream, nowMs)),
    );
  }

  /** The simulators are a fixed list, so there is nothing to find. */
  scan(): void {}

  connect(id: string): void {
    if (!this.streams.has(id)) {
      const nowMs = this.dependencies.clock.getMonotonicMs();
      this.streams.set(id, {
        lastTickAtMs: nowMs,
        waveformStartMs: nowMs,
        batteryStartMs: nowMs,
      });
    }
  }

  disconnect(id: string): void {
    this.streams.delete(id);
  }

  isOpen(id: string): boolean {
    return this.streams.has(id) && !this.getParameters(id).isSignalDropped;
  }

  getParameters(id: string): SimulationParameters {
    return this.store.getState()[id];
  }

  /** Setting `waveform` restarts the waveform, and setting `initialBatteryPct` restarts the drain. */
  updateParameters(id: string, changes: Partial<SimulationParameters>): void {
    const { clock, records } = this.dependencies;
    const stream = this.streams.get(id);
    if (stream && changes.waveform !== undefined) {
      stream.waveformStartMs = clock.getMonotonicMs();
    }
    if (stream && changes.initialBatteryPct !== undefined) {
      stream.batteryStartMs = clock.getMonotonicMs();
    }
    const parameters = { ...this.getParameters(id), ...changes };
    this.store.setState({ [id]: parameters });
    records.write(SIMULATION_RECORD, parameters, id);
  }

  applyPreset(id: string, preset: SimulationPreset): void {
    this.updateParameters(id, PRESETS[preset]);
  }

  /** Samples lie on multiples of their interval, so tick jitter changes neither their count nor their times. */
  private emitSamples(deviceId: string, stream: Stream, nowMs: number): void {
    const parameters = this.getParameters(deviceId);
    const { lastTickAtMs } = stream;
    stream.lastTickAtMs = nowMs;
    if (
      parameters.isSignalDropped ||
      nowMs - lastTickAtMs > MAX_TICK_DELAY_MS
    ) {
      return;
    }
    const intervalMs = 1000 / parameters.rateHz;
    const firstMs = (Math.floor(lastTickAtMs / intervalMs) + 1) * intervalMs;
    for (let t = firstMs; t <= nowMs; t += intervalMs) {
      this.frames.emit({
        deviceId,
        t,
        force: computeForceKn(
          parameters,
          Math.max(0, t - stream.waveformStartMs),
        ),
        battery: computeBatteryPct(
          parameters,
          Math.max(0, t - stream.batteryStartMs),
        ),
        flags: 0,
        unit: 'kN',
        cellZeroKn: 0,
        nominalRateHz: parameters.rateHz,
      });
    }
  }
}
