import { useRef, useState } from 'react';
import type { View } from 'react-native';
import type Animated from 'react-native-reanimated';
import { useAnimatedRef } from 'react-native-reanimated';

/** Brings a part of the session form into view. */
export function useFormScroll(startsAtEnd: boolean) {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const nameRef = useRef<View>(null);
  const [rows] = useState(() => new Map<string, View | null>());
  const owesEnd = useRef(startsAtEnd);

  return {
    scrollRef,
    nameRef,
    rows,
    toName: () => scrollRef.current?.scrollTo({ y: 0 }),
    /** Puts the row where the name began. Only the window knows where a dragged row is. */
    toRow: (key: string) =>
      nameRef.current?.measureInWindow((_nameX, nameY) =>
        rows
          .get(key)
          ?.measureInWindow((_rowX, rowY) =>
            scrollRef.current?.scrollTo({ y: rowY - nameY }),
          ),
      ),
    onEndLayout() {
      if (owesEnd.current) {
        owesEnd.current = false;
        // A phone reports a layout before it has mounted it.
        requestAnimationFrame(() => scrollRef.current?.scrollToEnd({ animated: false }));
      }
    },
  };
}
