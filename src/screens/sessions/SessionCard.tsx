import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Row } from '../../components/ui/Row';
import { PoseTile, Tile } from '../../components/ui/Tile';
import { findPose } from '../../poses/library';
import { enabledItems, type Session } from '../../store/slices/sessions';
import { OFF_OPACITY, size, space } from '../../theme';

const TILE_SIDE = 52;
/** The page's margins, the card's padding and its chevron. */
const WIDTH_AROUND_TILES = 96;

interface Props {
  session: Session;
  caption: string;
  onPress: () => void;
  disabled?: boolean;
}

export function SessionCard({ session, caption, ...pressable }: Props) {
  const { width, height } = useWindowDimensions();
  const stripWidth = Math.min(width, height, size.column) - WIDTH_AROUND_TILES;
  const places = Math.floor(stripWidth / (TILE_SIDE + space.xs));
  const poses = enabledItems(session).flatMap((item) => findPose(item.poseId) ?? []);
  const shown = poses.length > places ? poses.slice(0, places - 1) : poses;
  return (
    <Row
      large
      title={session.name}
      aria-label={`${session.name}, ${caption}`}
      trailing={pressable.disabled ? null : undefined}
      {...pressable}
    >
      <AppText variant="caption" tone="softInk">
        {caption}
      </AppText>
      {poses.length > 0 && (
        <View style={[styles.strip, pressable.disabled && styles.off]}>
          {shown.map((pose, index) => (
            <PoseTile key={index} pose={pose} side={TILE_SIDE} />
          ))}
          {poses.length > shown.length && (
            <Tile side={TILE_SIDE}>
              <AppText variant="label" tone="primary">
                +{poses.length - shown.length}
              </AppText>
            </Tile>
          )}
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: space.xs, marginTop: space.inset },
  off: { opacity: OFF_OPACITY },
});
