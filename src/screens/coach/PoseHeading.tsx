import { StyleSheet, View } from 'react-native';
import { PoseFigure } from '../../components/figure/PoseFigure';
import { AppText } from '../../components/ui/AppText';
import { poseTitle } from '../../poses/poseTitle';
import type { Display } from '../../practice/display';
import { space, usePalette } from '../../theme';

/** As tall as a name on two lines with its caption, so that every pose takes equal room. */
const FIGURE_SIZE = 68;
/** Any larger, and a long name breaks mid-word beside the countdown. */
const MAX_SCALE = 1.2;
const SIDES = { left: 'Left', right: 'Right' };

export function PoseHeading({ display }: { display: Display }) {
  const palette = usePalette();
  const { pose } = display.step;
  return (
    <View style={styles.row}>
      <PoseFigure pose={pose} size={FIGURE_SIZE} color={palette.primary} />
      <View style={styles.words}>
        <AppText
          variant="strong"
          role="heading"
          aria-label={poseTitle(pose)}
          maxFontSizeMultiplier={MAX_SCALE}
          testID="pose-title"
        >
          {pose.name}
        </AppText>
        <AppText
          variant="caption"
          tone="softInk"
          maxFontSizeMultiplier={MAX_SCALE}
          testID="progress"
        >
          {display.position + 1}/{display.poseCount}
          {pose.side && ` · ${SIDES[pose.side]}`}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
