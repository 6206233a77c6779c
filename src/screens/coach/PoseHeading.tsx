import { StyleSheet, View } from 'react-native';
import { PoseFigure } from '../../components/figure/PoseFigure';
import { AppText } from '../../components/ui/AppText';
import { poseTitle } from '../../poses/poseTitle';
import type { Display } from '../../practice/display';
import { space, usePalette } from '../../theme';

const FIGURE_SIZE = 64;
/** The panel keeps its height so that the picture never shifts, which limits growth. */
const MAX_SCALE = 1.15;

export function PoseHeading({ display }: { display: Display }) {
  const palette = usePalette();
  const { step, position, poseCount } = display;
  return (
    <View style={styles.row}>
      <PoseFigure pose={step.pose} size={FIGURE_SIZE} color={palette.primary} />
      <View style={styles.words}>
        <AppText
          variant="strong"
          role="heading"
          maxFontSizeMultiplier={MAX_SCALE}
          testID="pose-title"
        >
          {poseTitle(step.pose)}
        </AppText>
        <AppText
          variant="caption"
          tone="softInk"
          maxFontSizeMultiplier={MAX_SCALE}
          testID="progress"
        >
          {position + 1}/{poseCount} · {step.targetSec} s
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
