import { StyleSheet, View } from 'react-native';
import { findPose } from '../../poses/library';
import { space } from '../../theme';
import { PoseTile } from './Tile';

/** Three of these fit across the narrowest phone. */
const TILE_SIDE = 90;

/** A few figures in a row: the app's only decoration. */
export function Frieze({ poseIds }: { poseIds: string[] }) {
  const poses = poseIds.flatMap((id) => findPose(id) ?? []);
  return (
    <View style={styles.row}>
      {poses.map((pose) => (
        <PoseTile key={pose.id} pose={pose} side={TILE_SIDE} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
});
