import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, space, usePalette } from '../../theme';

export function Card({ style, ...rest }: ViewProps) {
  const palette = usePalette();
  return (
    <View style={[styles.card, { backgroundColor: palette.card }, style]} {...rest} />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, padding: space.md },
});
