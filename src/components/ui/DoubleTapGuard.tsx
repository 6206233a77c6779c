import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type GestureResponderEvent } from 'react-native';

/** Counted from when the tap's result is drawn, which nobody answers so soon. */
const DOUBLE_TAP_MS = 300;
/** Further than a finger strays, and nearer than the middle of the next control. */
const REACH = 32;
/** A browser aims a touch's click after the touch has ended, and would hit the cover. */
const ON_LIFT = Platform.OS === 'web' ? 'onMouseUp' : 'onTouchEnd';

interface Spot {
  pageX: number;
  pageY: number;
}

const isNear = (a: Spot | null, b: Spot) =>
  a !== null &&
  Math.abs(a.pageX - b.pageX) < REACH &&
  Math.abs(a.pageY - b.pageY) < REACH;

/** Of all views, only a text field has this method. */
const isTextField = (target: unknown) => 'isFocused' in Object(target);

/**
 * Makes a double tap do what one tap does, by covering the tapped spot for a moment. The
 * rest of the screen stays live, and keyboards and screen readers aren't affected.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }) {
  const root = useRef<View>(null);
  const origin = useRef({ pageX: 0, pageY: 0 });
  const touched = useRef<Spot>(null);
  const tapped = useRef<Spot>(null);
  const [cover, setCover] = useState<{ left: number; top: number } | null>(null);

  useEffect(() => {
    if (!cover) {
      return;
    }
    let timer: ReturnType<typeof setTimeout>;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => {
        tapped.current = null;
        setCover(null);
      }, DOUBLE_TAP_MS);
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [cover]);

  const guard = ({ pageX, pageY }: Spot) => {
    tapped.current = { pageX, pageY };
    setCover({
      left: pageX - origin.current.pageX - REACH,
      top: pageY - origin.current.pageY - REACH,
    });
  };

  // A phone that is busy with the first tap aims the second before the cover is drawn.
  const claimIfSecond = ({ target, nativeEvent }: GestureResponderEvent) => {
    const isSecond = isNear(tapped.current, nativeEvent);
    // In a text field, a double tap selects a word.
    touched.current = isSecond || isTextField(target) ? null : nativeEvent;
    if (isSecond) {
      guard(nativeEvent);
    }
    return isSecond;
  };

  const guardIfTap = ({ nativeEvent }: GestureResponderEvent) => {
    if (isNear(touched.current, nativeEvent)) {
      guard(nativeEvent);
    }
  };

  return (
    <View
      ref={root}
      onLayout={() =>
        root.current?.measure((_x, _y, _width, _height, pageX, pageY) => {
          origin.current = { pageX, pageY };
        })
      }
      onStartShouldSetResponderCapture={claimIfSecond}
      {...{ [ON_LIFT]: guardIfTap }}
      style={styles.root}
    >
      {children}
      {cover && <View collapsable={false} style={[styles.cover, cover]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  cover: { position: 'absolute', width: 2 * REACH, height: 2 * REACH },
});
