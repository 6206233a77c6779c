import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import type { Display } from '../../../practice/display';
import { LINES } from '../../../practice/lines';
import { radius, space, stage, usePalette } from '../../../theme';

/** What stays true while the cues come and go. */
export function Banner({ display }: { display: Display }) {
  const palette = usePalette();
  if (display.outOfView) {
    return (
      <View role="alert" style={[styles.banner, styles.warning]}>
        <Icon name="warning" color={palette.page} size={28} />
        <AppText variant="heading" tone="page">
          Out of view
        </AppText>
      </View>
    );
  }
  return (
    display.skipOffered && (
      <View style={styles.banner}>
        <AppText variant="label" style={styles.hint}>
          {LINES.offerSkip.text}
        </AppText>
      </View>
    )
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
    backgroundColor: stage.scrim,
  },
  warning: { backgroundColor: stage.off },
  hint: { flexShrink: 1, textAlign: 'center' },
});
