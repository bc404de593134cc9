import { flushMicrotasks } from '../../../dev/fakes/VirtualClock';
import { TICK_INTERVAL_MS } from '../../../src/services/Clock';
import type { Site } from './createSite';
import { ACTIONS } from './siteActions';
import {
  findMissedRemoteAlarms,
  findMissedSumAlarm,
  findSilentAlarms,
  findStalePhoneValues,
  findStaleReceiverValues,
  findStaleWatchValues,
  findWrongTriggerCounts,
} from './siteChecks';

/** Long enough for the receiver to time out, and for the sender to drop it. */
const SUSPENSION_FACTOR = 3;
const OBSERVER_LAG_MS = 1000;

/** Runs steps on a site, and compares the app with the oracle after every tick. */
export class SiteRunner {
  readonly staleValues: string[] = [];
  readonly missedAlarms: string[] = [];
  private stepLabel = '';
  private sirenCount = 0;
  private sirenAtMs = -Infinity;
  private alarmChangeAtMs = 0;
  private alarmState = '';

  constructor(private readonly site: Site) {}

  async runStep(step, stepIndex: number) {
    this.stepLabel = `step ${stepIndex} (${step.name})`;
    if (step.name === 'suspend') {
      await this.suspendPhone(SUSPENSION_FACTOR * step.durationMs);
      return;
    }
    const cell = this.site.cells[step.cellIndex];
    await ACTIONS[step.name](this.site, { ...step, cell });
    await flushMicrotasks();
    for (let ms = 0; ms < step.durationMs; ms += TICK_INTERVAL_MS) {
      this.site.clock.advance(TICK_INTERVAL_MS);
      await this.advanceObservers(false);
      this.checkPhoneValues();
      this.checkAlarms();
    }
  }

  /** The first picture after the return must already be correct, before any tick. */
  private async suspendPhone(durationMs: number) {
    const { services, clock } = this.site;
    services.appLifecycle.setForeground(false);
    for (let ms = 0; ms < durationMs; ms += TICK_INTERVAL_MS) {
      clock.suspend(TICK_INTERVAL_MS);
      await this.advanceObservers(true);
    }
    services.appLifecycle.setForeground(true);
    this.checkPhoneValues();
    this.alarmChangeAtMs = clock.getMonotonicMs();
    await flushMicrotasks();
  }

  private async advanceObservers(isPhoneSuspended: boolean) {
    this.site.observerClock.advance(TICK_INTERVAL_MS);
    await flushMicrotasks();
    this.report(this.staleValues, [
      ...findStaleReceiverValues(this.site),
      ...findStaleWatchValues(this.site, isPhoneSuspended),
    ]);
  }

  private checkPhoneValues() {
    // In the background no screen is visible, and an idle app pauses its tick.
    if (this.site.services.appLifecycle.isForeground()) {
      this.report(this.staleValues, findStalePhoneValues(this.site));
    }
  }

  private checkAlarms() {
    const { site } = this;
    const nowMs = site.clock.getMonotonicMs();
    const sirenCount = countSirens(site);
    const { latchedRuleIds, triggerCounts } = site.oracle;
    const alarmState = JSON.stringify([[...latchedRuleIds], triggerCounts]);
    if (sirenCount !== this.sirenCount) {
      this.sirenCount = sirenCount;
      this.sirenAtMs = nowMs;
    }
    if (alarmState !== this.alarmState) {
      this.alarmState = alarmState;
      this.alarmChangeAtMs = nowMs;
    }
    const isSettled = nowMs - this.alarmChangeAtMs >= OBSERVER_LAG_MS;
    this.report(this.missedAlarms, [
      ...findWrongTriggerCounts(site),
      ...findSilentAlarms(site, nowMs - this.sirenAtMs),
      ...findMissedSumAlarm(site),
      ...(isSettled ? findMissedRemoteAlarms(site) : []),
    ]);
  }

  private report(list: string[], violations: string[]) {
    const nowMs = this.site.clock.getMonotonicMs();
    list.push(
      ...violations.map(text => `${this.stepLabel} at ${nowMs} ms: ${text}`),
    );
  }
}

/** In the iOS background, the notification carries the sound. */
function countSirens({ services }: Site) {
  return [
    ...services.soundPlayer.playedSounds,
    ...services.notifier.notifications.map(({ sound }) => sound),
  ].filter(sound => sound === 'siren').length;
}
