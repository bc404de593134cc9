import type { StoreApi } from 'zustand/vanilla';
import type { Clock } from '../../services/Clock';
import { createAlarmStore, type AlarmStoreState } from '../../store/alarmStore';
import {
  ALARM_RULE_RECORD,
  type AlarmEvent,
  type AlarmRule,
  type RuleSettings,
} from '../../types/alarm';
import { Emitter } from '../events/Emitter';
import { createId } from '../storage/createId';
import type { RecordStorage } from '../storage/RecordStorage';
import type { AlertCenter } from './AlertCenter';
import {
  DEFAULT_RULE_OPTIONS,
  getDefaultHysteresisKn,
  mergeRuleSettings,
  parseRuleSettings,
} from './ruleSettings';

interface Dependencies {
  alerts: AlertCenter;
  clock: Clock;
  records: RecordStorage;
}

/**
 * The alarm rules and their states. A change applies to the next frame, also
 * when it cannot be stored; RecordStorage reports that failure to the user.
 */
export class AlarmManager {
  readonly store: StoreApi<AlarmStoreState>;
  /** Emitted synchronously: a trigger in the call that delivers its frame. */
  readonly events = new Emitter<AlarmEvent>();

  constructor(private readonly dependencies: Dependencies) {
    const { alerts, clock, records } = dependencies;
    this.store = createAlarmStore(
      records
        .readAll(ALARM_RULE_RECORD)
        .sort((first, second) => first.sequenceNumber - second.sequenceNumber),
    );
    alerts.acknowledgements.subscribe(({ targetId }) => {
      if (targetId !== undefined) {
        const t = clock.getMonotonicMs();
        this.events.emit({ type: 'acknowledge', targetId, t });
      }
    });
  }

  /** All rules, or those of one target. Oldest first. */
  listRules(targetId?: string): readonly AlarmRule[] {
    const { rules } = this.store.getState();
    return targetId === undefined
      ? rules
      : rules.filter(rule => rule.targetId === targetId);
  }

  getRule(id: string): AlarmRule | undefined {
    return this.listRules().find(rule => rule.id === id);
  }

  /** Omitted settings take their defaults. Throws unless the result passes `findRuleError`. */
  addRule(
    targetId: string,
    settings: Pick<RuleSettings, 'threshold'> & Partial<RuleSettings>,
  ): AlarmRule {
    const rules = this.listRules();
    const rule: AlarmRule = {
      ...parseRuleSettings({
        ...DEFAULT_RULE_OPTIONS,
        hysteresis: getDefaultHysteresisKn(settings.threshold),
        ...settings,
      }),
      id: createId(this.dependencies.clock.getWallTimeMs()),
      targetId,
      sequenceNumber: (rules[rules.length - 1]?.sequenceNumber ?? 0) + 1,
    };
    this.saveRule(rule, [...rules, rule]);
    return rule;
  }

  /** Rearms the rule. Throws unless the result of `mergeRuleSettings` passes `findRuleError`. */
  updateRule(id: string, changes: Partial<RuleSettings>): void {
    const oldRule = this.getRule(id);
    if (oldRule) {
      const settings = parseRuleSettings(mergeRuleSettings(oldRule, changes));
      const rule = { ...oldRule, ...settings };
      this.saveRule(
        rule,
        this.listRules().map(other => (other.id === id ? rule : other)),
      );
    }
  }

  setRuleEnabled(id: string, enabled: boolean): void {
    if (this.getRule(id)?.enabled !== enabled) {
      this.updateRule(id, { enabled });
    }
  }

  deleteRule(id: string): void {
    this.dependencies.records.remove(ALARM_RULE_RECORD, id);
    this.store.setState({
      rules: this.listRules().filter(rule => rule.id !== id),
    });
  }

  /** A target that already has a rule with the same limit gets that rule updated instead of a duplicate. */
  copyRule(id: string, targetIds: readonly string[]): void {
    const rule = this.getRule(id);
    if (!rule) {
      return;
    }
    for (const targetId of targetIds) {
      const duplicate = this.listRules(targetId).find(other =>
        hasSameLimit(rule, other),
      );
      if (duplicate) {
        this.updateRule(duplicate.id, rule);
      } else {
        this.addRule(targetId, rule);
      }
    }
  }

  private saveRule(rule: AlarmRule, rules: readonly AlarmRule[]): void {
    this.dependencies.records.write(ALARM_RULE_RECORD, rule, rule.id);
    this.store.setState({ rules });
  }
}

function hasSameLimit(first: AlarmRule, second: AlarmRule): boolean {
  return (
    first.threshold === second.threshold &&
    first.direction === second.direction &&
    first.basis === second.basis
  );
}
