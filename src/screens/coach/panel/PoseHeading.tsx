import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { poseTitle } from '../../../poses/poseTitle';
import type { Display } from '../../../practice/display';
import { MAX_PANEL_TEXT_SCALE, usePanelLayout } from './usePanelLayout';

const SIDES = { left: 'Left', right: 'Right' };

export function PoseHeading({ display }: { display: Display }) {
  const { pose } = display.step;
  const isCrowded = usePanelLayout().isNarrow && display.skipOffered;
  return (
    <View style={styles.heading}>
      <AppText
        variant={isCrowded ? 'label' : 'strong'}
        role="heading"
        aria-label={poseTitle(pose)}
        maxFontSizeMultiplier={MAX_PANEL_TEXT_SCALE}
        style={styles.name}
        testID="pose-title"
      >
        {pose.name}
      </AppText>
      <AppText
        variant="caption"
        tone="softInk"
        maxFontSizeMultiplier={MAX_PANEL_TEXT_SCALE}
        testID="progress"
      >
        {display.position + 1}/{display.poseCount}
        {pose.side && ` · ${SIDES[pose.side]}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1, alignItems: 'center' },
  name: { textAlign: 'center' },
});
