import type { AlarmEvent } from '../../../types/alarm';
import {
  MAX_TRIGGERS_PER_TARGET,
  type TargetReport,
  type TriggerReport,
} from '../../../types/repeaterProtocol';
import type { AlarmManager } from '../../alarms/AlarmManager';
import { getAlarmStatus, type TargetForce } from '../../alarms/alarmStatus';
import type { AlertCenter } from '../../alarms/AlertCenter';

type AlarmReport = Pick<
  TargetReport,
  'alarm' | 'limit' | 'limitFraction' | 'triggerCount' | 'triggers'
>;
type StoredTrigger = Omit<TriggerReport, 'state'>;

/** Remembers each rule's latest trigger, so that a frame reports an alarm that ended before it was sent. */
export class AlarmReporter {
  private readonly triggers = new Map<string, StoredTrigger[]>();
  private readonly overloadTimesMs = new Map<string, number>();

  constructor(
    private readonly alarms: AlarmManager,
    private readonly alerts: AlertCenter,
  ) {
    alarms.events.subscribe(event => this.recordEvent(event));
  }

  getOverloadAtMs(deviceId: string): number | null {
    return this.overloadTimesMs.get(deviceId) ?? null;
  }

  createReport(targetId: string, force: TargetForce | null): AlarmReport {
    const state = this.alarms.store.getState();
    const { level, rule, fraction } = getAlarmStatus(state, targetId, force);
    return {
      alarm: level,
      limit: rule && {
        direction: rule.direction,
        threshold: rule.threshold,
        basis: rule.basis,
      },
      limitFraction: fraction,
      triggerCount: state.triggerCounts[targetId] ?? 0,
      triggers: (this.triggers.get(targetId) ?? []).map(trigger => ({
        ...trigger,
        force: this.findExtremeKn(trigger.ruleId) ?? trigger.force,
        state: state.ruleStates[trigger.ruleId] ?? 'idle',
      })),
    };
  }

  private findExtremeKn(ruleId: string): number | null | undefined {
    const { alerts } = this.alerts.store.getState();
    return alerts.find(alert => alert.key === ruleId)?.extremeKn;
  }

  private recordEvent(event: AlarmEvent): void {
    const { targetId, t } = event;
    if (event.type === 'fault' && event.fault === 'overload') {
      this.overloadTimesMs.set(targetId, t);
    }
    if (event.type !== 'trigger') {
      return;
    }
    const { id, direction, threshold, basis, sound, vibrate, repeat } =
      event.rule;
    const trigger: StoredTrigger = {
      ruleId: id,
      count: this.alarms.store.getState().triggerCounts[targetId] ?? 0,
      atMs: t,
      force: event.forceKn,
      direction,
      threshold,
      basis,
      sound,
      vibrate,
      repeat,
    };
    const others = (this.triggers.get(targetId) ?? []).filter(
      other => other.ruleId !== id,
    );
    this.triggers.set(
      targetId,
      [...others, trigger].slice(-MAX_TRIGGERS_PER_TARGET),
    );
  }
}
