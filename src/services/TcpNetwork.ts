export interface TcpSocketListener {
  /** Chunk boundaries are arbitrary. */
  onBytes(bytes: Uint8Array): void;
  /** Called once, whichever side or error ended the connection. */
  onClose(): void;
}

/** After the socket has closed, every method does nothing. */
export interface TcpSocket {
  readonly remoteAddress: string;
  /** Call it synchronously on receiving the socket; earlier events are lost. */
  setListener(listener: TcpSocketListener): void;
  write(bytes: Uint8Array): void;
  /** True while the peer reads more slowly than `write` is called. Further writes queue without limit. */
  isCongested(): boolean;
  /** Sends `finalBytes`, then closes. */
  end(finalBytes: Uint8Array): void;
  destroy(): void;
}

export interface TcpServer {
  /** Stops accepting connections. Accepted sockets stay open. */
  close(): void;
}

export type ListenResult =
  | { status: 'listening'; server: TcpServer }
  | { status: 'portInUse' | 'failed' };

export interface TcpNetwork {
  listen(
    port: number,
    onSocket: (socket: TcpSocket) => void,
  ): Promise<ListenResult>;
  /** Returns at once. A failed attempt calls the listener's `onClose` without calling `onConnect`. */
  connect(host: string, port: number, onConnect: () => void): TcpSocket;
}
