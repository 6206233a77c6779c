import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { size, space } from '../../theme';

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  /** The label as it is shown, to the left of the switch. */
  children?: ReactNode;
}

/** The system's switch is smaller than a thumb, so its label and margins work it too. */
export function Toggle({ label, value, onChange, children }: Props) {
  // Keyboards and screen readers stop only at the switch itself.
  const forTouch = {
    accessible: false,
    tabIndex: -1,
    onPress: () => onChange(!value),
  } as const;
  return (
    <View style={styles.line}>
      {children && (
        <Pressable {...forTouch} style={styles.label}>
          {children}
        </Pressable>
      )}
      <View style={styles.target}>
        <Pressable {...forTouch} aria-hidden style={StyleSheet.absoluteFill} />
        <Switch
          accessibilityLabel={label}
          value={value}
          onValueChange={onChange}
          style={styles.switch}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  label: { flex: 1, justifyContent: 'center' },
  target: { minHeight: size.button, justifyContent: 'center', paddingLeft: space.sm },
  switch: { height: 26 },
});
