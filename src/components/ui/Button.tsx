import { Pressable, StyleSheet } from 'react-native';
import { radius, size, space, usePalette, type Palette } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const KINDS = {
  primary: { fill: 'primary', ink: 'onPrimary', minHeight: size.primary },
  secondary: { fill: 'tint', ink: 'primary', minHeight: size.button },
  quiet: { fill: null, ink: 'primary', minHeight: size.target },
  danger: { fill: 'dangerTint', ink: 'danger', minHeight: size.button },
} satisfies Record<
  string,
  { fill: keyof Palette | null; ink: keyof Palette; minHeight: number }
>;

interface Props {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  disabled?: boolean;
}

export function Button({ label, onPress, kind = 'primary', icon, disabled }: Props) {
  const palette = usePalette();
  const { minHeight } = KINDS[kind];
  const fill = disabled ? 'pressed' : KINDS[kind].fill;
  const ink = disabled ? 'softInk' : KINDS[kind].ink;
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        { minHeight },
        fill && { backgroundColor: palette[fill] },
        pressed && styles.pressed,
      ]}
    >
      {icon && <Icon name={icon} color={palette[ink]} />}
      <AppText
        variant={kind === 'primary' ? 'button' : 'strong'}
        tone={ink}
        style={styles.label}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  pressed: { opacity: 0.65 },
});
