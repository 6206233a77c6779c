import { createContext, useRef, useState, type ReactNode, type RefObject } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { radius, space, usePalette } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface Props {
  verb: 'Delete' | 'Remove';
  /** What is removed, for screen readers. */
  name: string;
  onRemove: () => void;
  children: ReactNode;
}

/** True inside a row from the start of a swipe until the row has closed again. */
export const SwipedContext = createContext(false);

let lastOpened: RefObject<SwipeableMethods | null> | undefined;

/** A swipe only uncovers the button, so a slip of the thumb removes nothing. */
export function SwipeToRemove({ verb, name, onRemove, children }: Props) {
  const palette = usePalette();
  const row = useRef<SwipeableMethods>(null);
  const [swiped, setSwiped] = useState(false);
  const openAlone = () => {
    if (lastOpened !== row) {
      lastOpened?.current?.close();
      lastOpened = row;
    }
    setSwiped(true);
  };
  return (
    <Swipeable
      ref={row}
      overshootFriction={8}
      onSwipeableOpenStartDrag={openAlone}
      onSwipeableWillOpen={openAlone}
      // A swipe the wrong way is over at once, ahead of the press that it would make.
      onSwipeableClose={() => requestAnimationFrame(() => setSwiped(false))}
      containerStyle={styles.row}
      renderRightActions={() => (
        <Pressable
          role="button"
          aria-label={`${verb} ${name}`}
          onPress={onRemove}
          // A keyboard can't swipe.
          onFocus={() => row.current?.openRight()}
          onBlur={() => row.current?.close()}
          style={({ pressed }) => [
            styles.button,
            { backgroundColor: palette.danger },
            pressed && styles.pressed,
          ]}
        >
          <Icon name="bin" color={palette.onDanger} />
          <AppText variant="label" tone="onDanger">
            {verb}
          </AppText>
        </Pressable>
      )}
    >
      <SwipedContext value={swiped}>{children}</SwipedContext>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: radius.card },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    // Keeps its colour from fringing the closed row's corners.
    margin: 1,
    marginLeft: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
  },
  pressed: { opacity: 0.75 },
});
