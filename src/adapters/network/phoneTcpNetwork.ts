import TcpSockets from 'react-native-tcp-socket';
import type { TcpNetwork } from '../../services/TcpNetwork';
import { PhoneTcpSocket } from './PhoneTcpSocket';

/**
 * On Android an attempt blocks one of the library's two threads, which also
 * listen and close. Four absent cells that retry every 5 s must not saturate them.
 */
const CONNECT_TIMEOUT_MS = 2000;

/** The library reports only the message of an error, not its code. */
const PORT_IN_USE_PATTERN = /EADDRINUSE|address already in use/i;

export const phoneTcpNetwork: TcpNetwork = {
  listen(port, onSocket) {
    return new Promise(resolve => {
      const server = TcpSockets.createServer({ noDelay: true }, socket =>
        onSocket(new PhoneTcpSocket(socket, socket.remoteAddress ?? '')),
      );
      // A second `close` crashes Android, and the library closes the server itself after an error.
      let isClosed = false;
      const close = (): void => {
        if (!isClosed) {
          isClosed = true;
          server.close();
        }
      };
      server.on('listening', () =>
        resolve({ status: 'listening', server: { close } }),
      );
      server.on('error', ({ message }) => {
        isClosed = true;
        resolve({
          status: PORT_IN_USE_PATTERN.test(message) ? 'portInUse' : 'failed',
        });
      });
      server.listen({ port, host: '0.0.0.0' });
    });
  },

  connect(host, port, onConnect) {
    const socket = new TcpSockets.Socket();
    socket.connect({ host, port, connectTimeout: CONNECT_TIMEOUT_MS });
    return new PhoneTcpSocket(socket, host, onConnect);
  },
};
