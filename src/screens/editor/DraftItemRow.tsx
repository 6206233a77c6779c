import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Feedback } from '../../components/ui/Feedback';
import { Field } from '../../components/ui/Field';
import { Icon } from '../../components/ui/Icon';
import { SwipeToRemove } from '../../components/ui/SwipeToRemove';
import { findPose } from '../../poses/library';
import { poseTitle } from '../../poses/poseTitle';
import { durationError, type DraftItem } from '../../store/sessionDraft';
import { size, space, usePalette } from '../../theme';
import { PoseRow } from '../sessions/PoseRow';

/** On a narrower phone, either way up, the name needs the figure's room. */
const MIN_WIDTH_FOR_TILE = 350;

interface Props {
  item: DraftItem;
  onPress: (title: string) => void;
  onDurationChange: (typed: string) => void;
  onRemove: () => void;
}

export function DraftItemRow({ item, onPress, onDurationChange, onRemove }: Props) {
  const palette = usePalette();
  const { width, height, fontScale } = useWindowDimensions();
  // "4" on the way to "45" isn't a mistake yet.
  const [typing, setTyping] = useState(false);
  const pose = findPose(item.poseId);
  if (!pose) {
    return null;
  }
  const title = poseTitle(pose);
  const error = typing ? null : durationError(item.duration);
  return (
    <SwipeToRemove verb="Remove" name={title} onRemove={onRemove}>
      <Card style={styles.card}>
        <View style={styles.content}>
          <View style={styles.line}>
            <PoseRow
              pose={pose}
              enabled={item.enabled}
              showsFigure={Math.min(width, height) / fontScale >= MIN_WIDTH_FOR_TILE}
              aria-label={`${title}${item.enabled ? '' : ', off'}: move or remove`}
              onPress={() => onPress(title)}
            />
            <Field
              accessibilityLabel={`Seconds to hold ${title}`}
              placeholder={String(pose.idealDurationSec)}
              inputMode="numeric"
              enterKeyHint="done"
              error={error !== null}
              value={item.duration}
              onChangeText={onDurationChange}
              onFocus={() => setTyping(true)}
              onBlur={() => setTyping(false)}
              style={styles.field}
              contentStyle={styles.digits}
            />
            <AppText tone="softInk" aria-hidden>
              s
            </AppText>
          </View>
          {error && (
            <View style={styles.error}>
              <Feedback kind="error" text={error} />
            </View>
          )}
        </View>
        <Sortable.Handle style={styles.handle}>
          <View testID="drag-handle">
            <Icon name="grip" color={palette.outline} />
          </View>
        </Sortable.Handle>
      </Card>
    </SwipeToRemove>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 0 },
  content: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center' },
  error: { padding: space.inset, paddingTop: 0 },
  field: { width: 64, height: size.target, marginRight: space.xs },
  digits: { paddingHorizontal: 0, textAlign: 'center' },
  handle: {
    width: size.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
