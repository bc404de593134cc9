import type { Sample } from '../../types/reading';
import { STALE_AFTER_MS } from '../devices/freshness';

interface Input {
  /** Samples from `queueIndex` on are not yet aligned. */
  queue: Sample[];
  queueIndex: number;
  lastReceivedMs: number;
}

/** `samples` holds each input's newest sample at time `t`. The array is reused between calls. */
type AlignedListener = (t: number, samples: readonly Sample[]) => void;

/**
 * Replays several sample streams in timestamp order, up to the slowest live
 * one. Frames arrive in batches, so the latest values of two devices are not
 * simultaneous, and adding them can halve a shock load.
 */
export class SampleAligner {
  private readonly inputs: Input[];
  private readonly currentSamples: (Sample | null)[];
  private alignedUntilMs = -Infinity;

  constructor(
    inputCount: number,
    private readonly onAligned: AlignedListener,
  ) {
    this.inputs = Array.from({ length: inputCount }, createInput);
    this.currentSamples = this.inputs.map(() => null);
  }

  addSample(inputIndex: number, sample: Sample): void {
    const input = this.inputs[inputIndex];
    // An input with queued samples is not the slowest, so one more changes nothing.
    const wasQueueEmpty = input.queueIndex === input.queue.length;
    input.queue.push(sample);
    input.lastReceivedMs = sample.t;
    if (wasQueueEmpty) {
      this.alignSamples(-Infinity);
    }
  }

  /** Stops waiting for inputs that are no longer live, which also bounds the queues. */
  skipStaleInputs(nowMs: number): void {
    this.alignSamples(nowMs - STALE_AFTER_MS);
  }

  /** Forgets an input whose device has left its slot. */
  clearInput(inputIndex: number): void {
    this.inputs[inputIndex] = createInput();
    this.currentSamples[inputIndex] = null;
  }

  areAllInputsLive(nowMs: number): boolean {
    return this.inputs.every(
      input => nowMs - input.lastReceivedMs <= STALE_AFTER_MS,
    );
  }

  private alignSamples(liveSinceMs: number): void {
    const inputs = this.inputs;
    let watermarkMs = Number.MAX_VALUE;
    for (let index = 0; index < inputs.length; index++) {
      const { lastReceivedMs } = inputs[index];
      if (lastReceivedMs >= liveSinceMs && lastReceivedMs < watermarkMs) {
        watermarkMs = lastReceivedMs;
      }
    }
    for (
      let t = this.getNextTimestamp();
      t <= watermarkMs;
      t = this.getNextTimestamp()
    ) {
      const isComplete = this.takeSamplesAt(t);
      // An input that resumes can deliver samples from before the aligned time.
      if (t >= this.alignedUntilMs) {
        this.alignedUntilMs = t;
        if (isComplete) {
          this.onAligned(t, this.currentSamples as Sample[]);
        }
      }
    }
  }

  private getNextTimestamp(): number {
    const inputs = this.inputs;
    let nextMs = Infinity;
    for (let index = 0; index < inputs.length; index++) {
      const { queue, queueIndex } = inputs[index];
      if (queueIndex < queue.length && queue[queueIndex].t < nextMs) {
        nextMs = queue[queueIndex].t;
      }
    }
    return nextMs;
  }

  /** Returns true when every input has a value that is current at `t`. */
  private takeSamplesAt(t: number): boolean {
    const { inputs, currentSamples } = this;
    let isComplete = true;
    for (let index = 0; index < inputs.length; index++) {
      const input = inputs[index];
      const { queue, queueIndex } = input;
      if (queueIndex < queue.length && queue[queueIndex].t === t) {
        currentSamples[index] = queue[queueIndex];
        input.queueIndex++;
        if (input.queueIndex * 2 >= queue.length) {
          input.queue = queue.slice(input.queueIndex);
          input.queueIndex = 0;
        }
      }
      const sample = currentSamples[index];
      if (sample === null || t - sample.t > STALE_AFTER_MS) {
        isComplete = false;
      }
    }
    return isComplete;
  }
}

function createInput(): Input {
  return { queue: [], queueIndex: 0, lastReceivedMs: -Infinity };
}
