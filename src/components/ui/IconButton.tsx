import { Pressable, StyleSheet } from 'react-native';
import { size, usePalette } from '../../theme';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function IconButton({ icon, label, onPress }: Props) {
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: pressed ? palette.pressed : palette.tint },
      ]}
    >
      <Icon name={icon} color={palette.primary} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.target,
    height: size.target,
    borderRadius: size.target / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
