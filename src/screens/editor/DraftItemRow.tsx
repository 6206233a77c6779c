import { useState } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Feedback } from '../../components/ui/Feedback';
import { Field } from '../../components/ui/Field';
import { Icon } from '../../components/ui/Icon';
import { SwipeToRemove } from '../../components/ui/SwipeToRemove';
import { PoseTile } from '../../components/ui/Tile';
import { findPose } from '../../poses/library';
import { poseTitle } from '../../poses/poseTitle';
import { durationError, type DraftItem } from '../../store/sessionDraft';
import { size, space, usePalette } from '../../theme';

/** Below this, the name needs the figure's room. */
const MIN_WIDTH_FOR_TILE = 350;

interface Props {
  item: DraftItem;
  onPress: (title: string) => void;
  onDurationChange: (typed: string) => void;
  onRemove: () => void;
}

export function DraftItemRow({ item, onPress, onDurationChange, onRemove }: Props) {
  const palette = usePalette();
  const { width, fontScale } = useWindowDimensions();
  // "4" on the way to "45" isn't a mistake yet.
  const [typing, setTyping] = useState(false);
  const [swiped, setSwiped] = useState(false);
  const pose = findPose(item.poseId);
  if (!pose) {
    return null;
  }
  const title = poseTitle(pose);
  const error = typing ? null : durationError(item.duration);
  return (
    <SwipeToRemove
      verb="Remove"
      name={title}
      onRemove={onRemove}
      onSwipedChange={setSwiped}
    >
      <Card style={styles.card}>
        <View style={styles.content}>
          <View style={styles.line}>
            <Pressable
              role="button"
              aria-label={`${title}: move or remove`}
              // Letting go at the end of a swipe isn't a tap.
              disabled={swiped}
              onPress={() => onPress(title)}
              style={({ pressed }) => [styles.pose, pressed && styles.pressed]}
            >
              {width / fontScale >= MIN_WIDTH_FOR_TILE && <PoseTile pose={pose} />}
              <AppText variant="strong" style={styles.title}>
                {title}
              </AppText>
            </Pressable>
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
          {error && <Feedback kind="error" text={error} />}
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
  content: { flex: 1, gap: space.sm, padding: space.inset, paddingRight: 0 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  pose: {
    flex: 1,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.inset,
  },
  pressed: { opacity: 0.6 },
  title: { flex: 1 },
  field: { width: 64, height: size.target },
  digits: { paddingHorizontal: 0, textAlign: 'center' },
  handle: {
    width: size.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
