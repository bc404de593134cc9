import { translate } from '../../i18n';
import type { Sample } from '../../types/reading';
import type { AlarmManager } from './AlarmManager';
import type { AlertCenter } from './AlertCenter';
import { describeTarget, type TargetSources } from './describeTarget';

interface Dependencies extends TargetSources {
  alarms: AlarmManager;
  alerts: AlertCenter;
}

/** Alerts on the cell's own overload flag, with or without a rule. */
export class OverloadMonitor {
  private overloadedIds: readonly string[] = [];

  constructor(private readonly dependencies: Dependencies) {}

  /** Runs on every frame. */
  evaluate(sample: Sample): void {
    if (sample.isOverloaded) {
      this.handleOverload(sample);
    } else if (this.overloadedIds.length > 0) {
      this.resetDevice(sample.deviceId);
    }
  }

  resetDevice(deviceId: string): void {
    if (this.overloadedIds.includes(deviceId)) {
      this.overloadedIds = this.overloadedIds.filter(id => id !== deviceId);
      this.dependencies.alerts.resolve(getAlertKey(deviceId));
    }
  }

  private handleOverload({ deviceId: targetId, t }: Sample): void {
    if (this.overloadedIds.includes(targetId)) {
      return;
    }
    const { alarms, alerts } = this.dependencies;
    const name = describeTarget(this.dependencies, targetId).targetLabel;
    this.overloadedIds = [...this.overloadedIds, targetId];
    // The force in such a frame is only a lower bound, so the alert gives none.
    const message = {
      title: translate('alarms.faults.overload.title', { name }),
      body: translate('alarms.faults.overload.body'),
    };
    alerts.raise({
      key: getAlertKey(targetId),
      kind: 'alarm',
      targetId,
      message,
    });
    alarms.events.emit({
      type: 'fault',
      fault: 'overload',
      targetId,
      t,
      message,
    });
  }
}

function getAlertKey(deviceId: string): string {
  return `overload/${deviceId}`;
}
