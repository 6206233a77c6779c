import { Pressable, StyleSheet } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { radius, size, usePalette } from '../../../theme';

/** Takes the place of Skip, and is narrow enough to leave the pose's name beside it. */
export function SkipOffer({ onPress }: { onPress: () => void }) {
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: pressed ? palette.softInk : palette.primary },
      ]}
    >
      <AppText
        variant="label"
        tone="onPrimary"
        allowFontScaling={false}
        style={styles.label}
      >
        Skip this pose
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 80,
    height: size.target,
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  label: { textAlign: 'center' },
});
