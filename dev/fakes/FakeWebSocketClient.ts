import type { WebSocketClient } from '../../src/services/WebSocketClient';
import type { FakeTcpNetwork } from './FakeTcpNetwork';

export class FakeWebSocketClient implements WebSocketClient {
  constructor(readonly tcp: FakeTcpNetwork) {}
  connect(): never {
    throw new Error('No server');
  }
}
