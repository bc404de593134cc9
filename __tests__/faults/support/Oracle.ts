import type { Slot } from '../../../src/types/device';

/** The longest time for which any check looks back. */
const HISTORY_MS = 2500;
const HYSTERESIS_FRACTION = 0.02;

export interface OracleRule {
  targetId: string;
  threshold: number;
  direction: 'above' | 'below';
  basis: 'gross' | 'net';
  enabled: boolean;
}

/**
 * What the app must know, derived from the frames that the cells sent and the
 * user's actions. It shares no code with the app.
 */
export class Oracle {
  /** By rule id. */
  readonly rules = new Map<string, OracleRule>();
  readonly latchedRuleIds = new Set<string>();
  /** The rules that have triggered since the caller last emptied this list. */
  readonly triggeredRuleIds: string[] = [];
  /** By device id. */
  readonly triggerCounts: Record<string, number> = {};
  private readonly taresKn = new Map<string, number>();
  private frames: { id: string; slot: Slot; t: number; grossKn: number }[] = [];

  constructor(private readonly getNowMs: () => number) {}

  addFrame(id: string, slot: Slot, grossKn: number) {
    const t = this.getNowMs();
    this.frames = this.frames.filter(frame => t - frame.t <= HISTORY_MS);
    this.frames.push({ id, slot, t, grossKn });
    this.rules.forEach((rule, ruleId) => {
      if (rule.targetId === id && rule.enabled) {
        const isGross = rule.basis === 'gross';
        this.evaluateRule(
          ruleId,
          isGross ? grossKn : this.getNetKn(id, grossKn),
        );
      }
    });
  }

  /** The gross forces that a device id or a slot delivered in the last `maxAgeMs`, oldest first. */
  listRecentForcesKn(source: string | Slot, maxAgeMs: number) {
    const sinceMs = this.getNowMs() - maxAgeMs;
    return this.frames
      .filter(({ id, slot }) => id === source || slot === source)
      .filter(({ t }) => t >= sinceMs)
      .map(({ grossKn }) => grossKn);
  }

  getNetKn(id: string, grossKn: number) {
    return grossKn - (this.taresKn.get(id) ?? 0);
  }

  isInAlarm(id: string) {
    return [...this.latchedRuleIds].some(
      ruleId => this.rules.get(ruleId).targetId === id,
    );
  }

  tareDevice(id: string) {
    this.taresKn.set(id, this.listRecentForcesKn(id, HISTORY_MS).at(-1));
  }

  clearTare(id: string) {
    this.taresKn.delete(id);
  }

  disconnectDevice(id: string) {
    this.rules.forEach(({ targetId }, ruleId) => {
      if (targetId === id) {
        this.latchedRuleIds.delete(ruleId);
      }
    });
  }

  saveRule(ruleId: string, rule: OracleRule) {
    this.rules.set(ruleId, rule);
    this.latchedRuleIds.delete(ruleId);
  }

  deleteRule(ruleId: string) {
    this.rules.delete(ruleId);
    this.latchedRuleIds.delete(ruleId);
  }

  private evaluateRule(ruleId: string, forceKn: number) {
    const { targetId, threshold, direction } = this.rules.get(ruleId);
    const excessKn =
      direction === 'above' ? forceKn - threshold : threshold - forceKn;
    if (excessKn > 0 && !this.latchedRuleIds.has(ruleId)) {
      this.latchedRuleIds.add(ruleId);
      this.triggeredRuleIds.push(ruleId);
      this.triggerCounts[targetId] = (this.triggerCounts[targetId] ?? 0) + 1;
    } else if (excessKn < -HYSTERESIS_FRACTION * Math.abs(threshold)) {
      this.latchedRuleIds.delete(ruleId);
    }
  }
}
