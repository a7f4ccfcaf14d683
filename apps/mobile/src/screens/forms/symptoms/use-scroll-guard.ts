import { useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

/** Below the distance at which either platform's scroll view takes over a touch. */
const TOUCH_SLOP = 6;

interface TrackedTouch<Value> {
  startX: number;
  startY: number;
  startValue: Value;
  axis?: 'horizontal' | 'vertical';
}

interface ScrollGuard {
  /** For a view around the slider. */
  touchHandlers: Pick<ViewProps, 'onTouchStart' | 'onTouchMove' | 'onTouchCancel'>;
  /** Returns whether the latest touch was a scroll, whose slider events must be ignored. */
  isScrollTouch(): boolean;
}

/**
 * Tells a scroll that starts on a slider from a slide. The native slider cannot: iOS reports a cancelled touch as a
 * completed slide, and both platforms report values before the direction is known.
 * `onScroll` receives `value` as it was when the touch began.
 */
export function useScrollGuard<Value>(value: Value, onScroll: (startValue: Value) => void): ScrollGuard {
  const touchRef = useRef<TrackedTouch<Value>>(undefined);

  const resolveAxis = (axis: 'horizontal' | 'vertical'): void => {
    const touch = touchRef.current;
    if (!touch || touch.axis) return;
    touch.axis = axis;
    if (axis === 'vertical') onScroll(touch.startValue);
  };

  return {
    touchHandlers: {
      onTouchStart({ nativeEvent }: GestureResponderEvent) {
        const [{ pageX, pageY }] = nativeEvent.changedTouches;
        touchRef.current = { startX: pageX, startY: pageY, startValue: value };
      },
      onTouchMove({ nativeEvent }: GestureResponderEvent) {
        if (!touchRef.current) return;
        const [{ pageX, pageY }] = nativeEvent.changedTouches;
        const distanceX = Math.abs(pageX - touchRef.current.startX);
        const distanceY = Math.abs(pageY - touchRef.current.startY);
        if (Math.max(distanceX, distanceY) > TOUCH_SLOP) resolveAxis(distanceY > distanceX ? 'vertical' : 'horizontal');
      },
      onTouchCancel: () => resolveAxis('vertical'),
    },
    isScrollTouch: () => touchRef.current?.axis === 'vertical',
  };
}
