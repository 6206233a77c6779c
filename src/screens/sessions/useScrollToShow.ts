import type { View } from 'react-native';
import type Animated from 'react-native-reanimated';
import { useAnimatedRef, useScrollOffset } from 'react-native-reanimated';
import { space } from '../../theme';

/** Scrolls just far enough to show a view that has opened below the bottom edge. */
export function useScrollToShow() {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const offset = useScrollOffset(scrollRef);

  const show = (view: View | null) =>
    scrollRef.current
      ?.getNativeScrollRef()
      ?.measureInWindow((_left, top, _across, room) =>
        view?.measureInWindow((_x, y, _width, height) => {
          const hidden = y + height + space.sm - (top + room);
          if (hidden > 0) {
            // A phone reports a layout before it has mounted it.
            requestAnimationFrame(() =>
              scrollRef.current?.scrollTo({ y: offset.get() + hidden }),
            );
          }
        }),
      );

  return { scrollRef, show };
}
