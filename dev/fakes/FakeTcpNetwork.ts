import type { TcpNetwork } from '../../src/services/TcpNetwork';

export class FakeTcpNetwork implements TcpNetwork {
  async listen(): Promise<{ status: 'failed' }> {
    return { status: 'failed' };
  }
  connect(): never {
    throw new Error('No host');
  }
}
