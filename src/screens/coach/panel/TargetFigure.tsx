import { View } from 'react-native';
import { PoseFigure } from '../../../components/figure/PoseFigure';
import type { Display } from '../../../practice/display';
import { usePalette } from '../../../theme';
import { usePanelLayout } from './usePanelLayout';

export function TargetFigure({ display }: { display: Display }) {
  const palette = usePalette();
  const { figureSize } = usePanelLayout();
  return (
    <View testID="target-figure">
      <PoseFigure
        pose={display.step.pose}
        form={display.form}
        size={figureSize}
        color={palette.primary}
      />
    </View>
  );
}
