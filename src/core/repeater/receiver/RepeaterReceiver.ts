import type { Clock } from '../../../services/Clock';
import type { Services } from '../../../services/Services';
import { createReceiverStore } from '../../../store/receiverStore';
import type { Endpoint } from '../../../types/endpoint';
import type { SenderMessage } from '../../../types/repeaterProtocol';
import type { Unsubscribe } from '../../../types/Unsubscribe';
import type { AlertCenter } from '../../alarms/AlertCenter';
import type { Scheduler } from '../../time/Scheduler';
import { RemoteAlerts } from './RemoteAlerts';
import {
  listCalculationConditions,
  listDeviceConditions,
} from './remoteConditions';
import { RemoteTargets } from './RemoteTargets';
import type { SenderClock } from './SenderClock';
import { SenderConnection } from './SenderConnection';

export interface ReceiverDependencies {
  alerts: AlertCenter;
  clock: Clock;
  scheduler: Scheduler;
  services: Pick<Services, 'webSocket'>;
}

/** Everything that belongs to one start of the receiver. */
interface Session {
  targets: RemoteTargets;
  alerts: RemoteAlerts;
}

/** Shows and sounds what one sender streams. It sends nothing. */
export class RepeaterReceiver {
  readonly store = createReceiverStore();
  private cleanups: Unsubscribe[] = [];

  constructor(private readonly dependencies: ReceiverDependencies) {}

  start(endpoint: Endpoint): void {
    const { alerts, clock, scheduler, services } = this.dependencies;
    this.stop();
    this.store.setState({ status: 'connecting' });
    const session: Session = {
      targets: new RemoteTargets(),
      alerts: new RemoteAlerts(alerts, () => this.store.getState().isMuted),
    };
    const connection = new SenderConnection({
      clock,
      endpoint,
      webSocket: services.webSocket,
      onMessage: (message, sentAtMs, senderClock) =>
        applyMessage(session, message, sentAtMs, senderClock),
      onStatusChange: status => {
        this.store.setState({ status });
        session.alerts.reportStatus(status, clock.getMonotonicMs());
      },
    });
    this.cleanups = [
      scheduler.onTick(nowMs => connection.checkDeadlines(nowMs)),
      scheduler.onPublish(nowMs =>
        this.store.setState({
          isSenderEmpty: session.targets.isSenderEmpty,
          devices: session.targets.listDevices(nowMs),
          calculations: session.targets.listCalculations(nowMs),
        }),
      ),
      () => connection.close(),
      () => session.alerts.close(),
    ];
  }

  stop(): void {
    this.cleanups.forEach(cleanup => cleanup());
    this.cleanups = [];
    this.store.setState(this.store.getInitialState());
  }

  setMuted(isMuted: boolean): void {
    this.store.setState({ isMuted });
  }
}

function applyMessage(
  { targets, alerts }: Session,
  message: SenderMessage,
  sentAtMs: number,
  senderClock: SenderClock,
): void {
  switch (message.type) {
    case 'frame':
    case 'status':
      targets.updateDevice(message, sentAtMs);
      if (targets.hasTarget(message.deviceId)) {
        const conditions = listDeviceConditions(message);
        alerts.reportConditions(message.deviceId, conditions, senderClock);
      }
      break;
    case 'calculations':
      targets.setCalculations(message.calculations, sentAtMs);
      for (const report of message.calculations) {
        const conditions = listCalculationConditions(report);
        alerts.reportConditions(report.id, conditions, senderClock);
      }
      break;
    case 'targets':
      targets.retainTargets(message.deviceIds, message.calculationIds);
      break;
  }
  alerts.retainTargets(id => targets.hasTarget(id));
}
