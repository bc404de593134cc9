import {
  envelopeSchema,
  senderMessageSchema,
  type SenderMessage,
} from '../../../types/repeaterProtocol';

/** Several times the largest message of this app's sender. */
export const MAX_MESSAGE_LENGTH = 128 * 1024;

export interface ParsedMessage {
  message: SenderMessage;
  sentAtMs: number | undefined;
}

/** Returns null for an invalid message and for an unknown type. Unknown fields are dropped. */
export function parseMessage(text: string): ParsedMessage | null {
  if (text.length > MAX_MESSAGE_LENGTH) {
    return null;
  }
  try {
    const json: unknown = JSON.parse(text);
    return {
      message: senderMessageSchema.parse(json),
      sentAtMs: envelopeSchema.parse(json).sentAtMs,
    };
  } catch {
    return null;
  }
}
