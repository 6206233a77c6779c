import { Pressable, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { size, space } from '../../theme';

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The system's switch is smaller than a thumb, so the space around it works it too. */
export function Toggle({ label, value, onChange }: Props) {
  return (
    <View style={styles.target}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={StyleSheet.absoluteFill}
      />
      <Switch
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        style={styles.switch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.button, justifyContent: 'center', paddingLeft: space.sm },
  switch: { height: 26 },
});
