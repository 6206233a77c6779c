import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Row } from '../../components/ui/Row';
import { PoseTile } from '../../components/ui/Tile';
import type { PoseDefinition } from '../../poses/definition';
import { poseTitle } from '../../poses/poseTitle';
import { OFF_OPACITY } from '../../theme';

interface Props extends AccessibilityProps {
  pose: PoseDefinition;
  enabled: boolean;
  onPress: () => void;
  hold?: string;
  showsFigure?: boolean;
}

/** One of a session's poses, filling what its controls leave of a line. */
export function PoseRow({ pose, enabled, hold, showsFigure = true, ...row }: Props) {
  const caption = [hold, !enabled && 'Off'].filter(Boolean).join(' · ');
  return (
    <View style={styles.pose}>
      <Row
        {...row}
        title={poseTitle(pose)}
        leading={
          showsFigure && (
            <View style={!enabled && styles.off}>
              <PoseTile pose={pose} />
            </View>
          )
        }
        trailing={null}
      >
        {caption !== '' && (
          <AppText variant="caption" tone="softInk">
            {caption}
          </AppText>
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  pose: { flex: 1 },
  off: { opacity: OFF_OPACITY },
});
