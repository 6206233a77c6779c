import { useContext, type ReactNode } from 'react';
import { StyleSheet, type AccessibilityProps } from 'react-native';
import { List } from 'react-native-paper';
import { radius, size, space, usePalette } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { SwipedContext } from './SwipeToRemove';

interface Props extends AccessibilityProps {
  title: string;
  onPress: () => void;
  disabled?: boolean;
  /** A roomier row with a larger title. */
  large?: boolean;
  leading?: ReactNode;
  /** A chevron unless given. */
  trailing?: ReactNode;
  /** Goes under the title. */
  children?: ReactNode;
}

export function Row({
  title,
  onPress,
  large,
  leading,
  trailing,
  children,
  ...pressable
}: Props) {
  const palette = usePalette();
  // Letting go of a swipe isn't a press, and nor is the tap that closes the row.
  const swiped = useContext(SwipedContext);
  const renderWords = () => (
    <>
      <AppText
        variant={large ? 'heading' : 'strong'}
        tone={pressable.disabled ? 'softInk' : 'ink'}
      >
        {title}
      </AppText>
      {children}
    </>
  );
  const renderTrailing = () =>
    trailing === undefined ? (
      <Icon name="forward" color={palette.outline} size={20} />
    ) : (
      trailing
    );
  return (
    <List.Item
      {...pressable}
      role="button"
      onPress={() => swiped || onPress()}
      borderless
      title={renderWords}
      left={() => leading}
      right={renderTrailing}
      style={[styles.row, { backgroundColor: palette.card }]}
      containerStyle={styles.parts}
      contentStyle={[styles.words, large && styles.roomy]}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.row,
    justifyContent: 'center',
    borderRadius: radius.card,
    paddingVertical: space.inset,
    paddingLeft: space.inset,
    paddingRight: space.inset,
  },
  parts: { alignItems: 'center', gap: space.inset, marginVertical: 0 },
  words: { flex: 1, paddingLeft: 0 },
  roomy: { paddingLeft: space.xs, paddingVertical: space.xs },
});
