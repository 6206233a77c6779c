import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { radius, size, space, usePalette } from '../../theme';

interface Props {
  label: string;
  ticked: boolean;
  onChange: (ticked: boolean) => void;
}

/** Drawn here because Paper's Checkbox needs an icon font. */
export function TickBox({ label, ticked, onChange }: Props) {
  const palette = usePalette();
  const fill = ticked ? palette.primary : palette.card;
  return (
    <TouchableRipple
      role="checkbox"
      aria-checked={ticked}
      borderless
      onPress={() => onChange(!ticked)}
      style={[styles.target, { backgroundColor: palette.tint }]}
    >
      <View style={styles.row}>
        <View
          style={[styles.box, { borderColor: palette.primary, backgroundColor: fill }]}
        >
          {ticked && <Icon name="check" color={palette.onPrimary} />}
        </View>
        <AppText variant="strong" style={styles.label}>
          {label}
        </AppText>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: radius.card },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.inset,
    minHeight: size.row,
    paddingHorizontal: space.md,
    paddingVertical: space.inset,
  },
  box: {
    width: space.xl,
    height: space.xl,
    marginHorizontal: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.small,
  },
  // It goes under the box where its longest word wouldn't fit beside it.
  label: { flexGrow: 1, flexBasis: 128 },
});
