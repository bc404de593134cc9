import type { AlarmRule, AlarmState } from '../../types/alarm';
import type { Scheduler } from '../time/Scheduler';
import type { AlarmManager } from './AlarmManager';
import type { AlertCenter } from './AlertCenter';
import { describeTarget, type TargetSources } from './describeTarget';
import { getRearmKn } from './ruleSettings';

/** An enabled rule, prepared for the frame path. Forces are multiplied by `sign`, which makes every rule an `above` rule. */
interface Latch {
  readonly rule: AlarmRule;
  readonly isGross: boolean;
  readonly sign: 1 | -1;
  readonly triggerLevel: number;
  readonly rearmLevel: number;
  isLatched: boolean;
  extremeLevel: number;
}

interface Dependencies extends TargetSources {
  alarms: AlarmManager;
  alerts: AlertCenter;
  scheduler: Scheduler;
}

/** Evaluates the enabled rules on every sample. A rule's id is the key of its alert. */
export class AlarmMonitor {
  private latches: readonly Latch[] = [];
  private latchesByTarget = new Map<string, Latch[]>();

  constructor(private readonly dependencies: Dependencies) {
    const { alarms, alerts, scheduler } = dependencies;
    this.setRules(alarms.listRules());
    alarms.store.subscribe(({ rules }, previous) => {
      if (rules !== previous.rules) {
        this.setRules(rules);
      }
    });
    alerts.acknowledgements.subscribe(({ key }) => {
      if (alarms.store.getState().ruleStates[key] === 'triggered') {
        this.setRuleState(key, 'acknowledged');
      }
    });
    scheduler.onTick(() =>
      this.latches.forEach(latch => this.reportExtreme(latch)),
    );
  }

  /** Runs on every frame. It allocates and writes nothing unless a rule triggers or rearms. */
  evaluate(targetId: string, t: number, grossKn: number, netKn: number): void {
    const latches = this.latchesByTarget.get(targetId);
    if (latches === undefined) {
      return;
    }
    for (let index = 0; index < latches.length; index++) {
      const latch = latches[index];
      const forceKn = latch.isGross ? grossKn : netKn;
      const level = forceKn * latch.sign;
      if (!latch.isLatched) {
        if (level > latch.triggerLevel) {
          this.triggerRule(latch, t, forceKn, grossKn !== netKn);
        }
      } else if (level > latch.extremeLevel) {
        latch.extremeLevel = level;
      } else if (level < latch.rearmLevel) {
        this.rearmRule(latch, t, forceKn);
      }
    }
  }

  /** For a manual disconnect or an edited formula. A dropout keeps its latches. */
  resetTarget(targetId: string): void {
    this.latchesByTarget
      .get(targetId)
      ?.forEach(latch => this.releaseLatch(latch));
  }

  /** A changed rule gets a new latch, so it triggers again if the force is still past its threshold. */
  private setRules(rules: readonly AlarmRule[]): void {
    const oldLatches = this.latches;
    this.latches = rules
      .filter(rule => rule.enabled)
      .map(
        rule =>
          oldLatches.find(latch => latch.rule === rule) ?? createLatch(rule),
      );
    this.latchesByTarget = new Map();
    for (const latch of this.latches) {
      const { targetId } = latch.rule;
      const others = this.latchesByTarget.get(targetId) ?? [];
      this.latchesByTarget.set(targetId, [...others, latch]);
    }
    oldLatches
      .filter(latch => !this.latches.includes(latch))
      .forEach(latch => this.releaseLatch(latch));
  }

  private triggerRule(
    latch: Latch,
    t: number,
    forceKn: number,
    isTared: boolean,
  ): void {
    const { alarms, alerts } = this.dependencies;
    const { rule } = latch;
    const { id, targetId, vibrate, notify, repeat } = rule;
    latch.isLatched = true;
    latch.extremeLevel = forceKn * latch.sign;
    const message = {
      ...describeTarget(this.dependencies, targetId),
      forceKn,
      direction: rule.direction,
      thresholdKn: rule.threshold,
      basis: isTared ? rule.basis : null,
    };
    alerts.raise(
      {
        key: id,
        kind: 'alarm',
        targetId,
        message,
        sound: rule.sound,
        vibrate,
        notify,
        repeat,
      },
      t,
    );
    alarms.store.setState(({ ruleStates, triggerCounts }) => ({
      ruleStates: { ...ruleStates, [id]: 'triggered' },
      triggerCounts: {
        ...triggerCounts,
        [targetId]: (triggerCounts[targetId] ?? 0) + 1,
      },
    }));
    alarms.events.emit({
      type: 'trigger',
      targetId,
      t,
      rule,
      forceKn,
      message,
    });
  }

  private rearmRule(latch: Latch, t: number, forceKn: number): void {
    const { rule } = latch;
    this.releaseLatch(latch, t);
    this.dependencies.alarms.events.emit({
      type: 'rearm',
      targetId: rule.targetId,
      t,
      rule,
      forceKn,
    });
  }

  private releaseLatch(latch: Latch, t?: number): void {
    if (latch.isLatched) {
      this.reportExtreme(latch);
      latch.isLatched = false;
      this.dependencies.alerts.resolve(latch.rule.id, t);
      this.setRuleState(latch.rule.id, 'idle');
    }
  }

  private reportExtreme({ isLatched, rule, extremeLevel, sign }: Latch): void {
    if (isLatched) {
      this.dependencies.alerts.reportForce(rule.id, extremeLevel * sign);
    }
  }

  private setRuleState(ruleId: string, state: AlarmState): void {
    this.dependencies.alarms.store.setState(({ ruleStates }) => ({
      ruleStates: { ...ruleStates, [ruleId]: state },
    }));
  }
}

function createLatch(rule: AlarmRule): Latch {
  const sign = rule.direction === 'above' ? 1 : -1;
  return {
    rule,
    isGross: rule.basis === 'gross',
    sign,
    triggerLevel: rule.threshold * sign,
    rearmLevel: getRearmKn(rule) * sign,
    isLatched: false,
    extremeLevel: 0,
  };
}
