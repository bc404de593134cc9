export interface WebSocketListener {
  onText(text: string): void;
  /** Called at most once, also for a failed attempt, and never after `close`. `code` is the RFC 6455 status code. */
  onClose(code: number): void;
}

export interface WebSocketConnection {
  close(): void;
}

export interface WebSocketClient {
  connect(url: string, listener: WebSocketListener): WebSocketConnection;
}
