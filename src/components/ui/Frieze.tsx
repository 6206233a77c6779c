import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { findPose } from '../../poses/library';
import { space } from '../../theme';
import { PoseTile } from './Tile';

const MAX_TILE_SIDE = 96;

/** A few figures in a row: the app's only decoration. */
export function Frieze({ poseIds }: { poseIds: string[] }) {
  const poses = poseIds.flatMap((id) => findPose(id) ?? []);
  const rowWidth = useWindowDimensions().width - 2 * space.md;
  const side = Math.min(MAX_TILE_SIDE, (rowWidth + space.sm) / poses.length - space.sm);
  return (
    <View style={styles.row}>
      {poses.map((pose) => (
        <PoseTile key={pose.id} pose={pose} side={side} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
});
