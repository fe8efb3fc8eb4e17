import { useId, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

type TouchHandler = (event: GestureResponderEvent) => void;

interface Tap {
  controlId: string;
  pageX: number;
  pageY: number;
  timestamp: number;
}

export const DOUBLE_TAP_INTERVAL_MS = 300;
export const DOUBLE_TAP_RADIUS = 16;

let previousTap: Tap | undefined;

function isSecondTapOnOtherControl(tap: Tap, firstTap: Tap): boolean {
  return (
    tap.controlId !== firstTap.controlId &&
    tap.timestamp - firstTap.timestamp < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(tap.pageX - firstTap.pageX, tap.pageY - firstTap.pageY) < DOUBLE_TAP_RADIUS
  );
}

function acceptTap(tap: Tap): boolean {
  if (previousTap && isSecondTapOnOtherControl(tap, previousTap)) return false;
  previousTap = tap;
  return true;
}

/**
 * Returns handlers that call `onPress`, except for the second tap of a double tap whose first tap
 * pressed another control, as when a screen closes or the next row moves to the same coordinates.
 */
export function useDoubleTapGuard(onPress: TouchHandler | null | undefined): {
  onPressIn: TouchHandler;
  onPress: TouchHandler;
} {
  const controlId = useId();
  const tapRef = useRef<Tap | null>(null);
  return {
    onPressIn: ({ nativeEvent: { pageX, pageY, timestamp } }) => {
      tapRef.current = { controlId, pageX, pageY, timestamp };
    },
    onPress: (event) => {
      // A screen reader's activation has no preceding onPressIn.
      const tap = tapRef.current;
      tapRef.current = null;
      if (!tap || acceptTap(tap)) onPress?.(event);
    },
  };
}
