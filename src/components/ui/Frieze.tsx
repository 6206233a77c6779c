import { StyleSheet, View } from 'react-native';
import { findPose } from '../../poses/library';
import { usePalette } from '../../theme';
import { PoseFigure } from '../figure/PoseFigure';

/** Three of these fit across the narrowest phone. */
const FIGURE_SIZE = 92;

/** A few figures in a row: the app's only decoration. */
export function Frieze({ poseIds }: { poseIds: string[] }) {
  const palette = usePalette();
  return (
    <View style={styles.row}>
      {poseIds
        .flatMap((id) => findPose(id) ?? [])
        .map((pose) => (
          <PoseFigure
            key={pose.id}
            pose={pose}
            size={FIGURE_SIZE}
            color={palette.primary}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
});
