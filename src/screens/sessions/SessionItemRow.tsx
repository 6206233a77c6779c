import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Toggle } from '../../components/ui/Toggle';
import { findPose } from '../../poses/library';
import { poseTitle } from '../../poses/poseTitle';
import { targetSecFor } from '../../practice/plan';
import type { SessionItem } from '../../store/slices/sessions';
import { space } from '../../theme';
import { PoseRow } from './PoseRow';

interface Props {
  item: SessionItem;
  speed: number;
  /** Whether it offers "Practise only this". */
  open: boolean;
  onPress: () => void;
  onOfferLayout: (offer: View | null) => void;
  onChange: (item: SessionItem) => void;
  onPractise: (title: string) => void;
}

export function SessionItemRow({
  item,
  speed,
  open,
  onPress,
  onOfferLayout,
  onChange,
  onPractise,
}: Props) {
  const offer = useRef<View>(null);
  const pose = findPose(item.poseId);
  if (!pose) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <PoseRow
          pose={pose}
          enabled={item.enabled}
          hold={`${targetSecFor(pose, item.durationOverrideSec, speed)} s`}
          aria-expanded={open}
          onPress={onPress}
        />
        <Toggle
          label={`Include ${poseTitle(pose)}`}
          value={item.enabled}
          onChange={(enabled) => onChange({ ...item, enabled })}
        />
      </View>
      {open && (
        <View
          ref={offer}
          onLayout={() => onOfferLayout(offer.current)}
          style={styles.offer}
        >
          <Button
            kind="secondary"
            label="Practise only this"
            icon="play"
            onPress={() => onPractise(poseTitle(pose))}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  line: { flexDirection: 'row', alignItems: 'center', paddingRight: space.md },
  offer: { padding: space.inset, paddingTop: 0 },
});
