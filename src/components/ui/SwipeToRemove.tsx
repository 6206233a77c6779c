import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { radius, space, usePalette } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface Props {
  verb: 'Delete' | 'Remove';
  /** What is removed, for screen readers. */
  name: string;
  onRemove: () => void;
  onSwipedChange?: (swiped: boolean) => void;
  children: ReactNode;
}

/** A swipe only uncovers the button, so a slip of the thumb removes nothing. */
export function SwipeToRemove({ verb, name, onRemove, onSwipedChange, children }: Props) {
  const palette = usePalette();
  return (
    <Swipeable
      overshootFriction={8}
      onSwipeableOpenStartDrag={() => onSwipedChange?.(true)}
      onSwipeableClose={() => onSwipedChange?.(false)}
      containerStyle={styles.row}
      renderRightActions={(_progress, _offset, row) => (
        <Pressable
          role="button"
          aria-label={`${verb} ${name}`}
          onPress={onRemove}
          // A keyboard can't swipe.
          onFocus={() => row.openRight()}
          onBlur={() => row.close()}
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
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: radius.card },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
  },
  pressed: { opacity: 0.75 },
});
