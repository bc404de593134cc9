import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import type {
  ListenResult,
  TcpNetwork,
  TcpSocket,
} from '../../src/services/TcpNetwork';

export const LOOPBACK_ADDRESS = '127.0.0.1';

/** Real sockets under Node. */
export class NodeTcpNetwork implements TcpNetwork {
  /** The port of the latest listener, which the system chooses when `listen` is given 0. */
  boundPort: number | null = null;

  constructor(private readonly bindAddress: string = LOOPBACK_ADDRESS) {}

  listen(
    port: number,
    onSocket: (socket: TcpSocket) => void,
  ): Promise<ListenResult> {
    return new Promise(resolve => {
      const server = createServer({ noDelay: true }, socket =>
        onSocket(wrapSocket(socket, socket.remoteAddress ?? '')),
      );
      server.on('error', ({ code }: NodeJS.ErrnoException) =>
        resolve({ status: code === 'EADDRINUSE' ? 'portInUse' : 'failed' }),
      );
      server.listen(port, this.bindAddress, () => {
        this.boundPort = (server.address() as AddressInfo).port;
        resolve({ status: 'listening', server });
      });
    });
  }

  connect(host: string, port: number, onConnect: () => void): TcpSocket {
    return wrapSocket(connect({ host, port, noDelay: true }, onConnect), host);
  }
}

function wrapSocket(socket: Socket, remoteAddress: string): TcpSocket {
  // 'close' follows every error, and is all that the listener needs.
  socket.on('error', () => {});
  return {
    remoteAddress,
    setListener(listener) {
      socket.on('data', (bytes: Buffer) => listener.onBytes(bytes));
      socket.on('close', () => listener.onClose());
    },
    write(bytes) {
      if (socket.writable) {
        socket.write(bytes);
      }
    },
    isCongested: () => socket.writableNeedDrain,
    end(finalBytes) {
      if (socket.writable) {
        socket.end(finalBytes, () => socket.destroy());
      }
    },
    destroy: () => socket.destroy(),
  };
}
