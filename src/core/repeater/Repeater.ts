import type { StoreApi } from 'zustand/vanilla';
import {
  createRepeaterStore,
  type RepeaterStoreState,
} from '../../store/repeaterStore';
import type { Endpoint } from '../../types/endpoint';
import {
  DEFAULT_REPEATER_PREFERENCES,
  REPEATER_RECORD,
  type RepeaterPreferences,
} from '../../types/repeater';
import type { EntitlementManager } from '../billing/EntitlementManager';
import type { RecordStorage } from '../storage/RecordStorage';
import type { RepeaterReceiver } from './receiver/RepeaterReceiver';
import type { ListenStatus, RepeaterSender } from './sender/RepeaterSender';

interface Dependencies {
  entitlements: EntitlementManager;
  records: RecordStorage;
  sender: RepeaterSender;
  receiver: RepeaterReceiver;
}

/** Runs the sender or the receiver, never both, and only when the user starts it. */
export class Repeater {
  readonly store: StoreApi<RepeaterStoreState>;
  readonly sender: Omit<RepeaterSender, 'start' | 'stop'>;
  readonly receiver: Omit<RepeaterReceiver, 'start' | 'stop'>;

  constructor(private readonly dependencies: Dependencies) {
    this.sender = dependencies.sender;
    this.receiver = dependencies.receiver;
    this.store = createRepeaterStore(
      dependencies.records.read(REPEATER_RECORD) ??
        DEFAULT_REPEATER_PREFERENCES,
    );
  }

  /** The WiFi option is checked only here, so a running sender outlasts it. */
  async startSender(port: number): Promise<ListenStatus | 'locked'> {
    const { entitlements, sender } = this.dependencies;
    if (!entitlements.hasEntitlement('wifi')) {
      return 'locked';
    }
    this.stop();
    const status = await sender.start(port);
    if (status === 'listening') {
      this.savePreferences({ senderPort: port });
      this.store.setState({ mode: 'sender' });
    }
    return status;
  }

  startReceiver(endpoint: Endpoint): void {
    const { receiver, sender } = this.dependencies;
    sender.stop();
    receiver.start(endpoint);
    this.savePreferences({ receiverEndpoint: endpoint });
    this.store.setState({ mode: 'receiver' });
  }

  stop(): void {
    this.dependencies.sender.stop();
    this.dependencies.receiver.stop();
    this.store.setState({ mode: 'off' });
  }

  savePreferences(changes: Partial<RepeaterPreferences>): void {
    const preferences = { ...this.store.getState().preferences, ...changes };
    this.store.setState({ preferences });
    this.dependencies.records.write(REPEATER_RECORD, preferences);
  }
}
