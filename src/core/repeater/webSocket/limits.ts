export const MAX_CLIENT_COUNT = 4;
/** Connections that are opening or closing. One more evicts the oldest, so idle sockets cannot lock a client out. */
export const MAX_PENDING_CONNECTION_COUNT = 8;

export const MAX_HANDSHAKE_BYTES = 8 * 1024;
export const HANDSHAKE_TIMEOUT_MS = 3000;
export const CLOSE_TIMEOUT_MS = 1000;

/** A client has nothing to send but control frames, so these limits are small. */
export const MAX_CLIENT_MESSAGE_BYTES = 1024;
export const MAX_CLIENT_FRAMES_PER_SECOND = 50;
export const MAX_CLIENT_BYTES_PER_SECOND = 32 * 1024;

/** A phone that leaves the network closes nothing, so only a missing pong frees its connection. */
export const PING_INTERVAL_MS = 1000;
/** The longest that a client may leave a ping unanswered or its socket congested. */
export const STALL_TIMEOUT_MS = 5000;
