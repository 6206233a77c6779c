import { StyleSheet, type TextProps } from 'react-native';
import { space } from '../../theme';
import { AppText } from './AppText';

/** A quiet line of explanation. */
export function Hint(text: TextProps) {
  return <AppText variant="caption" tone="softInk" style={styles.hint} {...text} />;
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: space.xs },
});
