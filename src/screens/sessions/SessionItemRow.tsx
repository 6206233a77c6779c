import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Row } from '../../components/ui/Row';
import { PoseTile } from '../../components/ui/Tile';
import { Toggle } from '../../components/ui/Toggle';
import { findPose } from '../../poses/library';
import { poseTitle } from '../../poses/poseTitle';
import { targetSecFor } from '../../practice/plan';
import type { SessionItem } from '../../store/slices/sessions';
import { space } from '../../theme';

interface Props {
  item: SessionItem;
  speed: number;
  /** Whether it offers "Practise only this". */
  open: boolean;
  onPress: () => void;
  onChange: (item: SessionItem) => void;
  onPractise: () => void;
}

export function SessionItemRow({
  item,
  speed,
  open,
  onPress,
  onChange,
  onPractise,
}: Props) {
  const pose = findPose(item.poseId);
  if (!pose) {
    return null;
  }
  const hold = `${targetSecFor(pose, item.durationOverrideSec, speed)} s`;
  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <View style={styles.pose}>
          <Row
            title={poseTitle(pose)}
            leading={
              <View style={!item.enabled && styles.off}>
                <PoseTile pose={pose} />
              </View>
            }
            trailing={null}
            aria-expanded={open}
            onPress={onPress}
          >
            <AppText variant="caption" tone="softInk">
              {item.enabled ? hold : `${hold} · Off`}
            </AppText>
          </Row>
        </View>
        <Toggle
          label={`Include ${poseTitle(pose)}`}
          value={item.enabled}
          onChange={(enabled) => onChange({ ...item, enabled })}
        />
      </View>
      {open && (
        <View style={styles.offer}>
          <Button
            kind="secondary"
            label="Practise only this"
            icon="play"
            onPress={onPractise}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  line: { flexDirection: 'row', alignItems: 'center', paddingRight: space.md },
  pose: { flex: 1 },
  off: { opacity: 0.45 },
  offer: { padding: space.inset, paddingTop: 0 },
});
