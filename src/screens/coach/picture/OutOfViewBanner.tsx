import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { radius, space, stage, usePalette } from '../../../theme';

export function OutOfViewBanner() {
  const palette = usePalette();
  return (
    <View role="alert" style={styles.banner}>
      <Icon name="warning" color={palette.page} size={28} />
      <AppText variant="heading" tone="page">
        Out of view
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: stage.off,
  },
});
