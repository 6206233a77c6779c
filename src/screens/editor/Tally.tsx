import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { space, usePalette } from '../../theme';

/** How many times a pose is in the session, or a plus. */
export function Tally({ count }: { count: number }) {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.tally,
        { backgroundColor: count > 0 ? palette.primary : palette.tint },
      ]}
    >
      {count > 0 ? (
        <AppText variant="label" tone="onPrimary">
          {count}
        </AppText>
      ) : (
        <Icon name="plus" color={palette.primary} size={20} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tally: {
    minWidth: space.xl,
    minHeight: space.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: space.md,
  },
});
