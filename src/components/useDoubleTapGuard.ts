import { useId, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 300;
const DOUBLE_TAP_RADIUS = 16;

interface Tap {
  controlId: string;
  timeMs: number;
  x: number;
  y: number;
}

interface DoubleTapGuard {
  recordTouch(event: GestureResponderEvent): void;
  /** Call it once per press. A press without a touch, as from a screen reader, is always accepted. */
  acceptPress(): boolean;
}

let lastAcceptedTap: Tap | null = null;

/**
 * Rejects the second tap of a double tap when the first one has moved another
 * control under the finger, such as the next alarm's Acknowledge or Reset peak.
 */
export function useDoubleTapGuard(): DoubleTapGuard {
  const controlId = useId();
  const pendingTap = useRef<Tap | null>(null);
  return {
    recordTouch: ({ timeStamp, nativeEvent: { pageX, pageY } }) => {
      pendingTap.current = { controlId, timeMs: timeStamp, x: pageX, y: pageY };
    },
    acceptPress: () => {
      const tap = pendingTap.current;
      pendingTap.current = null;
      if (tap && lastAcceptedTap && isUnintended(tap, lastAcceptedTap)) {
        return false;
      }
      lastAcceptedTap = tap;
      return true;
    },
  };
}

function isUnintended(tap: Tap, previous: Tap): boolean {
  return (
    tap.controlId !== previous.controlId &&
    Math.abs(tap.timeMs - previous.timeMs) < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(tap.x - previous.x, tap.y - previous.y) < DOUBLE_TAP_RADIUS
  );
}
