import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { radius, size, space, usePalette } from '../../theme';
import { AppText } from './AppText';

interface Props<T> {
  label: string;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
  disabled?: boolean;
}

/** Paper's SegmentedButtons are under 48 high, and cut labels short in large text. */
export function Segments<T>({ label, options, value, onChange, disabled }: Props<T>) {
  const palette = usePalette();
  const ink = disabled ? 'outline' : 'primary';
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: disabled ? palette.page : palette.tint }]}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <TouchableRipple
            key={option.label}
            role="radio"
            aria-label={`${label}: ${option.label}`}
            aria-checked={chosen}
            disabled={disabled}
            borderless
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && { backgroundColor: palette[ink] }]}
          >
            <AppText variant="label" tone={chosen ? 'onPrimary' : ink}>
              {option.label}
            </AppText>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.control },
  segment: {
    flexGrow: 1,
    minWidth: size.target,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
  },
});
